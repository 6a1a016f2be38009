import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChipButton } from "@/components/ui/ChipButton";
import type { IconName } from "@/components/ui/Icon";
import { REVIEW_TEXT } from "@/constants/text/review";
import { SPACING } from "@/constants/theme";
import type { EditorKind } from "@/types/photoEdits";

interface EditorButtonsProps {
  hasScale: boolean;
  isDisabled?: boolean;
  onOpen: (kind: EditorKind) => void;
}

export function EditorButtons({ hasScale, isDisabled, onOpen }: EditorButtonsProps): ReactElement {
  const tools: { kind: EditorKind; icon: IconName; label: string }[] = [
    { kind: "crop", icon: "crop", label: REVIEW_TEXT.crop },
    { kind: "contour", icon: "edit-3", label: REVIEW_TEXT.outline },
    { kind: "scale", icon: "disc", label: hasScale ? REVIEW_TEXT.editScale : REVIEW_TEXT.addScale },
  ];

  return (
    <ButtonRow>
      {tools.map(({ kind, icon, label }) => (
        <ChipButton
          key={kind}
          icon={icon}
          label={label}
          isDisabled={isDisabled}
          onPress={() => onOpen(kind)}
          style={styles.chip}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: SPACING.sm } });
