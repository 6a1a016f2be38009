import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { ScreenLayout } from "./ScreenLayout";
import { ListSkeleton } from "./Skeleton";

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** Must be false on a screen without a navigation header. */
  hasHeader?: boolean;
  children: (data: Data) => ReactNode;
}

/**
 * Fills the screen with a skeleton or an error until `query` has data. A failed refetch keeps the
 * previous data, so that it cannot unmount a form with unsaved input.
 */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  hasHeader,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  return (
    <ScreenLayout hasHeader={hasHeader}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        skeleton
      )}
    </ScreenLayout>
  );
}
