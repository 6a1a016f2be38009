import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/ui/Card";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { BORDER_TREND_LABELS } from "@/constants/text/attention";
import { METRIC_TEXT } from "@/constants/text/metrics";
import { TREND_TEXT } from "@/constants/text/spotDetail";
import { FREE_TREND_PHOTO_LIMIT } from "@/constants/thresholds";
import { getTrendPoints } from "@/lib/rules/trend/trendPoints";
import { METRIC_KINDS, type MetricKind } from "@/types/metric";
import type { SpotDetail } from "@/types/spotViews";

import { TrendChart } from "./TrendChart";
import { TrendReadout } from "./TrendReadout";

const MIN_POINT_COUNT = 2;

export function TrendCard({ detail }: { detail: SpotDetail }): ReactElement {
  const navigation = useNavigation();
  const [chosenKind, setChosenKind] = useState<MetricKind>("area");
  // A selection applies to one series only, so a new photo or metric shows the latest point again.
  const [selection, setSelection] = useState({ seriesKey: "", index: 0 });
  const { trendPhotos, assessment, isTrendTruncated } = detail;
  const kinds = METRIC_KINDS.filter(
    (kind) => getTrendPoints(trendPhotos, kind).length >= MIN_POINT_COUNT,
  );

  if (kinds.length === 0) {
    return (
      <Card>
        <IconLabel icon="trending-up" variant="small" text={TREND_TEXT.tooFewPhotos} />
      </Card>
    );
  }

  const kind = kinds.includes(chosenKind) ? chosenKind : kinds[0];
  const points = getTrendPoints(trendPhotos, kind);
  const seriesKey = `${kind}:${points.length}:${trendPhotos.at(-1)?.id}`;
  const selectedIndex = selection.seriesKey === seriesKey ? selection.index : points.length - 1;

  return (
    <Card>
      <SegmentedControl
        label={TREND_TEXT.metricLabel}
        options={kinds.map((value) => ({ value, label: METRIC_TEXT[value].shortLabel }))}
        value={kind}
        onChange={setChosenKind}
      />
      <TrendReadout kind={kind} point={points[selectedIndex]} />
      <TrendChart
        kind={kind}
        points={points}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelection({ seriesKey, index })}
      />
      {points.some(({ isUnverified }) => isUnverified) && (
        <IconLabel icon="circle" text={TREND_TEXT.unverifiedLegend} />
      )}
      {kind === "border" && assessment && (
        <IconLabel
          icon="activity"
          text={TREND_TEXT.formatBorderTrend(BORDER_TREND_LABELS[assessment.borderTrend])}
        />
      )}
      {isTrendTruncated && (
        <ListRow
          icon="lock"
          title={TREND_TEXT.seeFullTrend}
          subtitle={TREND_TEXT.formatFreeLimit(FREE_TREND_PHOTO_LIMIT)}
          onPress={() => navigation.navigate("Paywall", { gate: "trendHistory" })}
        />
      )}
    </Card>
  );
}
