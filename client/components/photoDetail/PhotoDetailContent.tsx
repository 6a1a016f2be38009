import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { ProgressDialog } from "@/components/ProgressDialog";
import { ScreenLayout } from "@/components/ScreenLayout";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { useHeaderTitle } from "@/hooks/useHeaderTitle";
import { usePhotoActions } from "@/hooks/usePhotoActions";
import { usePhotoForm } from "@/hooks/usePhotoForm";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { PhotoFields } from "./PhotoFields";
import { PhotoMeasurements } from "./PhotoMeasurements";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoDetailContentProps {
  detail: SpotDetail;
  photo: TimelinePhoto;
}

export function PhotoDetailContent({ detail, photo }: PhotoDetailContentProps): ReactElement {
  const navigation = useNavigation();
  const form = usePhotoForm(photo);
  const actions = usePhotoActions(photo, detail.photos, () => {
    form.allowLeaving();
    navigation.goBack();
  });
  useHeaderTitle(detail.spot.label);

  const saveFooter = form.isDirty && (
    <>
      <ErrorNotice error={form.saveError} />
      <Button
        label={PHOTO_DETAIL_TEXT.saveChanges}
        isBusy={form.isSaving}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout footer={saveFooter}>
      <PhotoViewer photo={photo} spotLabel={detail.spot.label} />
      {photo.isFileMissing && (
        <Notice
          tone="warning"
          title={PHOTO_DETAIL_TEXT.missingTitle}
          message={PHOTO_DETAIL_TEXT.missingMessage}
          actions={[{ label: PHOTO_DETAIL_TEXT.deleteRecord, onPress: actions.confirmDeletion }]}
        />
      )}
      <PhotoMeasurements photo={photo} />
      <PhotoFields control={form.control} />
      {!photo.isFileMissing && !photo.isBaseline && (
        <Button
          label={PHOTO_DETAIL_TEXT.setBaseline}
          icon="flag"
          variant="outline"
          onPress={actions.confirmBaseline}
        />
      )}
      {!photo.isFileMissing && (
        <Button
          label={PHOTO_DETAIL_TEXT.deletePhoto}
          icon="trash-2"
          variant="destructiveText"
          onPress={actions.confirmDeletion}
        />
      )}
      <ProgressDialog
        isVisible={actions.isSettingBaseline}
        title={PHOTO_DETAIL_TEXT.comparing}
        progress={actions.progress}
      />
      <ProgressDialog
        isVisible={actions.isDeleting}
        title={PHOTO_DETAIL_TEXT.deleting}
        progress={actions.progress}
      />
    </ScreenLayout>
  );
}
