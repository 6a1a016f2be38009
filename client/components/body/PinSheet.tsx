import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { PIN_TEXT } from "@/constants/text/body";
import { formatLocation } from "@/constants/text/spot";
import { type BodyRegion, getBodyRegion, getViewOfArea } from "@/lib/rules/body/bodyRegions";
import type { BodyPin } from "@/types/spot";

import { PinEditor } from "./PinEditor";

interface PinSheetProps {
  isVisible: boolean;
  title: string;
  submitLabel: string;
  initialPin: BodyPin | null;
  /** The area and side that submitting a pin would overwrite. */
  currentRegion?: BodyRegion;
  isBusy?: boolean;
  error?: Error | null;
  onSubmit: (pin: BodyPin) => void;
  onClose: () => void;
}

/** Closing it without submitting discards the new position. */
export function PinSheet({
  isVisible,
  title,
  submitLabel,
  initialPin,
  currentRegion,
  isBusy,
  error = null,
  onSubmit,
  onClose,
}: PinSheetProps): ReactElement {
  const [pin, setPin] = useState(initialPin);
  const initialView =
    initialPin?.view ?? (currentRegion ? getViewOfArea(currentRegion.bodyArea) : "front");
  const [view, setView] = useState(initialView);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) {
      setPin(initialPin);
      setView(initialView);
    }
  }
  // A pin on the other side of the body can be neither described nor submitted unseen.
  const visiblePin = pin?.view === view ? pin : null;

  const footer = (
    <>
      <View accessible>
        <AppText variant="bodyStrong" align="center">
          {visiblePin ? formatLocation(getBodyRegion(visiblePin)) : PIN_TEXT.instruction}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {pin && !visiblePin ? PIN_TEXT.formatMovesPin(pin.view) : getCaption(pin, currentRegion)}
        </AppText>
      </View>
      <ErrorNotice error={error} />
      <Button
        label={submitLabel}
        isBusy={isBusy}
        isDisabled={visiblePin === null}
        onPress={() => visiblePin && onSubmit(visiblePin)}
      />
    </>
  );

  return (
    <BottomSheet isVisible={isVisible} title={title} footer={footer} onClose={onClose}>
      <PinEditor
        pin={pin}
        initialPin={initialPin}
        view={view}
        onChangeView={setView}
        onChange={setPin}
      />
    </BottomSheet>
  );
}

function getCaption(pin: BodyPin | null, currentRegion: BodyRegion | undefined): string {
  const currentLocation = currentRegion && formatLocation(currentRegion);
  if (pin === null) {
    return currentLocation ? PIN_TEXT.formatChosen(currentLocation) : PIN_TEXT.zoomInstruction;
  }
  const isChanged = currentLocation && currentLocation !== formatLocation(getBodyRegion(pin));
  return isChanged ? PIN_TEXT.formatReplaces(currentLocation) : PIN_TEXT.moveInstruction;
}
