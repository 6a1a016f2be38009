import type { ReactElement } from "react";

import { BODY_TEXT } from "@/constants/text/body";
import { COMMON_TEXT } from "@/constants/text/common";
import { useSetSpotPin } from "@/hooks/spots/queries";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import { useToast } from "@/hooks/ui/useToast";
import type { BodyPin, Spot } from "@/types/spot";

import { PinSheet } from "./PinSheet";

interface PlaceSpotSheetProps {
  /** Undefined hides the sheet. */
  spot: Spot | undefined;
  onPlaced: (spotId: string, pin: BodyPin) => void;
  onClose: () => void;
}

/** Gives a stored spot its pin. */
export function PlaceSpotSheet(props: PlaceSpotSheetProps): ReactElement | null {
  const spot = useLastDefined(props.spot);
  const setSpotPin = useSetSpotPin();
  const { playSuccess } = useHaptics();
  const { showToast } = useToast();
  if (spot === undefined) return null;
  const { id: spotId, label } = spot;

  function closeSheet(): void {
    setSpotPin.reset();
    props.onClose();
  }

  function finishPlacing(pin: BodyPin): void {
    playSuccess();
    showToast(BODY_TEXT.formatPlaced(label));
    props.onPlaced(spotId, pin);
    props.onClose();
  }

  return (
    <PinSheet
      isVisible={props.spot !== undefined}
      title={label}
      submitLabel={COMMON_TEXT.save}
      initialPin={null}
      currentRegion={spot}
      isBusy={setSpotPin.isPending}
      error={setSpotPin.error}
      onSubmit={(pin) =>
        setSpotPin.mutate({ spotId, pin }, { onSuccess: () => finishPlacing(pin) })
      }
      onClose={closeSheet}
    />
  );
}
