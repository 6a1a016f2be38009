import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";

import type { MenuAction } from "@/components/ui/ActionMenu";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { GUIDES } from "@/constants/text/guides";
import { SHARE_TEXT } from "@/constants/text/share";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { VISIT_TEXT } from "@/constants/text/visits";
import { useSharePhoto } from "@/hooks/share/useSharePhoto";
import { useSpotStatus } from "@/hooks/spots/useSpotStatus";
import type { SpotDetail } from "@/types/spotViews";

/** Empty for a spot without photos. */
export function useShareActions({
  spot,
  baseline,
  latestPhoto,
  warningPhoto,
}: SpotDetail): MenuAction[] {
  const reportAction = useReportAction(spot.id);
  const { sharePhoto, sharePair } = useSharePhoto();
  if (baseline === null || latestPhoto === null) return [];

  const later = warningPhoto ?? latestPhoto;
  const alignment = later.comparison?.alignment ?? null;
  return compact<MenuAction | false>([
    reportAction,
    !later.isBaseline &&
      !baseline.isFileMissing &&
      !later.isFileMissing && {
        label: SHARE_TEXT.sharePair,
        icon: "columns",
        onPress: () => sharePair({ label: spot.label, earlier: baseline, later, alignment }),
      },
    !latestPhoto.isFileMissing && {
      label: SPOT_DETAIL_TEXT.sharePhoto,
      icon: "image",
      onPress: () => sharePhoto(latestPhoto, spot.label),
    },
  ]);
}

export function useMoreActions({ spot, photoCount, photoRestriction }: SpotDetail): MenuAction[] {
  const navigation = useNavigation();
  const reportAction = useReportAction(spot.id);
  const { setStatus } = useSpotStatus(spot.id);
  const spotId = spot.id;

  return compact<MenuAction | false>([
    {
      label: SPOT_DETAIL_TEXT.edit,
      icon: "edit-2",
      onPress: () => navigation.navigate("EditSpot", { spotId }),
    },
    photoRestriction === null && {
      label: SPOT_DETAIL_TEXT.importPhotos,
      icon: "download",
      onPress: () => navigation.navigate("ImportPhotos", { spotId }),
    },
    {
      label: VISIT_TEXT.log,
      icon: "user",
      onPress: () => navigation.navigate("Visit", { spotId }),
    },
    photoCount > 0 && reportAction,
    SPOT_STATUS_RULES[spot.status].listFilter === "active" && {
      label: SPOT_DETAIL_TEXT.archive,
      icon: "archive",
      onPress: () => setStatus("archived"),
    },
    {
      label: GUIDES.whatToLookFor.title,
      icon: "eye",
      onPress: () => navigation.navigate("Guide", { topic: "whatToLookFor" }),
    },
    {
      label: GUIDES.photos.title,
      icon: "camera",
      onPress: () => navigation.navigate("Guide", { topic: "photos" }),
    },
    {
      label: SPOT_DETAIL_TEXT.howItWorks,
      icon: "help-circle",
      onPress: () => navigation.navigate("Guide", { topic: "measurements" }),
    },
  ]);
}

function useReportAction(spotId: string): MenuAction {
  const navigation = useNavigation();
  return {
    label: SPOT_DETAIL_TEXT.makeReport,
    icon: "file-text",
    onPress: () => navigation.navigate("ReportBuilder", { spotIds: [spotId] }),
  };
}
