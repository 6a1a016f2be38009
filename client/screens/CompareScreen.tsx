import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ContoursView } from "@/components/compare/ContoursView";
import { PairMetrics } from "@/components/compare/PairMetrics";
import { PairPhotoSheet } from "@/components/compare/PairPhotoSheet";
import { type PairPicker, PhotoPickerRow } from "@/components/compare/PhotoPickerButtons";
import { SideBySideView } from "@/components/compare/SideBySideView";
import { SliderView } from "@/components/compare/SliderView";
import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { TIER_GATE_TEXT } from "@/constants/text/paywall";
import { SHARE_TEXT } from "@/constants/text/share";
import { SPACING } from "@/constants/theme";
import { useEntitlement } from "@/hooks/paywall/queries";
import { usePairComparison } from "@/hooks/photos/queries";
import { useSharePhoto } from "@/hooks/share/useSharePhoto";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import { selectComparedPair } from "@/lib/rules/compare/comparedPair";
import { canChooseComparedPhotos } from "@/lib/rules/paywall/tiers";
import type { PairSide } from "@/types/compare";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotDetail } from "@/types/spotViews";

const PAIR_VIEWS = { sideBySide: SideBySideView, slider: SliderView, outlines: ContoursView };
const VIEW_OPTIONS = (["sideBySide", "slider", "outlines"] as const).map((value) => ({
  value,
  label: COMPARE_TEXT[value],
}));

export function CompareScreen({ route }: RootScreenProps<"Compare">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<PhotoSkeleton />}>
      {(detail) => (
        <>
          <HeaderSubtitle text={detail.spot.label} />
          {detail.photos.length >= 2 ? (
            <PhotoComparison detail={detail} />
          ) : (
            <EmptyState
              illustration="camera"
              title={COMPARE_TEXT.needsTwoTitle}
              message={COMPARE_TEXT.needsTwoMessage}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

/** `detail.photos` has at least 2 entries. */
function PhotoComparison({ detail }: { detail: SpotDetail }): ReactElement {
  const { spot, photos, currentSymptoms } = detail;
  const navigation = useNavigation();
  const { sharePair, isSharing } = useSharePhoto();
  const isLocked = !canChooseComparedPhotos(useEntitlement().isPro);
  const [viewName, setViewName] = useState<keyof typeof PAIR_VIEWS>("sideBySide");
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState({ isVisible: false, side: "earlier" as PairSide });
  const [areOriginalsShown, setAreOriginalsShown] = useState(false);

  const pair = selectComparedPair(photos, isLocked ? [] : chosenIds);
  const {
    data: comparison,
    error,
    isPending,
    refetch,
  } = usePairComparison(pair.earlier, pair.later);
  const alignment = comparison?.alignment ?? null;
  const canShowOriginals = alignment !== null && viewName !== "outlines";
  const shownAlignment = canShowOriginals && areOriginalsShown ? null : alignment;
  const hasBothFiles = !pair.earlier.isFileMissing && !pair.later.isFileMissing;
  const PairView = PAIR_VIEWS[viewName];

  function openPaywall(): void {
    navigation.navigate("Paywall", { gate: "comparison" });
  }

  const picker: PairPicker = {
    isLocked,
    openPicker: (side) => (isLocked ? openPaywall() : setSheet({ isVisible: true, side })),
  };

  useHeaderButton(
    <IconButton
      icon="share"
      label={SHARE_TEXT.sharePair}
      isDisabled={isPending || isSharing || !hasBothFiles}
      onPress={() =>
        sharePair({ label: spot.label, earlier: pair.earlier, later: pair.later, alignment })
      }
    />,
  );

  return (
    <ScreenLayout>
      <SegmentedControl
        label={COMPARE_TEXT.viewLabel}
        options={VIEW_OPTIONS}
        value={viewName}
        onChange={setViewName}
      />
      {isPending ? (
        <PhotoSkeleton />
      ) : (
        <PairView pair={pair} alignment={shownAlignment} picker={picker} />
      )}
      {!isPending && viewName !== "sideBySide" && <PhotoPickerRow pair={pair} picker={picker} />}
      <ErrorNotice error={error} onRetry={() => void refetch()} />
      {comparison && (
        <PairMetrics
          pair={pair}
          comparison={comparison}
          isAtSameScale={shownAlignment !== null && hasBothFiles}
        />
      )}
      <SymptomAdvice kinds={currentSymptoms} />
      {isLocked && photos.length > 2 && (
        <Notice
          icon="lock"
          message={TIER_GATE_TEXT.comparison.explanation}
          actions={[{ label: COMPARE_TEXT.seePro, onPress: openPaywall }]}
        />
      )}
      {canShowOriginals && (
        <Card style={styles.switchCard}>
          <ListRow
            title={COMPARE_TEXT.showOriginals}
            subtitle={COMPARE_TEXT.showOriginalsSubtitle}
            isChecked={areOriginalsShown}
            onPress={() => setAreOriginalsShown(!areOriginalsShown)}
          />
        </Card>
      )}
      <PairPhotoSheet
        {...sheet}
        photos={photos}
        pair={pair}
        onChoose={setChosenIds}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ switchCard: { paddingVertical: SPACING.sm } });
