import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { BackupSuggestionCard } from "@/components/backup/BackupSuggestionCard";
import { DueSpotsCard } from "@/components/skinCheck/DueSpotsCard";
import { ListHeading } from "@/components/ui/ListHeading";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { VirtualList } from "@/components/ui/VirtualList";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { formatDecimal } from "@/constants/text/formats";
import { BODY_AREA_LABELS } from "@/constants/text/spot";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { groupSpotsByBodyArea, type SpotListItem } from "@/lib/rules/spots/spotGroups";
import type { SpotListFilter } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

import { SpotRow } from "./SpotRow";
import { SpotsEmptyState } from "./SpotsEmptyState";

const FILTER_OPTIONS = [
  { value: "active", label: SPOT_LIST_TEXT.active },
  { value: "archived", label: SPOT_LIST_TEXT.archived },
] as const;

interface SpotListProps {
  overviews: SpotOverview[];
  onAddSpot: () => void;
}

export function SpotList({ overviews, onAddSpot }: SpotListProps): ReactElement {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<SpotListFilter>("active");
  const items = groupSpotsByBodyArea(
    overviews.filter(({ spot }) => SPOT_STATUS_RULES[spot.status].listFilter === filter),
  );

  function renderItem(item: SpotListItem): ReactElement {
    if (item.type === "heading") {
      const spotCount = formatDecimal(item.spotCount, 0);
      return <ListHeading title={BODY_AREA_LABELS[item.bodyArea]} detail={spotCount} />;
    }
    const spotId = item.overview.spot.id;
    return (
      <SpotRow
        overview={item.overview}
        onPress={() => navigation.navigate("SpotDetail", { spotId })}
        onTakeFirstPhoto={() => navigation.navigate("Capture", { spotId })}
      />
    );
  }

  const header = (
    <>
      <DueSpotsCard spots={overviews} />
      <BackupSuggestionCard spots={overviews} />
      <SegmentedControl
        label={SPOT_LIST_TEXT.filterLabel}
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  if (items.length === 0) {
    return (
      <ScreenLayout>
        {header}
        <SpotsEmptyState filter={filter} hasAnySpot={overviews.length > 0} onAddSpot={onAddSpot} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout isScrollable={false}>
      <VirtualList
        items={items}
        renderItem={renderItem}
        header={header}
        bottomInset={bottomInset}
      />
    </ScreenLayout>
  );
}
