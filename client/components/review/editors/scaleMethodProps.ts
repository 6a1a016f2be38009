import type { ReactNode } from "react";

import type { Viewport } from "@/hooks/review/useViewport";
import type { ScaleMark } from "@/types/photoEdits";
import type { LoadedImage } from "@/types/services";

/** What `ScaleEditor` passes to the editor of one kind of mark. */
export interface ScaleMethodProps<Mark extends ScaleMark> {
  shot: LoadedImage;
  viewport: Viewport;
  initialMark: Mark | null;
  methodControl: ReactNode;
  onDone: (mark: Mark) => void;
  onCancel: () => void;
}
