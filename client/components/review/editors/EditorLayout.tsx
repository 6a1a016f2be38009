import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import type { DraftTarget } from "@/hooks/review/queries";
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
  isDoneDisabled?: boolean;
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export function EditorLayout({
  title,
  isDoneDisabled,
  onDone,
  onCancel,
  children,
}: EditorLayoutProps): ReactElement {
  useHeaderTitle(title);
  // The header's Close button and Android's back button cancel the editor and keep Review open.
  usePreventRemove(true, onCancel);

  const footer = (
    <FooterButtons
      secondary={{ label: COMMON_TEXT.cancel, onPress: onCancel }}
      primary={{ label: COMMON_TEXT.done, isDisabled: isDoneDisabled, onPress: onDone }}
    />
  );

  return <ScreenLayout footer={footer}>{children}</ScreenLayout>;
}
