import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { getErrorText } from "@/constants/text/errors";
import { REPORT_PREVIEW_TEXT } from "@/constants/text/reports";
import { hasErrorCode } from "@/types/errors";

interface ReportBuildErrorProps {
  error: Error;
  onRetry: () => void;
}

export function ReportBuildError({ error, onRetry }: ReportBuildErrorProps): ReactElement {
  const navigation = useNavigation();
  const canRetry = !hasErrorCode(error, "reportTooLarge") && !hasErrorCode(error, "recordMissing");

  return (
    <ScreenLayout>
      <EmptyState illustration="error" {...getErrorText(error)}>
        {canRetry && <Button label={COMMON_TEXT.retry} icon="refresh-cw" onPress={onRetry} />}
        <Button
          label={REPORT_PREVIEW_TEXT.changeSelection}
          variant={canRetry ? "text" : "filled"}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </ScreenLayout>
  );
}
