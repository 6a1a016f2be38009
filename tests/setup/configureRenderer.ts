import { beforeEach } from "@jest/globals";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { clearInterval, clearTimeout, setInterval, setTimeout } from "node:timers";

import { resetAppState } from "./appState";

// A query waits for real image decoding and analysis.
configure({ asyncUtilTimeout: 15_000 });

// An unmounted query keeps a garbage collection timer, which must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(resetAppState);

beforeEach(() => {
  // The database and the camera update the app at any time, so React schedules those updates as it
  // does on a phone. `render`, `fireEvent` and `userEvent` still run inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
