import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { getBodyRegion, isPinInArea, isPinOnSide } from "@/lib/rules/body/bodyRegions";
import type { BodyArea, BodyPin, BodySide, SpotFormValues } from "@/types/spot";

export interface SpotLocationState {
  /** Undefined until the user chooses one. */
  bodyArea: BodyArea | undefined;
  side: BodySide;
  pin: BodyPin | null;
  /** The pin that the last change of area or side contradicted. `setPin` restores it. */
  clearedPin: BodyPin | null;
  setBodyArea: (bodyArea: BodyArea) => void;
  setSide: (side: BodySide) => void;
  setPin: (pin: BodyPin | null) => void;
}

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Edits the form's pin, body area and side, and keeps the three consistent. */
export function useSpotLocation({
  control,
  setValue,
}: UseFormReturn<SpotFormValues>): SpotLocationState {
  const [bodyArea, side, pin] = useWatch({ control, name: ["bodyArea", "side", "pin"] });
  const [clearedPin, setClearedPin] = useState<BodyPin | null>(null);

  function clearPin(): void {
    setClearedPin(pin);
    setValue("pin", null, SET_OPTIONS);
  }

  function setBodyArea(nextBodyArea: BodyArea): void {
    setValue("bodyArea", nextBodyArea, SET_OPTIONS);
    if (pin !== null && !isPinInArea(pin, nextBodyArea)) clearPin();
  }

  function setSide(nextSide: BodySide): void {
    setValue("side", nextSide, SET_OPTIONS);
    if (pin !== null && bodyArea !== "other" && !isPinOnSide(pin, nextSide)) clearPin();
  }

  function setPin(nextPin: BodyPin | null): void {
    setClearedPin(null);
    setValue("pin", nextPin, SET_OPTIONS);
    if (nextPin === null) return;
    const region = getBodyRegion(nextPin);
    setValue("bodyArea", region.bodyArea, SET_OPTIONS);
    setValue("side", region.side, SET_OPTIONS);
  }

  return { bodyArea, side, pin, clearedPin, setBodyArea, setSide, setPin };
}
