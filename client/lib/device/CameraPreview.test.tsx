import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createImageRef, manipulator, resetManipulator } from "@tests/device/fakeImageManipulator";
import { createRef } from "react";
import { Platform } from "react-native";

import type { CameraHandle, CameraPreviewProps } from "@/types/services";

import { ANDROID_MOUNT_DELAY_MS, CameraPreview } from "./CameraPreview";
import { CAPTURE_TIMEOUT_MS } from "./captureFrame";

const mockTakePicture = jest.fn();
const mockGravity = { get: () => ({ x: 0, y: -9.8, z: 0 }) };

jest.mock("expo-image-manipulator", () => jest.requireActual("@tests/device/fakeImageManipulator"));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  useAnimatedSensor: () => ({ sensor: mockGravity }),
}));
jest.mock("expo-camera", () => {
  const { Component } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    CameraView: class CameraView extends Component {
      takePictureAsync = mockTakePicture;
      render = () => <View testID="cameraView" {...this.props} />;
    },
  };
});

const FRAME_SIZE = { width: 3000, height: 4000 };
const SILENT = { isSilent: true };

function mountPreview(props: Partial<CameraPreviewProps> = {}) {
  const ref = createRef<CameraHandle>();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(
    <CameraPreview
      ref={ref}
      frameShape="square"
      facing="front"
      zoom={0.2}
      isTorchOn
      {...callbacks}
      {...props}
    />,
  );
  return { ...callbacks, ref };
}

function renderPreview({
  isReady = true,
  ...props
}: Partial<CameraPreviewProps> & { isReady?: boolean } = {}) {
  const { ref, ...callbacks } = mountPreview(props);
  act(() => jest.advanceTimersByTime(ANDROID_MOUNT_DELAY_MS));
  const cameraView = screen.getByTestId("cameraView");
  if (isReady) fireEvent(cameraView, "cameraReady");
  return { ...callbacks, cameraView, captureImage: ref.current!.captureImage };
}

function delayNextPicture(delayMs: number) {
  mockTakePicture.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(createImageRef(FRAME_SIZE)), delayMs)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  resetManipulator();
  mockTakePicture.mockReset().mockImplementation(async () => createImageRef(FRAME_SIZE));
});
afterEach(() => jest.useRealTimers());

it("shows an unmirrored camera with the given settings and no shutter animation", () => {
  expect(renderPreview().cameraView.props).toMatchObject({
    facing: "front",
    zoom: 0.2,
    enableTorch: true,
    mirror: false,
    animateShutter: false,
  });
});

it.each(["autofocus", "ratio"])("leaves %s unset", (propName) => {
  expect(renderPreview().cameraView.props).not.toHaveProperty(propName);
});

it("leaves the torch off until the camera is ready", () => {
  expect(renderPreview({ isReady: false }).cameraView.props.enableTorch).toBe(false);
});

it("bounds the picture size on Android only", () => {
  const expectedSize = Platform.select({ android: "2560x1920" });

  expect(renderPreview().cameraView.props.pictureSize).toBe(expectedSize);
});

it("waits on Android for the previous view to unbind its camera", () => {
  mountPreview();

  expect(screen.queryAllByTestId("cameraView")).toHaveLength(Platform.OS === "android" ? 0 : 1);
});

it.each([
  ["back", 90],
  ["front", 270],
] as const)(
  "turns a sideways picture from the %s camera by %d degrees",
  async (facing, expectedDegrees) => {
    mockTakePicture.mockResolvedValue(createImageRef({ width: 4000, height: 3000 }));
    const { cameraView, captureImage } = renderPreview({ facing });
    fireEvent(cameraView, "responsiveOrientationChanged", { orientation: "landscapeLeft" });

    await captureImage(SILENT);

    expect(manipulator.steps).toEqual([
      ["rotate", expectedDegrees],
      ["crop", { originX: 0, originY: 500, width: 3000, height: 3000 }],
    ]);
  },
);

