import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { DateAnomalyNotice } from "@/components/photos/DateAnomalyNotice";
import { EditorButtons } from "@/components/photos/EditorButtons";
import { PhotoFields } from "@/components/photos/PhotoFields";
import { PhotoFixNotice } from "@/components/photos/PhotoFixNotice";
import { PhotoMeasurements } from "@/components/photos/PhotoMeasurements";
import { PhotoStage } from "@/components/photos/PhotoStage";
import { QualityNotice } from "@/components/photos/QualityNotice";
import { ScaleConflictNotice } from "@/components/photos/ScaleConflictNotice";
import { SpotPickerSheet } from "@/components/photos/SpotPickerSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { ERROR_TEXT } from "@/constants/text/errors";
import { MOVE_PHOTO_TEXT, PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { SHARE_TEXT } from "@/constants/text/share";
import { SPACING } from "@/constants/theme";
import { usePhotoActions } from "@/hooks/photos/usePhotoActions";
import { usePhotoForm } from "@/hooks/photos/usePhotoForm";
import { useSharePhoto } from "@/hooks/share/useSharePhoto";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useHeaderButton, useHeaderTitle } from "@/hooks/ui/useHeader";
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import type { RootScreenProps } from "@/types/navigation";
import type { EditorKind } from "@/types/photoEdits";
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
  const navigation = useNavigation<RootScreenProps<"PhotoDetail">["navigation"]>();
  const form = usePhotoForm(photo);
  const actions = usePhotoActions(photo, () => {
    form.allowLeaving();
    navigation.goBack();
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSpotPickerOpen, setIsSpotPickerOpen] = useState(false);
  const photos = detail.photos.includes(photo) ? detail.photos : [photo];
  const progress = actions.progress ?? form.progress;
  const { sharePhoto, isSharing } = useSharePhoto();
  useHeaderTitle(detail.spot.label);
  useHeaderButton(
    !photo.isFileMissing && (
      <IconButton
        icon="share"
        label={SHARE_TEXT.sharePhoto}
        isDisabled={isSharing}
        onPress={() => sharePhoto(photo, detail.spot.label)}
      />
    ),
  );

  async function selectPhoto({ id }: TimelinePhoto): Promise<void> {
    if (id !== photo.id && (await form.confirmDiscard())) navigation.setParams({ photoId: id });
  }

  function openEditor(editor: EditorKind): void {
    navigation.navigate("EditPhoto", { spotId: photo.spotId, photoId: photo.id, editor });
  }

  async function openSpotPicker(): Promise<void> {
    setIsSpotPickerOpen(await form.confirmDiscard());
  }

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
      <HeaderSubtitle
        text={PHOTO_DETAIL_TEXT.formatPosition(photos.indexOf(photo) + 1, photos.length)}
      />
      <PhotoStage
        photos={photos}
        index={photos.indexOf(photo)}
        spotLabel={detail.spot.label}
        onSelect={(selectedPhoto) => void selectPhoto(selectedPhoto)}
      />
      {(!photo.isFileMissing || photo.shotPath !== null) && (
        <EditorButtons hasScale={photo.sizeReference !== null} onOpen={openEditor} />
      )}
      {photo.isFileMissing && (
        <Notice
          tone="warning"
          title={PHOTO_DETAIL_TEXT.missingTitle}
          message={PHOTO_DETAIL_TEXT.missingMessage}
          actions={[{ label: PHOTO_DETAIL_TEXT.deleteRecord, onPress: actions.confirmDeletion }]}
        />
      )}
      <DateAnomalyNotice photo={photo} onCheckDate={() => setIsPickerOpen(true)} />
      {photo.attention === null && <QualityNotice photo={photo} isLevelShown={false} />}
      <PhotoFixNotice
        photo={photo}
        baseline={detail.baseline}
        onOpenEditor={openEditor}
        onChangeSpot={() => void openSpotPicker()}
      />
      <ScaleConflictNotice detail={detail} />
      <PhotoMeasurements photo={photo} overview={detail} />
      <PhotoFields
        control={form.control}
        isPickerOpen={isPickerOpen}
        setIsPickerOpen={setIsPickerOpen}
      />
      {!photo.isFileMissing && (
        <Card style={styles.actions}>
          {!photo.isBaseline && (
            <ListRow
              icon="flag"
              title={PHOTO_DETAIL_TEXT.setBaseline}
              hasChevron={false}
              onPress={actions.confirmBaseline}
            />
          )}
          <ListRow
            icon="corner-up-right"
            title={MOVE_PHOTO_TEXT.action}
            onPress={() => void openSpotPicker()}
          />
          <ListRow
            isDestructive
            icon="trash-2"
            title={PHOTO_DETAIL_TEXT.deletePhoto}
            hasChevron={false}
            onPress={actions.confirmDeletion}
          />
        </Card>
      )}
      <SpotPickerSheet
        isVisible={isSpotPickerOpen}
        currentSpotId={detail.spot.id}
        onChoose={actions.confirmMove}
        onClose={() => setIsSpotPickerOpen(false)}
      />
      <ProgressDialog
        isVisible={progress !== null}
        title={PHOTO_DETAIL_TEXT.comparing}
        progress={progress}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ actions: { gap: 0, paddingVertical: SPACING.sm } });
