import type { ReactElement } from "react";

import type { EditorKind } from "@/types/photoEdits";

import { ContourEditor } from "./ContourEditor";
import { CropEditor, type CropEditorProps } from "./CropEditor";
import { ScaleEditor } from "./ScaleEditor";

interface PhotoEditorProps extends CropEditorProps {
  kind: EditorKind;
}

/** One of the three editors, for an unsaved photo or a stored one. */
export function PhotoEditor({ kind, ...props }: PhotoEditorProps): ReactElement {
  switch (kind) {
    case "crop":
      return <CropEditor {...props} />;
    case "contour":
      return <ContourEditor {...props} />;
    case "scale":
      return <ScaleEditor {...props} />;
  }
}
