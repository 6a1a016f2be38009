import { ImageFormat, Skia } from "@shopify/react-native-skia";

/**
 * Returns a JPEG data URI of the PNG drawn over white. Android's JPEG encoder turns transparent
 * pixels black, and the analysis would take them for the spot.
 */
export function flattenTransparency(pngBase64: string): string {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(pngBase64));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!image || !surface) {
    throw new Error(`Skia could not decode pngBase64 of length ${pngBase64.length}`);
  }

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("white"));
  canvas.drawImage(image, 0, 0);
  const snapshot = surface.makeImageSnapshot();
  const jpegBase64 = snapshot.encodeToBase64(ImageFormat.JPEG, 100);
  for (const resource of [snapshot, surface, image]) resource.dispose();
  return `data:image/jpeg;base64,${jpegBase64}`;
}
