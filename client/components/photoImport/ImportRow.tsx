import { useNavigation } from "@react-navigation/native";
import { fromByteArray as encodeBase64 } from "base64-js";
import { compact } from "es-toolkit";
import { Image } from "expo-image";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { getAttentionLabel, getReasonText } from "@/constants/text/attention";
import { ERROR_TEXT, getErrorText } from "@/constants/text/errors";
import { formatDate } from "@/constants/text/formats";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { PHOTO_IMPORT_TEXT } from "@/constants/text/photoImport";
import { OPACITY, RADII, SIZES, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import type { ImportItem } from "@/hooks/photoImport/useBatchImport";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import { useTheme } from "@/hooks/ui/useTheme";
import { isAreaUnverified } from "@/lib/rules/attention/metricValues";
import { getUnusableCauses } from "@/lib/rules/attention/usability";
import { hasErrorCode } from "@/types/errors";
import type { TimelinePhoto } from "@/types/spotViews";

const NEUTRAL_BADGE = { color: "textMuted", fill: "surfaceRaised" } as const;

interface ImportRowProps {
  item: ImportItem;
  /** Of the file. */
  name: string;
  /** The spot's stored photos. */
  photos: TimelinePhoto[];
  isDisabled: boolean;
  hasDivider: boolean;
  onSetDate: () => void;
}

export function ImportRow(props: ImportRowProps): ReactElement {
  const { colors } = useTheme();
  const { outcome } = props.item;
  const photo = props.photos.find(({ id }) => outcome?.kind === "saved" && id === outcome.photoId);

  return (
    <View style={[props.hasDivider && styles.divider, { borderColor: colors.divider }]}>
      {photo ? <SavedRow {...props} photo={photo} /> : <UnsavedRow {...props} />}
    </View>
  );
}

function SavedRow({ item, photo }: ImportRowProps & { photo: TimelinePhoto }): ReactElement {
  const navigation = useNavigation();
  const title = formatDate(photo.takenOn);
  const lines = compact([
    describePhoto(photo),
    item.isDateFromFileName && PHOTO_IMPORT_TEXT.dateFromFileName,
  ]);
  const badge = getPhotoBadge(photo);

  return (
    <SpringPressable
      aria-label={[title, badge.label, ...lines].join(", ")}
      onPress={() =>
        navigation.navigate("PhotoDetail", { spotId: photo.spotId, photoId: photo.id })
      }
      style={styles.row}
    >
      <StoredPhoto photo={photo} size="thumbnail" style={styles.thumbnail} />
      <RowText title={title} lines={lines}>
        <Badge {...badge} />
      </RowText>
    </SpringPressable>
  );
}

function UnsavedRow({ item, name, isDisabled, onSetDate }: ImportRowProps): ReactElement {
  const text = PHOTO_IMPORT_TEXT;
  const { colors } = useTheme();
  const { outcome } = item;

  return (
    <View style={styles.row}>
      <View style={[styles.thumbnail, { backgroundColor: colors.surfaceRaised }]}>
        {outcome !== null && "previewJpeg" in outcome ? (
          <Image
            source={{ uri: `data:image/jpeg;base64,${encodeBase64(outcome.previewJpeg)}` }}
            cachePolicy="none"
            accessibilityLabel=""
            accessibilityIgnoresInvertColors
            style={[StyleSheet.absoluteFill, outcome.kind === "duplicate" && styles.dimmed]}
          />
        ) : (
          <Icon name={outcome === null ? "clock" : "image"} color="textMuted" />
        )}
      </View>
      {outcome?.kind === "needsDate" ? (
        <RowText title={text.noDate} lines={[text.noDateHint]}>
          <Button
            isCompact
            icon="calendar"
            label={text.setDate}
            aria-label={text.formatSetDateLabel(name)}
            isDisabled={isDisabled}
            onPress={onSetDate}
          />
        </RowText>
      ) : (
        <RowText title={name} lines={[describeOutcome(outcome)]}>
          {outcome !== null && <Badge label={text.skipped} {...NEUTRAL_BADGE} />}
        </RowText>
      )}
    </View>
  );
}

interface RowTextProps {
  title: string;
  lines: string[];
  /** Beside the text, or below it on a narrow screen. */
  children: ReactNode;
}

function RowText({ title, lines, children }: RowTextProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <View style={[styles.content, !isNarrow && styles.wideContent]}>
      <View style={[styles.text, !isNarrow && styles.wideText]}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} variant="caption" color="textMuted">
            {line}
          </AppText>
        ))}
      </View>
      <View style={!isNarrow && styles.wideAccessory}>{children}</View>
    </View>
  );
}

function getPhotoBadge({ attention }: TimelinePhoto): ComponentProps<typeof Badge> {
  if (attention === null) return { label: PHOTO_IMPORT_TEXT.notCounted, ...NEUTRAL_BADGE };
  const isBaseline = attention.status === "baselineOnly";
  const label = isBaseline ? PHOTO_IMPORT_TEXT.baseline : getAttentionLabel(attention);
  return { label, ...URGENCY_APPEARANCES[attention.status] };
}

function describePhoto(photo: TimelinePhoto): string {
  const { attention, values } = photo;
  if (attention === null) {
    const [cause] = getUnusableCauses({ ...photo, comparison: null });
    return cause ? getReasonText({ kind: cause }) : PHOTO_IMPORT_TEXT.beforeBaseline;
  }
  if (attention.status === "baselineOnly") return PHOTO_IMPORT_TEXT.baselineHint;
  if (values.area !== null && isAreaUnverified(photo)) return PHOTO_DETAIL_TEXT.unalignedTitle;
  const [reason] = attention.reasons;
  const isAboutArea = reason.kind === "areaChange" || reason.kind === "noChange";
  return isAboutArea && values.area !== null
    ? PHOTO_IMPORT_TEXT.formatAreaChange(values.area)
    : getReasonText(reason);
}

function describeOutcome(outcome: ImportItem["outcome"]): string {
  if (outcome === null) return PHOTO_IMPORT_TEXT.waiting;
  if (outcome.kind === "saved") return PHOTO_IMPORT_TEXT.removed;
  if (outcome.kind !== "skipped") return ERROR_TEXT.photoDuplicate.title;
  return hasErrorCode(outcome.error, "cancelled")
    ? PHOTO_IMPORT_TEXT.declined
    : getErrorText(outcome.error).title;
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  thumbnail: {
    width: SIZES.thumbnail - SPACING.md,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    overflow: "hidden",
  },
  dimmed: { opacity: OPACITY.disabled },
  content: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
  wideContent: { flexDirection: "row", alignItems: "center" },
  text: { maxWidth: "100%", gap: SPACING.xxs },
  wideText: { flex: 1 },
  wideAccessory: { maxWidth: "55%" },
});
