import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT, UNSAVED_WORK_TEXT } from "@/constants/text/common";
import type { DraftTarget } from "@/hooks/review/queries";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHeaderTitle } from "@/hooks/ui/useHeader";
import type { PhotoEdits } from "@/types/photoEdits";

import { FooterButtons } from "../FooterButtons";

export interface EditorProps {
  target: DraftTarget;
  edits: PhotoEdits;
  onApply: (changes: Partial<PhotoEdits>) => void;
  onCancel: () => void;
}

interface EditorLayoutProps {
  title: string;
  /** Cancelling then asks first. */
  hasUnsavedWork?: boolean;
  /** Pinned above the buttons, so that their errors show wherever the photo is scrolled. */
  fields?: ReactNode;
  isDoneDisabled?: boolean;
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export function EditorLayout({
  title,
  hasUnsavedWork = false,
  fields,
  isDoneDisabled,
  onDone,
  onCancel,
  children,
}: EditorLayoutProps): ReactElement {
  const requestConfirmation = useConfirmation();
  useHeaderTitle(title);

  const cancelEditing = useExclusiveAction(async () => {
    const request = { isDestructive: true, ...UNSAVED_WORK_TEXT };
    if (!hasUnsavedWork || (await requestConfirmation(request))) onCancel();
  });
  // The header's Close button and Android's back button cancel the editor and keep Review open.
  usePreventRemove(true, () => cancelEditing());

  const footer = (
    <>
      {fields}
      <FooterButtons
        secondary={{ label: COMMON_TEXT.cancel, onPress: cancelEditing }}
        primary={{ label: COMMON_TEXT.done, isDisabled: isDoneDisabled, onPress: onDone }}
      />
    </>
  );

  return <ScreenLayout footer={footer}>{children}</ScreenLayout>;
}
