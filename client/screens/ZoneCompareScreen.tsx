import { without } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { ZonePairView } from "@/components/zones/ZonePairView";
import { ZonePhotoGrid } from "@/components/zones/ZonePhotoGrid";
import { formatDate } from "@/constants/text/formats";
import { ZONE_COMPARE_TEXT } from "@/constants/text/zones";
import { SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useZoneDetail } from "@/hooks/zones/queries";
import { getPhotoPair, type PairChoice } from "@/lib/rules/zones/photoPair";
import type { RootScreenProps } from "@/types/navigation";
import type { CheckedZonePhoto, ZonePhoto } from "@/types/zone";

export function ZoneCompareScreen({ route }: RootScreenProps<"ZoneCompare">): ReactElement {
  const zoneDetail = useZoneDetail(route.params.zoneId);

  return (
    <QueryState query={zoneDetail} skeleton={<CardsSkeleton cardCount={2} />}>
      {({ zone, photos }) => (
        <>
          <HeaderSubtitle text={zone.name} />
          <PairChooser photos={photos} initialChoice={route.params} />
        </>
      )}
    </QueryState>
  );
}

function PairChooser({
  photos,
  initialChoice,
}: {
  photos: CheckedZonePhoto[];
  initialChoice: PairChoice;
}): ReactElement {
  const bottomInset = useBottomInset();
  const [choice, setChoice] = useState(initialChoice);
  const [picker, setPicker] = useState<{ role: "earlier" | "later"; isOpen: boolean }>({
    role: "earlier",
    isOpen: false,
  });
  const pair = getPhotoPair(photos, choice);

  if (pair === null) {
    return (
      <ScreenLayout>
        <EmptyState
          illustration="camera"
          title={ZONE_COMPARE_TEXT.tooFewTitle}
          message={ZONE_COMPARE_TEXT.tooFewMessage}
        />
      </ScreenLayout>
    );
  }

  const keptPhoto = picker.role === "earlier" ? pair.later : pair.earlier;

  function closePicker(): void {
    setPicker({ ...picker, isOpen: false });
  }

  function choosePhoto({ id }: ZonePhoto): void {
    setChoice({ earlierPhotoId: id, laterPhotoId: keptPhoto.id });
    closePicker();
  }

  return (
    <ScreenLayout
      isScrollable={false}
      contentStyle={[styles.content, { paddingBottom: bottomInset + SPACING.md }]}
    >
      <ZonePairView
        key={`${pair.earlier.id}/${pair.later.id}`}
        pair={pair}
        onChoosePhoto={photos.length > 2 ? (role) => setPicker({ role, isOpen: true }) : undefined}
      />
      <BottomSheet
        isVisible={picker.isOpen}
        title={ZONE_COMPARE_TEXT.formatPickerTitle(formatDate(keptPhoto.takenOn))}
        onClose={closePicker}
      >
        <ZonePhotoGrid
          photos={without(photos, keptPhoto)}
          selectedId={pair[picker.role].id}
          onSelect={choosePhoto}
        />
      </BottomSheet>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
