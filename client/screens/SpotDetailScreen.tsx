import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SpotActions } from "@/components/spotDetail/SpotActions";
import { SpotHeader } from "@/components/spotDetail/SpotHeader";
import { SpotSummary } from "@/components/spotDetail/SpotSummary";
import { TimelineSymptomRow, TimelineVisitRow } from "@/components/spotDetail/TimelineEventRows";
import { TimelinePhotoRow } from "@/components/spotDetail/TimelinePhotoRow";
import { GroupedRow } from "@/components/spots/GroupedRow";
import { ListHeading } from "@/components/ui/ListHeading";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { VirtualList } from "@/components/ui/VirtualList";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { useSpotDetail } from "@/hooks/spots/queries";
import { getTimelineEntries, type TimelineEntry } from "@/lib/rules/spotDetail/timelineEntries";
import { getGroupPosition } from "@/lib/rules/spots/spotGroups";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

export function SpotDetailScreen({ route }: RootScreenProps<"SpotDetail">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<CardsSkeleton />}>
      {(detail) => <SpotTimeline detail={detail} />}
    </QueryState>
  );
}

function SpotTimeline({ detail }: { detail: SpotDetail }): ReactElement {
  const navigation = useNavigation();
  const entries = getTimelineEntries(detail.photos, detail.symptoms, detail.visits);
  const items = entries.map((entry, index) => ({
    ...entry,
    groupPosition: getGroupPosition(index, entries.length),
  }));

  function openPhoto(photo: TimelinePhoto): void {
    navigation.navigate("PhotoDetail", { spotId: photo.spotId, photoId: photo.id });
  }

  function renderEntry(entry: TimelineEntry): ReactElement {
    if (entry.type === "visit") return <TimelineVisitRow visit={entry.visit} />;
    if (entry.type !== "photo") return <TimelineSymptomRow entry={entry} />;
    return <TimelinePhotoRow entry={entry} onPress={() => openPhoto(entry.photo)} />;
  }

  const header = (
    <>
      <SpotSummary detail={detail} onOpenPhoto={openPhoto} />
      {entries.length > 0 && <ListHeading title={SPOT_DETAIL_TEXT.timelineTitle} />}
    </>
  );

  return (
    <ScreenLayout isScrollable={false} footer={<SpotActions overview={detail} />}>
      <VirtualList
        items={items}
        renderItem={(item) => (
          <GroupedRow groupPosition={item.groupPosition}>{renderEntry(item)}</GroupedRow>
        )}
        header={header}
        bottomInset={0}
      />
      <SpotHeader detail={detail} />
    </ScreenLayout>
  );
}
