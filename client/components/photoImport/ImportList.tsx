import { min } from "date-fns";
import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DateTimeDialog } from "@/components/ui/DateTimeDialog";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { PHOTO_IMPORT_TEXT, STOP_IMPORT_TEXT } from "@/constants/text/photoImport";
import { REVIEW_TEXT } from "@/constants/text/review";
import { SIZES, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { BatchImport, ImportItem } from "@/hooks/photoImport/useBatchImport";
import { useCaptureExit } from "@/hooks/review/useReviewNavigation";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import { MAX_IMPORT_PHOTO_COUNT } from "@/lib/rules/photoImport/photoImport";
import type { SpotDetail } from "@/types/spotViews";

import { ImportRow } from "./ImportRow";

interface ImportListProps {
  batch: BatchImport;
  detail: SpotDetail;
}

export function ImportList({ batch, detail }: ImportListProps): ReactElement {
  const text = PHOTO_IMPORT_TEXT;
  const { clock } = useServices();
  const { items, isRunning } = batch;
  const [itemToDate, setItemToDate] = useState<ImportItem | null>(null);
  const finishedCount = items.filter(({ outcome }) => outcome !== null).length;
  const savedCount = items.filter(({ outcome }) => outcome?.kind === "saved").length;
  const undatedItems = items.filter(({ outcome }) => outcome?.kind === "needsDate");
  const isWaiting = finishedCount < items.length;
  useUnsavedWorkGuard(isWaiting || undatedItems.length > 0, STOP_IMPORT_TEXT);
  // Fifty photos take longer than a phone stays awake, and a sleeping phone suspends the app.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const leaveImport = useCaptureExit(detail.spot.id);

  function renderFooter(): ReactElement {
    if (isWaiting && !isRunning) {
      return <ErrorNotice error={batch.error} onRetry={batch.resumeImport} />;
    }
    if (isWaiting) {
      const label = text.formatProgress(finishedCount + 1, items.length);
      return (
        <View style={styles.progress}>
          <AppText variant="smallStrong" align="center">
            {label}
          </AppText>
          <ProgressBar label={label} fraction={finishedCount / items.length} />
        </View>
      );
    }
    if (undatedItems.length === 0) return <Button label={COMMON_TEXT.done} onPress={leaveImport} />;
    return (
      <Button
        variant="outline"
        label={text.formatMissingDates(undatedItems.length)}
        onPress={() => setItemToDate(undatedItems[0])}
      />
    );
  }

  return (
    <ScreenLayout footer={renderFooter()}>
      <AppText variant="small" color="textMuted">
        {text.formatSummary(savedCount)}
      </AppText>
      {batch.omittedCount > 0 && (
        <Notice
          tone="warning"
          message={text.formatOmitted(batch.omittedCount, MAX_IMPORT_PHOTO_COUNT)}
        />
      )}
      <Card style={styles.card}>
        {items.map((item, index) => (
          <ImportRow
            key={item.pickedPhoto.uri}
            item={item}
            name={item.pickedPhoto.fileName ?? text.formatUnnamedFile(index + 1)}
            photos={detail.photos}
            isDisabled={isRunning}
            hasDivider={index > 0}
            onSetDate={() => setItemToDate(item)}
          />
        ))}
      </Card>
      <DateTimeDialog
        isVisible={itemToDate !== null}
        title={REVIEW_TEXT.dateQuestion}
        mode="date"
        value={clock.getNow()}
        maximumDate={clock.getNow()}
        onChange={(date) =>
          itemToDate && batch.setItemDate(itemToDate, min([date, clock.getNow()]))
        }
        onClose={() => setItemToDate(null)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  progress: { minHeight: SIZES.button, justifyContent: "center", gap: SPACING.sm },
});
