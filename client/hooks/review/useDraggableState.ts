import { useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export interface DraggableState<Value> {
  value: Value;
  /** Follows the pointer on the UI thread. */
  liveValue: SharedValue<Value>;
  setValue: (value: Value) => void;
  /** A worklet that commits `liveValue`, or reverts it for an interrupted drag. */
  endDrag: (isCompleted: boolean) => void;
}

/** State that a drag changes without a render for each frame. */
export function useDraggableState<Value>(initialValue: Value): DraggableState<Value> {
  const [value, setCommittedValue] = useState(initialValue);
  const liveValue = useSharedValue(initialValue);

  function setValue(nextValue: Value): void {
    liveValue.set(nextValue);
    setCommittedValue(nextValue);
  }

  function endDrag(isCompleted: boolean): void {
    "worklet";
    if (isCompleted) scheduleOnRN(setCommittedValue, liveValue.get());
    else liveValue.set(value);
  }

  return { value, liveValue, setValue, endDrag };
}
