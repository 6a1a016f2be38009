import { act, renderHook } from "@testing-library/react-native";

import { STARTUP_TIMEOUT_MS, useCameraStatus } from "./useCameraStatus";

function passTimeout(): void {
  act(() => jest.advanceTimersByTime(STARTUP_TIMEOUT_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("fails when the preview reports nothing before the timeout", () => {
  const { result } = renderHook(() => useCameraStatus("back"));

  passTimeout();

  expect(result.current[0]).toBe("failed");
});

it("stays ready after the timeout", () => {
  const { result } = renderHook(() => useCameraStatus("back"));
  act(() => result.current[1]("ready"));

  passTimeout();

  expect(result.current[0]).toBe("ready");
});

it("does not time out while no preview is mounted", () => {
  const { result } = renderHook(() => useCameraStatus(null));

  passTimeout();

  expect(result.current[0]).toBe("starting");
});
