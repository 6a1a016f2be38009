import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ContoursView } from "@/components/compare/ContoursView";
import { PairMetrics } from "@/components/compare/PairMetrics";
import { PairPickers } from "@/components/compare/PairPickers";
import { SideBySideView } from "@/components/compare/SideBySideView";
import { SliderView } from "@/components/compare/SliderView";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { CardsSkeleton, PhotoSkeleton } from "@/components/ui/Skeleton";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { TIER_GATE_TEXT } from "@/constants/text/paywall";
import { SPACING } from "@/constants/theme";
import { useEntitlement } from "@/hooks/paywall/queries";
import { usePairComparison } from "@/hooks/photos/queries";
import { useSpotDetail } from "@/hooks/spots/queries";
import { selectComparedPair } from "@/lib/rules/compare/comparedPair";
import { canChooseComparedPhotos } from "@/lib/rules/paywall/tiers";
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
      {({ photos, currentSymptoms }) =>
        photos.length >= 2 ? (
          <PhotoComparison photos={photos} currentSymptoms={currentSymptoms} />
        ) : (
          <EmptyState
            illustration="camera"
            title={COMPARE_TEXT.needsTwoTitle}
            message={COMPARE_TEXT.needsTwoMessage}
          />
        )
      }
    </QueryState>
  );
}

/** `photos` has at least 2 entries. */
function PhotoComparison({
  photos,
  currentSymptoms,
}: Pick<SpotDetail, "photos" | "currentSymptoms">): ReactElement {
  const navigation = useNavigation();
  const isLocked = !canChooseComparedPhotos(useEntitlement().isPro);
  const [viewName, setViewName] = useState<keyof typeof PAIR_VIEWS>("sideBySide");
  const [chosenIds, setChosenIds] = useState<string[]>([]);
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
  const PairView = PAIR_VIEWS[viewName];

  return (
    <ScreenLayout>
      <SegmentedControl
        label={COMPARE_TEXT.viewLabel}
        options={VIEW_OPTIONS}
        value={viewName}
        onChange={setViewName}
      />
      <PairView pair={pair} alignment={canShowOriginals && areOriginalsShown ? null : alignment} />
      <PairPickers pair={pair} photos={photos} isLocked={isLocked} onChange={setChosenIds} />
      {isPending && <CardsSkeleton cardCount={1} />}
      <ErrorNotice error={error} onRetry={() => void refetch()} />
      {comparison && <PairMetrics pair={pair} comparison={comparison} />}
      <SymptomAdvice kinds={currentSymptoms} />
      {isLocked && (
        <Notice
          icon="lock"
          message={TIER_GATE_TEXT.comparison.explanation}
          actions={[
            {
              label: COMPARE_TEXT.seePro,
              onPress: () => navigation.navigate("Paywall", { gate: "comparison" }),
            },
          ]}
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
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ switchCard: { paddingVertical: SPACING.sm } });