it.each([
  [FRAME_SIZE, FRAME_SIZE],
  [
    { width: 8000, height: 6000 },
    { width: 4096, height: 3072 },
  ],
])("returns the whole frame of a picture of %j at %j", async (pictureSize, expectedSize) => {
  mockTakePicture.mockResolvedValue(createImageRef(pictureSize));
  const { captureImage } = renderPreview({ frameShape: "whole" });

  expect(await captureImage(SILENT)).toMatchObject(expectedSize);
});

it("calls onReady when the camera is ready", () => {
  expect(renderPreview().onReady).toHaveBeenCalledTimes(1);
});

it("reports a mount error as cameraFailed", () => {
  const { cameraView, onError } = renderPreview({ isReady: false });

  fireEvent(cameraView, "mountError", { message: "in use by another app" });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "cameraFailed" }));
});

it.each([true, false])("captures to memory with isSilent=%s", async (isSilent) => {
  await renderPreview().captureImage({ isSilent });

  expect(mockTakePicture.mock.calls).toEqual([
    [{ pictureRef: true, quality: 1, imageType: "jpg", shutterSound: !isSilent }],
  ]);
});

it("crops the center square", async () => {
  await renderPreview().captureImage(SILENT);

  expect(manipulator.steps).toEqual([
    ["crop", { originX: 0, originY: 500, width: 3000, height: 3000 }],
  ]);
});

it("limits the square of a 50-megapixel frame to 4096 px", async () => {
  mockTakePicture.mockResolvedValue(createImageRef({ width: 6144, height: 8160 }));

  expect(await renderPreview().captureImage(SILENT)).toMatchObject({ width: 4096, height: 4096 });
});

it("accepts a picture that is a plain object with a URI", async () => {
  manipulator.sizesByUri.set("data:", FRAME_SIZE);
  mockTakePicture.mockResolvedValue({ uri: "data:image/jpeg;base64,", ...FRAME_SIZE });

  expect(await renderPreview().captureImage(SILENT)).toMatchObject({ width: 3000, height: 3000 });
});

it("releases everything except the returned image", async () => {
  const image = await renderPreview().captureImage(SILENT);

  expect([...manipulator.liveObjects]).toEqual([image.source]);
});

it("starts a capture only after the previous one has settled", async () => {
  const { captureImage } = renderPreview();
  delayNextPicture(500);
  const results = Promise.all([captureImage(SILENT), captureImage(SILENT)]);

  await jest.advanceTimersByTimeAsync(499);
  expect(mockTakePicture).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toHaveLength(2);
});

it("rejects with cameraFailed before the camera is ready", async () => {
  const { captureImage } = renderPreview({ isReady: false });

  await expect(captureImage(SILENT)).rejects.toMatchObject({ code: "cameraFailed" });
});

it("rejects with cameraFailed after unmount", async () => {
  const { captureImage } = renderPreview();

  screen.unmount();

  await expect(captureImage(SILENT)).rejects.toMatchObject({ code: "cameraFailed" });
});

it("maps a native error to cameraFailed", async () => {
  mockTakePicture.mockRejectedValue(new Error("Failed to capture image"));

  await expect(renderPreview().captureImage(SILENT)).rejects.toMatchObject({
    code: "cameraFailed",
  });
});

it("times out a capture that never settles and continues with the next", async () => {
  const { captureImage } = renderPreview();
  mockTakePicture.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([captureImage(SILENT), captureImage(SILENT)]);

  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

  expect(await results).toMatchObject([
    { reason: { code: "cameraFailed" } },
    { status: "fulfilled" },
  ]);
});

it("releases a picture that arrives after the timeout", async () => {
  delayNextPicture(CAPTURE_TIMEOUT_MS + 1);
  const results = Promise.allSettled([renderPreview().captureImage(SILENT)]);

  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS + 2);
  await results;

  expect(manipulator.liveObjects.size).toBe(0);
});
