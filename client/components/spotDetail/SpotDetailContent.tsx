import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListHeading } from "@/components/ListHeading";
import { ScreenLayout } from "@/components/ScreenLayout";
import { VirtualList } from "@/components/VirtualList";
import { formatCount } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { useHeaderTitle } from "@/hooks/useHeaderTitle";
import { getTimelineEntries, type TimelineEntry } from "@/lib/rules/timelineEntries";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { SpotActions } from "./SpotActions";
import { SpotMenu } from "./SpotMenu";
import { SpotSummary } from "./SpotSummary";
import { TimelinePhotoRow } from "./TimelinePhotoRow";
import { TimelineSymptomRow } from "./TimelineSymptomRow";

export function SpotDetailContent({ detail }: { detail: SpotDetail }): ReactElement {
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
