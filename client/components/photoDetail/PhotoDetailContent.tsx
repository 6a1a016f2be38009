import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { DateAnomalyNotice } from "@/components/attention/DateAnomalyNotice";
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
  const actions = usePhotoActions(photo, () => {
    form.allowLeaving();
    navigation.goBack();
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const progress = actions.progress ?? form.progress;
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
      <DateAnomalyNotice photo={photo} onCheckDate={() => setIsPickerOpen(true)} />
      <PhotoMeasurements photo={photo} overview={detail} />
      <PhotoFields
        control={form.control}
        isPickerOpen={isPickerOpen}
        setIsPickerOpen={setIsPickerOpen}
      />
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
        isVisible={progress !== null}
        title={PHOTO_DETAIL_TEXT.comparing}
        progress={progress}
      />
    </ScreenLayout>
  );
}
