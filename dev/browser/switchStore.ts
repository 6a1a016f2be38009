import { create } from "zustand";

import { formatSwitches, parseSwitches, type Switches } from "./switches";

/** The page that holds the address bar. It is the parent when the app runs beside the panel. */
const topWindow = window.parent;

/** Mirrored in the address bar, so that a reload keeps the switches. */
export const useSwitches = create<Switches>(() => parseSwitches(topWindow.location.search));

export function setSwitches(changes: Partial<Switches>): void {
  const previous = useSwitches.getState();
  const next = { ...previous, ...changes };
  topWindow.history.replaceState(null, "", formatSwitches(next));
  useSwitches.setState(next);

  // These take effect at launch.
  const hasCameraAdapterChanged = (next.camera === "real") !== (previous.camera === "real");
  if (next.sample !== "keep" || next.pro !== "keep" || hasCameraAdapterChanged) {
    topWindow.location.reload();
  }
}

/** Calls `apply` now and on every change of the switch. */
export function watchSwitch<Name extends keyof Switches>(
  name: Name,
  apply: (value: Switches[Name]) => void,
): void {
  apply(useSwitches.getState()[name]);
  useSwitches.subscribe((next, previous) => {
    if (next[name] !== previous[name]) apply(next[name]);
  });
}
