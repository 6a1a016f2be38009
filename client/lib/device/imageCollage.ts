import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import {
  ClipOp,
  FilterMode,
  ImageFormat,
  loadData,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkTypefaceFontProvider,
  TextAlign,
} from "@shopify/react-native-skia";

import { FONTS } from "@/constants/theme";
import { AppError } from "@/types/errors";
import type { Collage, CollagePhoto, CollageText } from "@/types/services";

const JPEG_QUALITY_PERCENT = 92;

/** The manipulator can neither combine images nor draw text. */
export async function renderCollage(collage: Collage): Promise<Uint8Array> {
  const { width, height, backgroundColor, photos, texts } = collage;
  const fontProvider = await loadFontProvider();
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia has no surface of width=${width} height=${height}`);

  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(backgroundColor));
    for (const photo of photos) drawPhoto(canvas, photo);
    for (const text of texts) drawText(canvas, text, fontProvider);
    const snapshot = surface.makeImageSnapshot();
    const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
    snapshot.dispose();
    return jpeg;
  } finally {
    surface.dispose();
  }
}

async function loadFontProvider(): Promise<SkTypefaceFontProvider> {
  const typeface = await loadData(Montserrat_600SemiBold, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error(`Skia could not load the font ${FONTS.semibold}`);
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, FONTS.semibold);
  return fontProvider;
}

function drawPhoto(canvas: SkCanvas, { jpeg, frame, matrix }: CollagePhoto): void {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  if (!image) {
    throw new AppError("imageUnreadable", `Skia cannot decode jpeg of length ${jpeg.length}`);
  }

  const [a, b, c, d, e, f] = matrix;
  canvas.save();
  canvas.clipRect(frame, ClipOp.Intersect, false);
  canvas.translate(frame.x, frame.y);
  canvas.scale(frame.width, frame.height);
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
  canvas.scale(1 / image.width(), 1 / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
  image.dispose();
}

/** Unlike `drawText` of the canvas, a paragraph shapes every script and uses fallback fonts. */
function drawText(
  canvas: SkCanvas,
  { text, box, fontSize, color, align }: CollageText,
  fontProvider: SkTypefaceFontProvider,
): void {
  const textAlign = align === "left" ? TextAlign.Left : TextAlign.Right;
  const paragraph = Skia.ParagraphBuilder.Make(
    { textAlign, maxLines: 1, ellipsis: "…" },
    fontProvider,
  )
    .pushStyle({ fontFamilies: [FONTS.semibold], fontSize, color: Skia.Color(color) })
    .addText(text)
    .build();
  paragraph.layout(box.width);
  paragraph.paint(canvas, box.x, box.y);
}
