import { readFileSync } from "node:fs";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");
/** A launcher shows the central 72 dp of a 108 dp adaptive icon layer. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

const iconSvg = readFileSync(path.join(ASSETS_DIRECTORY, "app-icon.svg"), "utf8");
const markSvg = iconSvg.replace(/<rect[^>]*\/>/, "");
/** Android reads only the alpha channel of themed and notification icons. */
const silhouetteSvg = markSvg.replace(/#[0-9A-F]{6}/gi, "#FFFFFF");

/** `scale` is the side of the SVG's view box divided by the side of the output. */
function renderSvg(svg: string, sizePx: number, scale = 1): Sharp {
  const viewBoxSize = 100 / scale;
  const origin = (100 - viewBoxSize) / 2;
  const resizedSvg = svg.replace(
    /viewBox="[^"]*"/,
    `width="${sizePx}" height="${sizePx}" viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}"`,
  );
  return sharp(Buffer.from(resizedSvg));
}

async function generateIcons(): Promise<void> {
  const imagesByFileName = {
    // App Store Connect rejects an icon that has an alpha channel.
    "icon.png": renderSvg(iconSvg, 1024).removeAlpha(),
    "adaptive-icon.png": renderSvg(markSvg, 1024, ADAPTIVE_ICON_SCALE),
    "monochrome-icon.png": renderSvg(silhouetteSvg, 1024, ADAPTIVE_ICON_SCALE),
    "splash-icon.png": renderSvg(markSvg, 1024),
    "notification-icon.png": renderSvg(silhouetteSvg, 96, 1.35),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

void generateIcons();
