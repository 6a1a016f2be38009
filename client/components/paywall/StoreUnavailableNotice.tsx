import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { COMMON_TEXT } from "@/constants/text/common";
import { ERROR_TEXT } from "@/constants/text/errors";

export function StoreUnavailableNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice
      {...ERROR_TEXT.storeUnavailable}
      icon="cloud-off"
      actions={[{ label: COMMON_TEXT.retry, onPress: onRetry }]}
    />
  );
}
