/** An expo-image-manipulator that tracks sizes and native memory, and holds no pixels. */

interface Size {
  width: number;
  height: number;
}

export const manipulator = {
  /** The size that each decodable URI has. Data URIs share the key "data:". */
  sizesByUri: new Map<string, Size>(),
  decodedUris: [] as string[],
  steps: [] as [name: string, argument: unknown][],
  /** Images and contexts that have not been released. */
  liveObjects: new Set<object>(),
  saveAsync: jest.fn(),
};

export function resetManipulator(): void {
  manipulator.sizesByUri.clear();
  manipulator.decodedUris = [];
  manipulator.steps = [];
  manipulator.liveObjects.clear();
  manipulator.saveAsync.mockReset();
}

export function createImageRef({ width, height }: Size) {
  const image = {
    width,
    height,
    saveAsync: manipulator.saveAsync,
    release: (): unknown => manipulator.liveObjects.delete(image),
  };
  manipulator.liveObjects.add(image);
  return image;
}

function getSourceSize(source: string | (Size & { uri?: string })): Size {
  const uri = typeof source === "string" ? source : source.uri;
  if (uri === undefined) {
    if (!manipulator.liveObjects.has(source as Size)) throw new Error("source was released");
    return source as Size;
  }
  manipulator.decodedUris.push(uri);
  const size = manipulator.sizesByUri.get(uri.startsWith("data:") ? "data:" : uri);
  if (!size) throw new Error(`cannot decode uri=${uri}`);
  return size;
}

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

export const ImageManipulator = {
  manipulate(source: string | Size) {
    let size = getSourceSize(source);

    function recordStep(name: string, argument: unknown, outputSize: Size): void {
      manipulator.steps.push([name, argument]);
      size = outputSize;
    }

    const context = {
      rotate: (degrees: number) =>
        recordStep(
          "rotate",
          degrees,
          degrees % 180 ? { width: size.height, height: size.width } : size,
        ),
      crop: (rect: Size) => recordStep("crop", rect, rect),
      resize: (outputSize: Size) => recordStep("resize", outputSize, outputSize),
      renderAsync: async () => createImageRef(size),
      release: (): unknown => manipulator.liveObjects.delete(context),
    };
    manipulator.liveObjects.add(context);
    return context;
  },
};
