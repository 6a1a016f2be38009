import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ActionMenu, type MenuAction } from "@/components/ui/ActionMenu";
import { IconButton } from "@/components/ui/IconButton";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { useSpotStatus } from "@/hooks/spots/useSpotStatus";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import type { SpotOverview } from "@/types/spotViews";

export function SpotMenu({ overview }: { overview: SpotOverview }): ReactElement {
  const navigation = useNavigation();
  const { spot, photoCount } = overview;
  const { setStatus } = useSpotStatus(spot.id);
  const [isOpen, setIsOpen] = useState(false);

  useHeaderButton(
    <IconButton
      icon="more-horizontal"
      label={SPOT_DETAIL_TEXT.moreActions}
      onPress={() => setIsOpen(true)}
    />,
  );

  const actions: (MenuAction | false)[] = [
    {
      label: SPOT_DETAIL_TEXT.edit,
      icon: "edit-2",
      onPress: () => navigation.navigate("EditSpot", { spotId: spot.id }),
    },
    photoCount > 0 && {
      label: SPOT_DETAIL_TEXT.makeReport,
      icon: "file-text",
      onPress: () => navigation.navigate("ReportBuilder", { spotIds: [spot.id] }),
    },
    SPOT_STATUS_RULES[spot.status].listFilter === "active" && {
      label: SPOT_DETAIL_TEXT.archive,
      icon: "archive",
      onPress: () => setStatus("archived"),
    },
    {
      label: SPOT_DETAIL_TEXT.howItWorks,
      icon: "help-circle",
      onPress: () => navigation.navigate("Guide", { topic: "measurements" }),
    },
  ];

  return (
    <ActionMenu
      isVisible={isOpen}
      title={spot.label}
      actions={actions.filter((action) => action !== false)}
      onClose={() => setIsOpen(false)}
    />
  );
}
