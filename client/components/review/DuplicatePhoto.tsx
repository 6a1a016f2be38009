import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { ERROR_TEXT } from "@/constants/text/errors";
import { REVIEW_TEXT } from "@/constants/text/review";

export function DuplicatePhoto({ onChooseAnother }: { onChooseAnother: () => void }): ReactElement {
  return (
    <ScreenLayout footer={<Button label={REVIEW_TEXT.chooseAnother} onPress={onChooseAnother} />}>
      <EmptyState illustration="camera" {...ERROR_TEXT.photoDuplicate} />
    </ScreenLayout>
  );
}
