import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { CaptureLayout } from "@/components/capture/CaptureLayout";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DateField } from "@/components/ui/DateField";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { ZoomView } from "@/components/zoom/ZoomView";
import { COMMON_TEXT } from "@/constants/text/common";
import { PHOTO_DATE_TEXT } from "@/constants/text/photoDates";
import { REVIEW_TEXT } from "@/constants/text/review";
import { ZONE_CAPTURE_TEXT, ZONE_TEXT } from "@/constants/text/zones";
import { SPACING } from "@/constants/theme";
import type { ZoneCapture, ZonePhotoDraft } from "@/hooks/zones/useZoneCapture";
import { useZoom } from "@/hooks/zoom/useZoom";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import { hasErrorCode } from "@/types/errors";
import type { ZoneDetail, ZonePhoto } from "@/types/zone";

const PHOTO_HEIGHT_FRACTION = 0.48;

interface ZonePhotoPreviewProps {
  detail: ZoneDetail;
  draft: ZonePhotoDraft;
  capture: ZoneCapture;
}

/** The unsaved photo with its date. */
export function ZonePhotoPreview({ detail, draft, capture }: ZonePhotoPreviewProps): ReactElement {
  const { image, takenAt } = draft;
  const { saveError, isSaving } = capture;
  const zoom = useZoom();
  const aspectRatio = image.width / image.height;
  const maxWidth = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION * aspectRatio;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <CaptureLayout title={detail.zone.name} isScrollable={false}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ZoomView
          zoom={zoom}
          label={ZONE_CAPTURE_TEXT.previewLabel}
          style={[styles.photo, { aspectRatio, maxWidth }]}
        >
          <Image
            source={image.source}
            cachePolicy="memory"
            allowDownscaling={false}
            accessibilityLabel=""
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </ZoomView>
        <AppText variant="small" color="cameraTextMuted" align="center">
          {ZONE_CAPTURE_TEXT.previewTip}
        </AppText>
        <DateField
          label={ZONE_TEXT.dateTitle}
          placeholder={ZONE_CAPTURE_TEXT.chooseDate}
          hint={getDateHint(draft)}
          value={takenAt}
          isPickerOpen={isPickerOpen}
          setIsPickerOpen={setIsPickerOpen}
          onChange={capture.setDate}
        />
      </ScrollView>
      {!isSaving && saveError === null && (
        <DateOrderNotice draft={draft} latestPhoto={detail.latestPhoto} />
      )}
      {hasErrorCode(saveError, "photoDuplicate") ? (
        <Notice
          tone="error"
          title={ZONE_CAPTURE_TEXT.duplicateTitle}
          message={ZONE_CAPTURE_TEXT.duplicateMessage}
        />
      ) : (
        <ErrorNotice error={saveError} />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          label={ZONE_CAPTURE_TEXT.retake}
          isDisabled={isSaving}
          onPress={capture.discardDraft}
        />
        <Button
          label={COMMON_TEXT.save}
          isBusy={isSaving}
          onPress={() => (takenAt === null ? setIsPickerOpen(true) : capture.saveDraft(takenAt))}
        />
      </ButtonRow>
    </CaptureLayout>
  );
}

function getDateHint({ takenAt, isDateFromFileName }: ZonePhotoDraft): string | undefined {
  if (takenAt === null) return ZONE_CAPTURE_TEXT.dateRequired;
  return isDateFromFileName ? REVIEW_TEXT.dateFromFileNameHint : undefined;
}

function DateOrderNotice({
  draft,
  latestPhoto,
}: {
  draft: ZonePhotoDraft;
  latestPhoto: ZonePhoto | null;
}): ReactElement | null {
  if (draft.takenAt === null || latestPhoto === null) return null;
  const day = getCalendarDay(draft.takenAt);
  if (day >= latestPhoto.takenOn) return null;
  if (!draft.isDateFromClock)
    return (
      <Notice icon="calendar" message={ZONE_CAPTURE_TEXT.formatOlderPhoto(latestPhoto.takenOn)} />
    );
  return (
    <Notice
      tone="warning"
      icon="calendar"
      title={PHOTO_DATE_TEXT.clockQuestion}
      message={ZONE_CAPTURE_TEXT.formatClockConflict(day, latestPhoto.takenOn)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
  photo: { width: "100%", alignSelf: "center" },
});
