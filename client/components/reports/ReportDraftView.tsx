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
import { SHARE_TEXT } from "@/constants/text/share";
import { useServices } from "@/contexts/ServicesContext";
import { useReportExport } from "@/hooks/reports/useReportExport";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import type { ReportDraft } from "@/lib/operations/reports/buildReport";

export function ReportDraftView({ draft }: { draft: ReportDraft }): ReactElement {
  const navigation = useNavigation();
  const { HtmlPreview, shareSheet } = useServices();
  const { exportReport, printingTarget, isStored, error } = useReportExport(draft);
  const pageCountText = REPORT_PREVIEW_TEXT.formatPageCount(draft.pageCount, draft.paperSize);
  const storageText = isStored ? REPORT_PREVIEW_TEXT.stored : REPORT_PREVIEW_TEXT.notShared;
  useHeaderButton(
    isStored && (
      <Button
        label={COMMON_TEXT.done}
        variant="text"
        isCompact
        onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Reports" }))}
      />
    ),
  );

  const footer = (
    <>
      {error === null ? (
        <View accessible aria-live="polite">
          <AppText variant="caption" color="textMuted" align="center">
            {pageCountText} {printingTarget === null ? storageText : REPORT_PREVIEW_TEXT.exporting}
          </AppText>
        </View>
      ) : (
        <Notice tone="error" {...getErrorText(error)} />
      )}
      <ButtonRow>
        {shareSheet.saveToDirectory && (
          <Button
            label={COMMON_TEXT.save}
            aria-label={SHARE_TEXT.saveToDirectory}
            icon="folder"
            variant="outline"
            isBusy={printingTarget === "directory"}
            onPress={() => exportReport("directory")}
          />
        )}
        <Button
          label={REPORT_PREVIEW_TEXT.export}
          icon="share"
          isBusy={printingTarget === "shareSheet"}
          onPress={() => exportReport("shareSheet")}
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
