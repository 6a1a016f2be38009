import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { PoseCard } from "@/components/zones/PoseCard";
import { ZoneHistory } from "@/components/zones/ZoneHistory";
import { ZoneMenu } from "@/components/zones/ZoneMenu";
import { ZONE_LIST_TEXT, ZONE_TEXT } from "@/constants/text/zones";
import { useSpotList } from "@/hooks/spots/queries";
import { useHeaderTitle } from "@/hooks/ui/useHeader";
import { useZoneDetail } from "@/hooks/zones/queries";
import { findSuggestion } from "@/lib/rules/zones/suggestions";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotOverview } from "@/types/spotViews";
import type { ZoneDetail } from "@/types/zone";

export function ZoneScreen({ route }: RootScreenProps<"Zone">): ReactElement {
  const zoneDetail = useZoneDetail(route.params.zoneId);
  const spotList = useSpotList();
  useHeaderTitle(zoneDetail.data?.zone.name ?? "");

  return (
    <QueryState query={zoneDetail} skeleton={<PhotoSkeleton />}>
      {(detail) => (
        <QueryState query={spotList} skeleton={<PhotoSkeleton />}>
          {(overviews) => <ZoneContent detail={detail} overviews={overviews} />}
        </QueryState>
      )}
    </QueryState>
  );
}

function ZoneContent({
  detail,
  overviews,
}: {
  detail: ZoneDetail;
  overviews: SpotOverview[];
}): ReactElement {
  const navigation = useNavigation();
  const { zone, photos, locations } = detail;
  const latestPhoto = photos.at(-1);

  if (latestPhoto !== undefined) {
    const spots = overviews.filter(({ spot }) =>
      locations.some(({ spotId }) => spotId === spot.id),
    );
    return <ZoneHistory detail={detail} latestPhoto={latestPhoto} spots={spots} />;
  }

  const suggestion = findSuggestion(zone.suggestionId);
  return (
    <ScreenLayout
      footer={
        <Button
          icon="camera"
          label={ZONE_TEXT.takeFirstPhoto}
          onPress={() => navigation.navigate("ZoneCapture", { zoneId: zone.id })}
        />
      }
    >
      <EmptyState
        illustration="camera"
        title={ZONE_TEXT.emptyTitle}
        message={ZONE_LIST_TEXT.emptyMessage}
      />
      {suggestion && <PoseCard suggestion={suggestion} />}
      <ZoneMenu detail={detail} />
    </ScreenLayout>
  );
}
