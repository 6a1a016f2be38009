import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import type { LocationPhotoFlow } from "@/hooks/location/useLocationPhotoFlow";

interface LocationPhotoPromptProps {
  flow: LocationPhotoFlow;
  /** The spot has a location photo whose file cannot be loaded. */
  isFileMissing: boolean;
}

export function LocationPhotoPrompt({
  flow,
  isFileMissing,
}: LocationPhotoPromptProps): ReactElement {
  const text = LOCATION_PHOTO_TEXT;

  const footer = (
    <>
      <ErrorNotice error={flow.error} />
      <Button icon="camera" label={text.takePhoto} onPress={flow.openCamera} />
      <Button
        variant="outline"
        icon="image"
        label={CAPTURE_TEXT.chooseFromPhotos}
        isBusy={flow.photoSource.pendingSource !== null}
        onPress={flow.photoSource.choosePhoto}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      {isFileMissing ? (
        <EmptyState illustration="error" title={text.missingTitle} message={text.missingMessage}>
          <Button
            variant="destructiveText"
            icon="trash-2"
            label={text.remove}
            isBusy={flow.isRemoving}
            onPress={flow.removePhoto}
          />
        </EmptyState>
      ) : (
        <EmptyState illustration="camera" title={text.emptyTitle} message={text.emptyMessage} />
      )}
    </ScreenLayout>
  );
}
