import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { MISSING_VALUE } from "@/constants/text/formats";
import { STORAGE_USAGE_TEXT } from "@/constants/text/photoDetail";
import { useStorageUsage } from "@/hooks/photos/queries";

export function StorageUsageRow(): ReactElement {
  const { data: byteCount, isPending } = useStorageUsage();

  return (
    <ListRow
      icon="hard-drive"
      title={STORAGE_USAGE_TEXT.title}
      subtitle={STORAGE_USAGE_TEXT.subtitle}
      value={
        byteCount === undefined ? MISSING_VALUE : STORAGE_USAGE_TEXT.formatByteCount(byteCount)
      }
      isBusy={isPending}
    />
  );
}
