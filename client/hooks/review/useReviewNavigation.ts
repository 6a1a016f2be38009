import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";

import { DISCARD_PHOTO_TEXT } from "@/constants/text/review";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import type { RootScreenProps } from "@/types/navigation";

const CAPTURE_AND_REVIEW_ROUTE_COUNT = 2;

type ReviewProps = RootScreenProps<"Review">;

export interface ReviewNavigation {
  /** Asks first only if `hasUserInput`, because the button itself says that the photo goes. */
  returnToCapture: (hasUserInput: boolean) => void;
  leaveAfterSave: () => void;
}

export function useReviewNavigation(isGuarded: boolean): ReviewNavigation {
  const navigation = useNavigation<ReviewProps["navigation"]>();
  const { spotId, shouldReturnToOpener } = useRoute<ReviewProps["route"]>().params;
  const { allowLeaving } = useUnsavedWorkGuard(isGuarded, DISCARD_PHOTO_TEXT);

  function returnToCapture(hasUserInput: boolean): void {
    if (!navigation.isFocused()) return;
    if (!hasUserInput) allowLeaving();
    navigation.goBack();
  }

  function openSpotDetail(): void {
    const state = navigation.getState();
    if (state.routes.some(({ name }) => name === "SpotDetail")) {
      return navigation.popTo("SpotDetail", { spotId });
    }
    const routes = [
      ...state.routes.filter(({ name }) => name !== "Capture" && name !== "Review"),
      { name: "SpotDetail", params: { spotId } },
    ];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  function leaveAfterSave(): void {
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (shouldReturnToOpener) navigation.pop(CAPTURE_AND_REVIEW_ROUTE_COUNT);
    else openSpotDetail();
  }

  return { returnToCapture, leaveAfterSave };
}
