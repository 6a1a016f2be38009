import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoChoiceTile } from "@/components/photos/PhotoChoiceTile";
import { PhotoTileGrid } from "@/components/photos/PhotoTileGrid";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { COMPARE_TEXT, getComparedPhotoName } from "@/constants/text/compare";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { SPACING } from "@/constants/theme";
import type { ComparedPair } from "@/types/compare";
import type { TimelinePhoto } from "@/types/spotViews";

import { PhotoPickerButton } from "./PhotoPickerButton";

type PairSide = "earlier" | "later";

interface PairPickersProps {
  pair: ComparedPair;
  photos: TimelinePhoto[];
  isLocked: boolean;
  onChange: (photoIds: string[]) => void;
}

export function PairPickers({ pair, photos, isLocked, onChange }: PairPickersProps): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedSide, setEditedSide] = useState<PairSide>("earlier");
  const keptPhoto = editedSide === "earlier" ? pair.later : pair.earlier;

  function openPicker(side: PairSide): void {
    if (isLocked) {
      navigation.navigate("Paywall", { gate: "comparison" });
      return;
    }
    setEditedSide(side);
    setIsSheetOpen(true);
  }

  function choosePhoto(photo: TimelinePhoto): void {
    onChange([photo.id, keptPhoto.id]);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.row}>
      {(["earlier", "later"] as const).map((side) => (
        <PhotoPickerButton
          key={side}
          photo={pair[side]}
          name={getComparedPhotoName(pair[side], pair)}
          isLocked={isLocked}
          onPress={() => openPicker(side)}
        />
      ))}
      <BottomSheet
        isVisible={isSheetOpen}
        isScrollable={false}
        title={COMPARE_TEXT.choosePhoto}
        onClose={() => setIsSheetOpen(false)}
      >
        <PhotoTileGrid
          photos={photos}
          renderTile={(photo) => (
            <PhotoChoiceTile
              role="radio"
              photo={photo}
              caption={photo.isBaseline ? SPOT_DETAIL_TEXT.baseline : null}
              isChecked={photo.id === pair[editedSide].id}
              isDisabled={photo.id === keptPhoto.id}
              onToggle={() => choosePhoto(photo)}
            />
          )}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
