import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { getErrorText } from "@/constants/text/errors";
import { REPORT_PREVIEW_TEXT } from "@/constants/text/reports";
import { useServices } from "@/contexts/ServicesContext";
import { useReportExport } from "@/hooks/reports/useReportExport";
import type { ReportDraft } from "@/lib/operations/reports/buildReport";

export function ReportDraftView({ draft }: { draft: ReportDraft }): ReactElement {
  const navigation = useNavigation();
  const { HtmlPreview } = useServices();
  const { exportReport, isPrinting, isStored, error } = useReportExport(draft);
  const pageCountText = REPORT_PREVIEW_TEXT.formatPageCount(draft.pageCount, draft.paperSize);

  const footer = (
    <>
      {error === null ? (
        <View accessible aria-live="polite">
          <AppText variant="caption" color="textMuted" align="center">
            {pageCountText} {isStored ? REPORT_PREVIEW_TEXT.stored : REPORT_PREVIEW_TEXT.notShared}
          </AppText>
        </View>
      ) : (
        <Notice tone="error" {...getErrorText(error)} />
      )}
      <ButtonRow>
        {isStored && (
          <Button
            label={COMMON_TEXT.done}
            variant="outline"
            onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Reports" }))}
          />
        )}
        <Button
          label={isPrinting ? REPORT_PREVIEW_TEXT.exporting : REPORT_PREVIEW_TEXT.export}
          icon="share"
          isBusy={isPrinting}
          onPress={exportReport}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenLayout isScrollable={false} footer={footer}>
      <HtmlPreview
        html={draft.html}
        accessibilityLabel={REPORT_PREVIEW_TEXT.previewLabel}
        style={styles.preview}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
