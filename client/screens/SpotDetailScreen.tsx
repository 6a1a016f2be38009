import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SpotActions } from "@/components/spotDetail/SpotActions";
import { SpotMenu } from "@/components/spotDetail/SpotMenu";
import { SpotSummary } from "@/components/spotDetail/SpotSummary";
import { TimelinePhotoRow } from "@/components/spotDetail/TimelinePhotoRow";
import { TimelineSymptomRow } from "@/components/spotDetail/TimelineSymptomRow";
import { ListHeading } from "@/components/ui/ListHeading";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { VirtualList } from "@/components/ui/VirtualList";
import { formatCount } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useHeaderTitle } from "@/hooks/ui/useHeader";
import { getTimelineEntries, type TimelineEntry } from "@/lib/rules/spotDetail/timelineEntries";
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
  const entries = getTimelineEntries(detail.photos, detail.symptoms);
  useHeaderTitle(detail.spot.label);

  function openPhoto(photo: TimelinePhoto): void {
    navigation.navigate("PhotoDetail", { spotId: photo.spotId, photoId: photo.id });
  }

  function renderEntry(entry: TimelineEntry): ReactElement {
    if (entry.type !== "photo") return <TimelineSymptomRow entry={entry} />;
    return <TimelinePhotoRow entry={entry} onPress={() => openPhoto(entry.photo)} />;
  }

  const header = (
    <>
      <SpotSummary detail={detail} onOpenPhoto={openPhoto} />
      {entries.length > 0 && (
        <ListHeading
          title={SPOT_DETAIL_TEXT.timelineTitle}
          detail={detail.photoCount > 0 ? formatCount(detail.photoCount, "photo") : undefined}
        />
      )}
    </>
  );

  return (
    <ScreenLayout isScrollable={false} footer={<SpotActions overview={detail} />}>
      <VirtualList items={entries} renderItem={renderEntry} header={header} bottomInset={0} />
      <SpotMenu overview={detail} />
    </ScreenLayout>
  );
}
