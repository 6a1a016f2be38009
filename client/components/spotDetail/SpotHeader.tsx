import { uniqBy } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { ActionMenu } from "@/components/ui/ActionMenu";
import { IconButton } from "@/components/ui/IconButton";
import { BODY_TEXT } from "@/constants/text/body";
import { formatLocation } from "@/constants/text/spot";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { useHeaderButton, useHeaderTitle } from "@/hooks/ui/useHeader";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import type { SpotDetail } from "@/types/spotViews";

import { useMoreActions, useShareActions } from "./useSpotMenus";

/** The title and buttons of Spot detail's header, and the two menus that they open. */
export function SpotHeader({ detail }: { detail: SpotDetail }): ReactElement {
  const { spot } = detail;
  const isNarrow = useIsNarrow();
  const [openMenu, setOpenMenu] = useState<"share" | "more" | null>(null);
  const shareActions = useShareActions(detail);
  const moreActions = useMoreActions(detail);
  // A narrow header has no room for a second button, so its one menu holds every action.
  const hasShareButton = shareActions.length > 0 && !isNarrow;

  useHeaderTitle(spot.label);
  useHeaderButton(
    <View style={styles.buttons}>
      {hasShareButton && (
        <IconButton
          icon="share"
          label={SPOT_DETAIL_TEXT.share}
          onPress={() => setOpenMenu("share")}
        />
      )}
      <IconButton
        icon="more-horizontal"
        label={SPOT_DETAIL_TEXT.moreActions}
        onPress={() => setOpenMenu("more")}
      />
    </View>,
  );

  return (
    <>
      <HeaderSubtitle
        text={`${BODY_TEXT.formatSpotNumber(spot.spotNumber)} · ${formatLocation(spot)}`}
        buttonCount={hasShareButton ? 2 : 1}
      />
      <ActionMenu
        isVisible={openMenu === "share"}
        title={SPOT_DETAIL_TEXT.share}
        actions={shareActions}
        onClose={() => setOpenMenu(null)}
      />
      <ActionMenu
        isVisible={openMenu === "more"}
        title={spot.label}
        actions={
          hasShareButton
            ? moreActions
            : uniqBy([...moreActions, ...shareActions], ({ label }) => label)
        }
        onClose={() => setOpenMenu(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
