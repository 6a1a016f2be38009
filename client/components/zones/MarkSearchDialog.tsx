import type { ReactElement } from "react";

import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { MARK_SEARCH_TEXT } from "@/constants/text/marks";
import type { MarkSearch } from "@/hooks/zones/useMarkSearch";

export function MarkSearchDialog({ search }: { search: MarkSearch }): ReactElement {
  return (
    <ProgressDialog
      // A search with no pending photo reports no progress, and ends at once.
      isVisible={search.isSearching && search.progress !== null}
      title={MARK_SEARCH_TEXT.progressTitle}
      message={MARK_SEARCH_TEXT.progressMessage}
      progress={search.progress}
      onCancel={search.cancelSearch}
    />
  );
}
