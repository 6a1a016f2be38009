import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChipButton } from "@/components/ui/ChipButton";
import type { IconName } from "@/components/ui/Icon";
import { REVIEW_TEXT } from "@/constants/text/review";
import { SPACING } from "@/constants/theme";
import type { EditorKind, Review } from "@/hooks/review/useReview";

export function ReviewTools({ review }: { review: Review }): ReactElement {
  const scaleLabel = review.edits.scaleMark === null ? REVIEW_TEXT.addScale : REVIEW_TEXT.editScale;
  const tools: { kind: EditorKind; icon: IconName; label: string }[] = [
    { kind: "crop", icon: "crop", label: REVIEW_TEXT.crop },
    { kind: "contour", icon: "edit-3", label: REVIEW_TEXT.outline },
    { kind: "scale", icon: "disc", label: scaleLabel },
  ];

  return (
    <ButtonRow>
      {tools.map(({ kind, icon, label }) => (
        <ChipButton
          key={kind}
          icon={icon}
          label={label}
          isDisabled={review.isSaving || !review.isCropKnown}
          onPress={() => review.setEditorKind(kind)}
          style={styles.chip}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: SPACING.sm } });
