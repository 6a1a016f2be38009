import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BodyMapList } from "@/components/body/BodyMapList";
import { BodySkeleton } from "@/components/body/BodySkeleton";
import { IconButton } from "@/components/ui/IconButton";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ZoneList } from "@/components/zones/ZoneList";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { BODY_TEXT, BODY_VIEW_LABELS } from "@/constants/text/body";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { ZONE_LIST_TEXT } from "@/constants/text/zones";
import { SPACING } from "@/constants/theme";
import { useMapFrame } from "@/hooks/body/useMapFrame";
import { useActiveSpotGate } from "@/hooks/paywall/useActiveSpotGate";
import { useSpotList } from "@/hooks/spots/queries";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import { getInitialView } from "@/lib/rules/body/pinClusters";
import type { TabScreenProps } from "@/types/navigation";
import type { BodyPin, BodyView } from "@/types/spot";

const SEGMENTS = [
  { value: "front", label: BODY_VIEW_LABELS.front },
  { value: "back", label: BODY_VIEW_LABELS.back },
  { value: "zones", label: BODY_TEXT.zones },
] as const;

export function BodyScreen({ navigation }: TabScreenProps<"Body">): ReactElement {
  const spotList = useSpotList();
  const { mapFrame, onLayout } = useMapFrame();
  const { isReady, runIfSlotFree } = useActiveSpotGate();
  const [segment, setSegment] = useState<BodyView | "zones" | null>(null);
  const overviews = spotList.data?.filter(({ spot }) => SPOT_STATUS_RULES[spot.status].isOnBodyMap);
  if (segment === null && overviews !== undefined) setSegment(getInitialView(overviews));

  function openNewSpot(pin?: BodyPin): void {
    runIfSlotFree(() => navigation.navigate("NewSpot", { pin }));
  }

  // On the map, it is the screen reader's equivalent of tapping the body.
  useHeaderButton(
    segment === "zones" ? (
      <IconButton
        icon="plus"
        label={ZONE_LIST_TEXT.addZone}
        onPress={() => navigation.navigate("NewZone")}
      />
    ) : (
      isReady && (
        <IconButton icon="plus" label={SPOT_LIST_TEXT.newSpot} onPress={() => openNewSpot()} />
      )
    ),
  );

  return (
    <ScreenLayout isScrollable={false}>
      <View style={styles.control}>
        <SegmentedControl
          label={BODY_TEXT.viewLabel}
          options={SEGMENTS}
          value={segment ?? "front"}
          onChange={setSegment}
        />
      </View>
      <View onLayout={onLayout} style={styles.content}>
        {segment === "zones" && <ZoneList />}
        {segment !== "zones" && mapFrame && (
          <QueryState query={spotList} skeleton={<BodySkeleton mapFrame={mapFrame} />}>
            {() => (
              <BodyMapList
                overviews={overviews ?? []}
                view={segment ?? "front"}
                mapFrame={mapFrame}
                onChangeView={setSegment}
                onAddSpot={openNewSpot}
              />
            )}
          </QueryState>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  content: { flex: 1 },
});
