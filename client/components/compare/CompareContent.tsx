import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl } from "@/components/SegmentedControl";
import { CardsSkeleton } from "@/components/Skeleton";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { TIER_GATE_TEXT } from "@/constants/text/paywall";
import { SPACING } from "@/constants/theme";
import { useEntitlement } from "@/hooks/queries/entitlement";
import { usePairComparison } from "@/hooks/queries/photos";
import { selectComparedPair } from "@/lib/rules/comparedPair";
import { canChooseComparedPhotos } from "@/lib/rules/tiers";
import type { SpotDetail } from "@/types/spotViews";

import { ContoursView } from "./OutlinesView";
import { PairMetrics } from "./PairMetrics";
import { PairPickers } from "./PairPickers";
import { SideBySideView } from "./SideBySideView";
import { SliderView } from "./SliderView";

const PAIR_VIEWS = { sideBySide: SideBySideView, slider: SliderView, outlines: ContoursView };
const VIEW_OPTIONS = (["sideBySide", "slider", "outlines"] as const).map((value) => ({
  value,
  label: COMPARE_TEXT[value],
}));

/** `photos` has at least 2 entries. */
export function CompareContent({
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
