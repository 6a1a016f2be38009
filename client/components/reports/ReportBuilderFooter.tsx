import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { formatReportSize, REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { isReportTooLarge } from "@/lib/rules/reports/reportPhotos";

interface ReportBuilderFooterProps {
  spotCount: number;
  photoCount: number;
  onPreview: () => void;
}

export function ReportBuilderFooter({
  spotCount,
  photoCount,
  onPreview,
}: ReportBuilderFooterProps): ReactElement {
  const isTooLarge = isReportTooLarge(photoCount);

  return (
    <>
      {isTooLarge ? (
        <Notice tone="error" message={REPORT_BUILDER_TEXT.formatTooManyPhotos(photoCount)} />
      ) : (
        <View accessible aria-live="polite">
          <AppText variant="caption" color="textMuted" align="center">
            {spotCount === 0
              ? REPORT_BUILDER_TEXT.nothingSelected
              : formatReportSize(spotCount, photoCount)}
          </AppText>
        </View>
      )}
      <Button
        label={REPORT_BUILDER_TEXT.preview}
        isDisabled={spotCount === 0 || isTooLarge}
        onPress={onPreview}
      />
    </>
  );
}
