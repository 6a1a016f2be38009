import notifee, { EventType } from "@notifee/react-native";
import { setImmediate as flushPromises } from "node:timers/promises";
import { Platform } from "react-native";

import { registerTapHandlers } from "./reminderTaps";

jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  EventType: { PRESS: 1, DELIVERED: 3 },
  default: {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: jest.fn(),
  },
}));

const detail = { notification: { id: "due-2027-04-10" }, pressAction: { id: "default" } };
const listener = jest.fn();

function emitEvent(source: "onForegroundEvent" | "onBackgroundEvent", type = EventType.PRESS) {
  const [handleEvent] = jest.mocked(notifee[source]).mock.calls[0];
  handleEvent({ type, detail });
}

beforeEach(() => jest.resetAllMocks());

it.each(["onForegroundEvent", "onBackgroundEvent"] as const)("delivers a tap from %s", (source) => {
  registerTapHandlers()(listener);

  emitEvent(source);

  expect(listener.mock.calls).toEqual([["due-2027-04-10"]]);
});

it("ignores an event that is not a tap", () => {
  registerTapHandlers()(listener);

  emitEvent("onForegroundEvent", EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

it("delivers nothing after unsubscribing", () => {
  const unsubscribe = registerTapHandlers()(listener);

  unsubscribe();
  emitEvent("onForegroundEvent");

  expect(listener).not.toHaveBeenCalled();
});

it("reads the initial notification on Android only", async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(detail);

  registerTapHandlers()(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual(Platform.select({ ios: [], android: [["due-2027-04-10"]] }));
});

it("delivers a launch tap once when it is both an event and the initial notification", async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(detail);
  const subscribeToTaps = registerTapHandlers();
  emitEvent("onBackgroundEvent");

  subscribeToTaps(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([["due-2027-04-10"]]);
});

it("keeps a launch tap when its first subscriber unsubscribes at once", async () => {
  const subscribeToTaps = registerTapHandlers();
  emitEvent("onForegroundEvent");
  subscribeToTaps(jest.fn())();
  await flushPromises();

  subscribeToTaps(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([["due-2027-04-10"]]);
});

it("does not repeat a launch tap for a later subscriber", async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(detail);
  const subscribeToTaps = registerTapHandlers();
  emitEvent("onForegroundEvent");
  subscribeToTaps(jest.fn());
  await flushPromises();

  subscribeToTaps(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
