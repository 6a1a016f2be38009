import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { BODY_TEXT } from "@/constants/text/body";
import { selectPinnedSpots } from "@/lib/rules/body/pinClusters";
import type { BodyView } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

interface MapHintProps {
  overviews: SpotOverview[];
  view: BodyView;
  onChangeView: (view: BodyView) => void;
}

/** Says what to do next while no pin is selected. */
export function MapHint({ overviews, view, onChangeView }: MapHintProps): ReactElement {
  if (overviews.length === 0) {
    return <Notice icon="map-pin" title={BODY_TEXT.emptyTitle} message={BODY_TEXT.emptyMessage} />;
  }
  if (selectPinnedSpots(overviews, view).length > 0) {
    return <Notice icon="map-pin" title={BODY_TEXT.hintTitle} message={BODY_TEXT.hintMessage} />;
  }

  const otherView = view === "front" ? "back" : "front";
  const otherPinCount = selectPinnedSpots(overviews, otherView).length;
  const showOtherView = {
    label: BODY_TEXT.formatShowOtherView(otherView, otherPinCount),
    onPress: () => onChangeView(otherView),
  };
  return (
    <Notice
      icon="map-pin"
      title={BODY_TEXT.formatNoPinsTitle(view)}
      message={BODY_TEXT.noPinsMessage}
      actions={otherPinCount > 0 ? [showOtherView] : []}
    />
  );
}
