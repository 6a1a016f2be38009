import type { ComponentType } from "react";

import type { RootScreenProps, RootStackParamList } from "@/types/navigation";

export interface RouteOptions {
  /** Omitted for a screen that sets its own, or shows a heading in its content. */
  title?: string;
  /** Omitted for a pushed screen. */
  presentation?: "modal" | "fullScreenModal";
  hasHeader?: boolean;

  /** iOS 26 starts the back swipe anywhere on the screen, which conflicts with a horizontal drag. */
  hasHorizontalGesture?: boolean;
}

/** One feature's screens. The compiler requires an entry for each route of `ParamList`. */
export type RouteTable<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]: RouteOptions & {
    component: ComponentType<RootScreenProps<Name>>;
  };
};
