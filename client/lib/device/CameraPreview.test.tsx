import { fireEvent, render, screen } from "@testing-library/react-native";
import { createImageRef, manipulator, resetManipulator } from "@tests/device/fakeImageManipulator";
import { createRef } from "react";

import type { CameraHandle } from "@/types/services";

import { CameraPreview } from "./CameraPreview";
import { CAPTURE_TIMEOUT_MS } from "./captureSquareImage";

const mockTakePicture = jest.fn();

jest.mock("expo-image-manipulator", () => jest.requireActual("@tests/device/fakeImageManipulator"));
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

function renderPreview({ isReady = true } = {}) {
  const ref = createRef<CameraHandle>();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(<CameraPreview ref={ref} facing="front" zoom={0.2} isTorchOn {...callbacks} />);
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
