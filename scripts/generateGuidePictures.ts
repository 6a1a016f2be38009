import path from "node:path";

import { PICTURE_RENDERERS } from "./guidePictures/pictures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/guides");
const JPEG_QUALITY_PCT = 76;

async function generateGuidePictures(): Promise<void> {
  for (const [name, renderPicture] of Object.entries(PICTURE_RENDERERS)) {
    await renderPicture()
      .jpeg({ quality: JPEG_QUALITY_PCT, mozjpeg: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
  }
}

void generateGuidePictures();
