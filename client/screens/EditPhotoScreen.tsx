import type { ReactElement } from "react";

import { PhotoEditor } from "@/components/review/editors/PhotoEditor";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { useStoredPhotoEditing } from "@/hooks/photos/useStoredPhotoEditing";
import { useDraftTarget, useEditablePhoto } from "@/hooks/review/queries";
import { useSpotDetail } from "@/hooks/spots/queries";
import type { EditablePhoto } from "@/lib/operations/photos/editPhoto";
import type { RootScreenProps } from "@/types/navigation";
import type { EditorKind } from "@/types/photoEdits";
import type { TimelinePhoto } from "@/types/spotViews";

export function EditPhotoScreen({ route }: RootScreenProps<"EditPhoto">): ReactElement {
  const { spotId, photoId, editor = "crop" } = route.params;
  const query = useEditablePhoto(photoId);
  const baseline = useSpotDetail(spotId).data?.baseline ?? null;

  return (
    <QueryState query={query} skeleton={<PhotoSkeleton />}>
      {(editable) => (
        <StoredPhotoEditor
          kind={editor}
          editable={editable}
          baseline={baseline?.id === photoId ? null : baseline}
        />
      )}
    </QueryState>
  );
}

interface StoredPhotoEditorProps {
  kind: EditorKind;
  editable: EditablePhoto;
  /** Null when the photo is the baseline itself. */
  baseline: TimelinePhoto | null;
}

function StoredPhotoEditor({ kind, editable, baseline }: StoredPhotoEditorProps): ReactElement {
  const target = useDraftTarget(editable);
  const editing = useStoredPhotoEditing(editable);

  // An editor blocks navigation while it is mounted.
  if (editing.isClosing) return <ScreenLayout>{null}</ScreenLayout>;
  return (
    <>
      <PhotoEditor
        kind={kind}
        target={target}
        edits={editable.edits}
        initialCrop={editable.edits.crop}
        baseline={baseline}
        onApply={editing.saveChanges}
        onCancel={editing.closeEditor}
      />
      <ProgressDialog
        isVisible={editing.isSaving}
        title={PHOTO_DETAIL_TEXT.measuringAgain}
        progress={editing.progress}
      />
    </>
  );
}
