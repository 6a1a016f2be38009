import type { ReactElement } from "react";

import { COMMON_TEXT } from "@/constants/text/common";
import { getErrorText } from "@/constants/text/errors";

import { Notice } from "./Notice";

interface ErrorNoticeProps {
  /** Null renders nothing. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  if (error === null) return null;
  const actions = onRetry && [{ label: COMMON_TEXT.retry, onPress: onRetry }];

  return <Notice tone="error" {...getErrorText(error)} actions={actions} />;
}
