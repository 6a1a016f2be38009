import { jest } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const changeListeners = new Set<(status: AppStateStatus) => void>();

/** React Native's mock of `AppState` has no state and emits no event. */
export function resetAppState(): void {
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  });
}

export function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  act(() => {
    for (const listener of [...changeListeners]) listener(status);
  });
}
