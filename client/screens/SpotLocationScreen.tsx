import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconButton } from "@/components/ui/IconButton";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SelectField } from "@/components/ui/SelectField";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { LocationEditor } from "@/components/zones/LocationEditor";
import { COMMON_TEXT } from "@/constants/text/common";
import { SPOT_LOCATION_TEXT, ZONE_LIST_TEXT } from "@/constants/text/zones";
import { SIZES, SPACING } from "@/constants/theme";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useZoneList } from "@/hooks/zones/queries";
import { useLocationEditing } from "@/hooks/zones/useLocationEditing";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotOverview } from "@/types/spotViews";
import type { ZoneOverview } from "@/types/zone";

export function SpotLocationScreen({ route }: RootScreenProps<"SpotLocation">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);
  const zoneList = useZoneList();

  return (
    <QueryState query={spotDetail} skeleton={<PhotoSkeleton />}>
      {(overview) => (
        <QueryState query={zoneList} skeleton={<PhotoSkeleton />}>
          {(zones) => (
            <>
              <HeaderSubtitle text={overview.spot.label} />
              <LocationForm overview={overview} zones={zones} />
            </>
          )}
        </QueryState>
      )}
    </QueryState>
  );
}

function LocationForm({
  overview,
  zones,
}: {
  overview: SpotOverview;
  zones: ZoneOverview[];
}): ReactElement {
  const editing = useLocationEditing(overview, zones);
  const { photo, isBusy } = editing;
  const text = SPOT_LOCATION_TEXT;

  if (photo === undefined) {
    return (
      <ScreenLayout
        footer={<Button icon="plus" label={ZONE_LIST_TEXT.addZone} onPress={editing.addZone} />}
      >
        <EmptyState illustration="camera" title={text.emptyTitle} message={text.emptyMessage} />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={editing.error} />
      <ButtonRow>
        {overview.location !== null && (
          <Button
            variant="destructive"
            label={text.remove}
            isDisabled={isBusy}
            onPress={editing.removeLocation}
          />
        )}
        <Button
          label={COMMON_TEXT.save}
          isBusy={isBusy}
          isDisabled={!editing.hasChanges}
          onPress={editing.saveLocation}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <View style={styles.zoneRow}>
        <View style={styles.zoneField}>
          <SelectField
            label={text.chooseZone}
            options={editing.choices.map(({ zone }) => ({ value: zone.id, label: zone.name }))}
            value={photo.zoneId}
            onChange={editing.chooseZone}
          />
        </View>
        <IconButton
          icon="plus"
          fill="accentMuted"
          label={ZONE_LIST_TEXT.addZone}
          onPress={editing.addZone}
          style={styles.addButton}
        />
      </View>
      <LocationEditor
        key={photo.id}
        photo={photo}
        spotLabel={overview.spot.label}
        marker={editing.marker}
        onChange={editing.setMarker}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  zoneRow: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  zoneField: { flex: 1 },
  addButton: { width: SIZES.input, height: SIZES.input },
});
