import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BackupSuggestionCard } from "@/components/backup/BackupSuggestionCard";
import { DamageNotice } from "@/components/recovery/DamageNotice";
import { SkinCheckCard } from "@/components/skinCheck/SkinCheckCard";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListHeading } from "@/components/ui/ListHeading";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { VirtualList } from "@/components/ui/VirtualList";
import { formatDecimal } from "@/constants/text/formats";
import { BODY_AREA_LABELS } from "@/constants/text/spot";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { SPACING } from "@/constants/theme";
import { useReminderPermissionNote } from "@/hooks/reminders/useReminderPermissionNote";
import { useSpotFilter } from "@/hooks/spots/useSpotFilter";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { groupSpotsByBodyArea, type SpotListItem } from "@/lib/rules/spots/spotGroups";
import type { SpotOverview } from "@/types/spotViews";

import { NeedsAttentionSection } from "./NeedsAttentionSection";
import { SpotRow } from "./SpotRow";
import { SpotSearch } from "./SpotSearch";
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
  const { filter, setFilter, query, setQuery, visibleSpots } = useSpotFilter(overviews);
  const permissionNote = useReminderPermissionNote();
  const isSearching = query !== null;
  const items = groupSpotsByBodyArea(visibleSpots);

  function renderItem(item: SpotListItem): ReactElement {
    if (item.type === "heading") {
      const spotCount = formatDecimal(item.spotCount, 0);
      return <ListHeading title={BODY_AREA_LABELS[item.bodyArea]} detail={spotCount} />;
    }
    const spotId = item.overview.spot.id;
    return (
      <SpotRow
        overview={item.overview}
        groupPosition={item.groupPosition}
        onPress={() => navigation.navigate("SpotDetail", { spotId })}
        onTakeFirstPhoto={() => navigation.navigate("Capture", { spotId })}
      />
    );
  }

  const header = !isSearching && (
    <>
      <DamageNotice />
      <SegmentedControl
        label={SPOT_LIST_TEXT.filterLabel}
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      {filter === "active" && (
        <>
          <NeedsAttentionSection overviews={overviews} />
          <SkinCheckCard />
          <BackupSuggestionCard spots={overviews} />
          {permissionNote !== null &&
            overviews.some(({ nextReminderAt }) => nextReminderAt !== null) && (
              <IconLabel icon="bell-off" text={permissionNote} style={styles.note} />
            )}
        </>
      )}
    </>
  );

  return (
    <ScreenLayout isScrollable={false}>
      <SpotSearch query={query} isAvailable={overviews.length > 0} onChange={setQuery} />
      {items.length > 0 ? (
        <VirtualList
          // The key returns the list to its top when the search opens or closes.
          key={String(isSearching)}
          items={items}
          renderItem={renderItem}
          header={header}
          bottomInset={bottomInset}
        />
      ) : (
        <ScreenLayout>
          {header}
          <SpotsEmptyState
            filter={isSearching ? "search" : filter}
            hasAnySpot={overviews.length > 0}
            onAddSpot={onAddSpot}
          />
        </ScreenLayout>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
