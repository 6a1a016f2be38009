import type { ReactElement } from "react";

import { useSpotList } from "@/hooks/spots/queries";

import { DueSpotsCard } from "./DueSpotsCard";

export function SkinCheckCard(): ReactElement | null {
  const { data: overviews } = useSpotList();
  return overviews ? <DueSpotsCard spots={overviews} /> : null;
}
