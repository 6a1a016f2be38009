import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";

import { DISCARD_PHOTO_TEXT } from "@/constants/text/review";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import type { RootScreenProps } from "@/types/navigation";
import type { CaptureParams } from "@/types/navigation/photos";

const CAPTURE_AND_CURRENT_ROUTE_COUNT = 2;

type ReviewProps = RootScreenProps<"Review">;

export interface ReviewNavigation {
  /** Asks first only if `hasUserInput`, because the button itself says that the photo goes. */
  returnToCapture: (hasUserInput: boolean) => void;
  changeSpot: (spotId: string) => void;
  leaveAfterSave: () => void;
}

export function useReviewNavigation(isGuarded: boolean): ReviewNavigation {
  const navigation = useNavigation<ReviewProps["navigation"]>();
  const { spotId } = useRoute<ReviewProps["route"]>().params;
  const { allowLeaving } = useUnsavedWorkGuard(isGuarded, DISCARD_PHOTO_TEXT);
  const leaveCapture = useCaptureExit(spotId);

  function returnToCapture(hasUserInput: boolean): void {
    if (!navigation.isFocused()) return;
    if (!hasUserInput) allowLeaving();
    navigation.goBack();
  }

  function leaveAfterSave(): void {
    if (!navigation.isFocused()) return;
    allowLeaving();
    leaveCapture();
  }

  return {
    returnToCapture,
    changeSpot: (newSpotId) => navigation.setParams({ spotId: newSpotId }),
    leaveAfterSave,
  };
}

/** Returns a function that closes the current screen, and Capture if that opened it. */
export function useCaptureExit(spotId: string): () => void {
  const navigation = useNavigation<ReviewProps["navigation"]>();

  return () => {
    const state = navigation.getState();
    const opener = state.routes.at(-CAPTURE_AND_CURRENT_ROUTE_COUNT);
    if (opener?.name !== "Capture") return navigation.goBack();
    if ((opener.params as CaptureParams).shouldReturnToOpener) {
      return navigation.pop(CAPTURE_AND_CURRENT_ROUTE_COUNT);
    }
    if (state.routes.some(({ name }) => name === "SpotDetail")) {
      return navigation.popTo("SpotDetail", { spotId });
    }
    const routes = [
      ...state.routes.slice(0, -CAPTURE_AND_CURRENT_ROUTE_COUNT),
      { name: "SpotDetail", params: { spotId } },
    ];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };
}
