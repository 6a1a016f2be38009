import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { getErrorText } from "@/constants/text/errors";

/** Renders nothing for a null `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error === null ? null : <Notice tone="error" {...getErrorText(error)} />;
}
