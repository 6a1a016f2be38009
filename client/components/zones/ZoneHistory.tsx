import { useNavigation } from "@react-navigation/native";
import { min } from "date-fns";
import { type ReactElement, useState } from "react";

import { SpotRow } from "@/components/spots/SpotRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DateTimeDialog } from "@/components/ui/DateTimeDialog";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListHeading } from "@/components/ui/ListHeading";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { VirtualList } from "@/components/ui/VirtualList";
import { formatDecimal } from "@/constants/text/formats";
import { ZONE_TEXT } from "@/constants/text/zones";
import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "@/hooks/ui/useToast";
import { useSetZonePhotoDate } from "@/hooks/zones/queries";
import { useMarkSearch } from "@/hooks/zones/useMarkSearch";
import { setCalendarDay } from "@/lib/rules/photos/calendarDays";
import { getGroupPosition } from "@/lib/rules/spots/spotGroups";
import type { SpotOverview } from "@/types/spotViews";
import type { CheckedZonePhoto, ZoneDetail } from "@/types/zone";

import { MarkSearchDialog } from "./MarkSearchDialog";
import { ZoneMenu } from "./ZoneMenu";
import { ZonePhotoGrid } from "./ZonePhotoGrid";
import { ZonePhotoPanel } from "./ZonePhotoPanel";
import { ZoneReminderCard } from "./ZoneReminderCard";

/** The area screen of a zone that has a photo. */
export function ZoneHistory({
  detail,
  latestPhoto,
  spots,
}: {
  detail: ZoneDetail;
  latestPhoto: CheckedZonePhoto;
  spots: SpotOverview[];
}): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { showToast, showError } = useToast();
  const { zone, photos, locations } = detail;
  const zoneId = zone.id;
  const search = useMarkSearch(zoneId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const photo = photos.find(({ id }) => id === selectedId) ?? latestPhoto;
  const dateChange = useSetZonePhotoDate(photo.id);
  const unlocatedCount =
    spots.length - locations.filter(({ zonePhotoId }) => zonePhotoId === photo.id).length;

  function startSearch(): void {
    void search.startSearch();
  }

  function changeDate(date: Date): void {
    setSelectedId(photo.id);
    dateChange.mutateAsync(min([date, clock.getNow()])).then(() => {
      showToast(ZONE_TEXT.dateChanged);
      startSearch();
    }, showError);
  }

  function openCapture(): void {
    setSelectedId(null);
    navigation.navigate("ZoneCapture", { zoneId });
  }

  const header = (
    <>
      <ZonePhotoPanel
        detail={detail}
        photo={photo}
        spots={spots}
        onSearch={startSearch}
        onChangeDate={() => setIsDatePickerOpen(true)}
      />
      {spots.length > 0 && (
        <ListHeading title={ZONE_TEXT.trackedHeading} detail={formatDecimal(spots.length, 0)} />
      )}
      {unlocatedCount > 0 && photo === latestPhoto && (
        <IconLabel icon="info" text={ZONE_TEXT.formatUnlocatedCount(unlocatedCount)} />
      )}
    </>
  );
  const listFooter = (
    <>
      <ListHeading title={ZONE_TEXT.photosHeading} detail={formatDecimal(photos.length, 0)} />
      <ZonePhotoGrid
        photos={photos}
        selectedId={photo.id}
        onSelect={({ id }) => setSelectedId(id)}
      />
      <ZoneReminderCard overview={detail} />
    </>
  );
  const buttons = (
    <ButtonRow>
      {photos.length > 1 && (
        <Button
          variant="outline"
          label={ZONE_TEXT.compare}
          onPress={() => navigation.navigate("ZoneCompare", { zoneId, laterPhotoId: photo.id })}
        />
      )}
      <Button icon="camera" label={ZONE_TEXT.newPhoto} onPress={openCapture} />
    </ButtonRow>
  );

  return (
    <ScreenLayout isScrollable={false} footer={buttons}>
      <VirtualList
        // Choosing a photo at the end of the list scrolls back to it.
        key={photo.id}
        items={spots.map((overview, index) => ({
          key: overview.spot.id,
          type: "spot",
          overview,
          groupPosition: getGroupPosition(index, spots.length),
        }))}
        renderItem={({ overview, groupPosition }) => (
          <SpotRow
            overview={overview}
            groupPosition={groupPosition}
            onPress={() => navigation.navigate("SpotDetail", { spotId: overview.spot.id })}
          />
        )}
        header={header}
        footer={listFooter}
        bottomInset={0}
      />
      <ZoneMenu
        detail={detail}
        photoActions={{
          photo,
          onChangeDate: () => setIsDatePickerOpen(true),
          onDeleted: startSearch,
        }}
      />
      <DateTimeDialog
        isVisible={isDatePickerOpen}
        title={ZONE_TEXT.dateTitle}
        mode="date"
        value={min([setCalendarDay(photo.takenAt, photo.takenOn), clock.getNow()])}
        maximumDate={clock.getNow()}
        onChange={changeDate}
        onClose={() => setIsDatePickerOpen(false)}
      />
      <MarkSearchDialog search={search} />
    </ScreenLayout>
  );
}
