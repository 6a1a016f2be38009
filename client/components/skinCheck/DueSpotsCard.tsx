import type { ReactElement } from "react";

import type { SpotOverview } from "@/types/spotViews";

import { SkinCheckCard } from "./SkinCheckCard";

export function DueSpotsCard(_props: { spots: SpotOverview[] }): ReactElement {
  return <SkinCheckCard />;
}
