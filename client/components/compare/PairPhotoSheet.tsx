import type { ReactElement } from "react";

import { PhotoChoiceTile } from "@/components/photos/PhotoChoiceTile";
import { PhotoTileGrid } from "@/components/photos/PhotoTileGrid";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import type { ComparedPair, PairSide } from "@/types/compare";
import type { TimelinePhoto } from "@/types/spotViews";

interface PairPhotoSheetProps {
  isVisible: boolean;
  photos: TimelinePhoto[];
  pair: ComparedPair;
  /** The photo that the choice replaces. */
  side: PairSide;
  onChoose: (photoIds: string[]) => void;
  onClose: () => void;
}

export function PairPhotoSheet({
  isVisible,
  photos,
  pair,
  side,
  onChoose,
  onClose,
}: PairPhotoSheetProps): ReactElement {
  const keptPhoto = side === "earlier" ? pair.later : pair.earlier;

  return (
    <BottomSheet
      isVisible={isVisible}
      isScrollable={false}
      title={COMPARE_TEXT.choosePhoto}
      onClose={onClose}
    >
      <PhotoTileGrid
        photos={photos}
        renderTile={(photo) => (
          <PhotoChoiceTile
            role="radio"
            photo={photo}
            caption={photo.isBaseline ? SPOT_DETAIL_TEXT.baseline : null}
            isChecked={photo.id === pair[side].id}
            isDisabled={photo.id === keptPhoto.id}
            onToggle={() => {
              onChoose([photo.id, keptPhoto.id]);
              onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
