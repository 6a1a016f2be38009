import { useNavigation } from "@react-navigation/native";

import { formatDate } from "@/constants/text/formats";
import { ZONE_TEXT } from "@/constants/text/zones";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";
import type { ZoneDetail, ZonePhoto } from "@/types/zone";

import { useDeleteZone, useDeleteZonePhoto } from "./queries";

export interface ZoneDeletion {
  confirmZoneDeletion: () => void;
  confirmPhotoDeletion: (photo: ZonePhoto) => void;
}

export function useZoneDeletion(
  { zone, photoCount, unansweredMarks }: ZoneDetail,
  onPhotoDeleted: () => void,
): ZoneDeletion {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const zoneDeletion = useDeleteZone();
  const photoDeletion = useDeleteZonePhoto();

  function confirmDeletion(title: string, message: string): Promise<boolean> {
    return requestConfirmation({
      title,
      message,
      confirmLabel: ZONE_TEXT.deleteConfirm,
      isDestructive: true,
    });
  }

  const confirmZoneDeletion = useExclusiveAction(async () => {
    const message = ZONE_TEXT.formatDeleteZoneMessage(photoCount, unansweredMarks.length);
    if (!(await confirmDeletion(ZONE_TEXT.formatDeleteZoneTitle(zone.name), message))) return;
    await zoneDeletion.mutateAsync(zone.id).then(() => {
      showToast(ZONE_TEXT.zoneDeleted);
      if (navigation.isFocused()) navigation.goBack();
    }, showError);
  });

  const confirmPhotoDeletion = useExclusiveAction(async ({ id, takenOn }: ZonePhoto) => {
    const markCount = unansweredMarks.filter(({ zonePhotoId }) => zonePhotoId === id).length;
    const message = ZONE_TEXT.formatDeletePhotoMessage(formatDate(takenOn), markCount);
    if (!(await confirmDeletion(ZONE_TEXT.deletePhotoTitle, message))) return;
    await photoDeletion.mutateAsync(id).then(() => {
      showToast(ZONE_TEXT.photoDeleted);
      onPhotoDeleted();
    }, showError);
  });

  return { confirmZoneDeletion, confirmPhotoDeletion };
}
