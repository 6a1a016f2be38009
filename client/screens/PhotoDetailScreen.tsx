import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { DateAnomalyNotice } from "@/components/photos/DateAnomalyNotice";
import { PhotoFields } from "@/components/photos/PhotoFields";
import { PhotoMeasurements } from "@/components/photos/PhotoMeasurements";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { ERROR_TEXT } from "@/constants/text/errors";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { usePhotoActions } from "@/hooks/photos/usePhotoActions";
import { usePhotoForm } from "@/hooks/photos/usePhotoForm";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useHeaderTitle } from "@/hooks/ui/useHeader";
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

export function PhotoDetailScreen({ route }: RootScreenProps<"PhotoDetail">): ReactElement {
  const { spotId, photoId } = route.params;
  const spotDetail = useSpotDetail(spotId);
  // A deleted photo leaves the query before this screen closes.
  const photo = useLastDefined(spotDetail.data?.photos.find(({ id }) => id === photoId));

  return (
    <QueryState query={spotDetail} skeleton={<PhotoSkeleton />}>
      {(detail) =>
        photo ? (
          <PhotoDetailForm detail={detail} photo={photo} />
        ) : (
          <EmptyState illustration="error" {...ERROR_TEXT.recordMissing} />
        )
      }
    </QueryState>
  );
}

interface PhotoDetailFormProps {
  detail: SpotDetail;
  photo: TimelinePhoto;
}

function PhotoDetailForm({ detail, photo }: PhotoDetailFormProps): ReactElement {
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
