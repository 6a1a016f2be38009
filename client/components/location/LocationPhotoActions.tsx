import { type ReactElement, useState } from "react";

import { ActionMenu, type MenuAction } from "@/components/ui/ActionMenu";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { COMMON_TEXT } from "@/constants/text/common";
import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import type { LocationPhotoFlow } from "@/hooks/location/useLocationPhotoFlow";

/** The footer below a stored or a new location photo. */
export function LocationPhotoActions({ flow }: { flow: LocationPhotoFlow }): ReactElement {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { image, photoSource, hasChanges, isSaving, isRemoving } = flow;
  const isMovingMarker = hasChanges && image === null;
  const sourceActions: MenuAction[] = [
    { icon: "camera", label: LOCATION_PHOTO_TEXT.takePhoto, onPress: flow.openCamera },
    { icon: "image", label: CAPTURE_TEXT.chooseFromPhotos, onPress: photoSource.choosePhoto },
  ];

  return (
    <>
      <ErrorNotice error={flow.error} />
      <ButtonRow>
        {isMovingMarker ? (
          <Button
            variant="outline"
            label={COMMON_TEXT.cancel}
            isDisabled={isSaving}
            onPress={() => flow.setMarker(null)}
          />
        ) : (
          <Button
            variant="outline"
            label={image === null ? LOCATION_PHOTO_TEXT.replace : LOCATION_PHOTO_TEXT.changePhoto}
            isBusy={photoSource.pendingSource !== null}
            isDisabled={isSaving || isRemoving}
            onPress={() => setIsMenuVisible(true)}
          />
        )}
        {hasChanges ? (
          <Button
            label={COMMON_TEXT.save}
            isBusy={isSaving}
            isDisabled={flow.marker === null}
            onPress={flow.saveChanges}
          />
        ) : (
          <Button
            variant="destructive"
            label={LOCATION_PHOTO_TEXT.remove}
            isBusy={isRemoving}
            onPress={flow.removePhoto}
          />
        )}
      </ButtonRow>
      <ActionMenu
        isVisible={isMenuVisible}
        title={LOCATION_PHOTO_TEXT.sourceMenuTitle}
        actions={sourceActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
