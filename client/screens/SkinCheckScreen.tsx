import type { ReactElement } from "react";

import { QueryState } from "@/components/QueryState";
import { PhotoSkeleton } from "@/components/Skeleton";
import { SkinCheckContent } from "@/components/skinCheck/SkinCheckContent";
import { useSpotList } from "@/hooks/queries/spots";

export function SkinCheckScreen(): ReactElement {
  const spotList = useSpotList();

  return (
    <QueryState query={spotList} skeleton={<PhotoSkeleton />}>
      {(overviews) => <SkinCheckContent overviews={overviews} />}
    </QueryState>
  );
}
