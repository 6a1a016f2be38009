import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { ActionMenu, type MenuAction } from "@/components/ui/ActionMenu";
import { IconButton } from "@/components/ui/IconButton";
import { GUIDES } from "@/constants/text/guides";
import { SHARE_TEXT } from "@/constants/text/share";
import { ZONE_TEXT } from "@/constants/text/zones";
import { useSharePhoto } from "@/hooks/share/useSharePhoto";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import { useZoneDeletion } from "@/hooks/zones/useZoneDeletion";
import type { CheckedZonePhoto, ZoneDetail } from "@/types/zone";

interface ZoneMenuProps {
  detail: ZoneDetail;
  /** The photo on display, with the actions that only it has. Omitted for a zone without photos. */
  photoActions?: { photo: CheckedZonePhoto; onChangeDate: () => void; onDeleted: () => void };
}

/** The header's buttons, and the menu that one of them opens. */
export function ZoneMenu({ detail, photoActions }: ZoneMenuProps): ReactElement {
  const navigation = useNavigation();
  const { zone } = detail;
  const [isOpen, setIsOpen] = useState(false);
  const { sharePhoto, isSharing } = useSharePhoto();
  const { confirmZoneDeletion, confirmPhotoDeletion } = useZoneDeletion(detail, () =>
    photoActions?.onDeleted(),
  );

  useHeaderButton(
    <View style={styles.buttons}>
      {photoActions?.photo.isFileMissing === false && (
        <IconButton
          icon="share"
          label={SHARE_TEXT.sharePhoto}
          isDisabled={isSharing}
          onPress={() => sharePhoto(photoActions.photo, zone.name)}
        />
      )}
      <IconButton
        icon="more-horizontal"
        label={ZONE_TEXT.moreActions}
        onPress={() => setIsOpen(true)}
      />
    </View>,
  );

  const actions: (MenuAction | undefined)[] = [
    {
      label: ZONE_TEXT.edit,
      icon: "edit-2",
      onPress: () => navigation.navigate("EditZone", { zoneId: zone.id }),
    },
    photoActions && {
      label: ZONE_TEXT.changeDate,
      icon: "calendar",
      onPress: photoActions.onChangeDate,
    },
    {
      label: GUIDES.skinAreas.title,
      icon: "help-circle",
      onPress: () => navigation.navigate("Guide", { topic: "skinAreas" }),
    },
    photoActions && {
      label: ZONE_TEXT.deletePhoto,
      icon: "trash",
      isDestructive: true,
      onPress: () => confirmPhotoDeletion(photoActions.photo),
    },
    {
      label: ZONE_TEXT.deleteZone,
      icon: "trash-2",
      isDestructive: true,
      onPress: confirmZoneDeletion,
    },
  ];

  return (
    <>
      <HeaderSubtitle text={ZONE_TEXT.subtitle} buttonCount={2} />
      <ActionMenu
        isVisible={isOpen}
        title={zone.name}
        actions={compact(actions)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
