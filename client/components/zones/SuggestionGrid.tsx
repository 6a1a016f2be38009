import { chunk } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { ZONE_FORM_TEXT } from "@/constants/text/zones";
import { ZONE_SUGGESTION_TEXT } from "@/constants/text/zoneSuggestions";
import { RADII, SPACING } from "@/constants/theme";
import type { ZoneSuggestion } from "@/constants/zoneSuggestions";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import { useTheme } from "@/hooks/ui/useTheme";

import { AddTile } from "./AddTile";
import { GridRow } from "./GridRow";
import { PoseDrawing } from "./PoseDrawing";

interface SuggestionGridProps {
  suggestions: ZoneSuggestion[];
  /** Null is a zone that the user defines. */
  onChoose: (suggestion: ZoneSuggestion | null) => void;
}

export function SuggestionGrid({ suggestions, onChoose }: SuggestionGridProps): ReactElement {
  const { colors } = useTheme();
  const columnCount = useIsNarrow() ? 2 : 3;
  const cells = [
    ...suggestions.map((suggestion) => (
      <SpringPressable
        key={suggestion.id}
        aria-label={ZONE_SUGGESTION_TEXT[suggestion.id].name}
        onPress={() => onChoose(suggestion)}
        style={[styles.tile, { backgroundColor: colors.surface }]}
      >
        <PoseDrawing suggestion={suggestion} />
        <AppText variant="captionStrong" align="center">
          {ZONE_SUGGESTION_TEXT[suggestion.id].name}
        </AppText>
      </SpringPressable>
    )),
    <AddTile key="custom" label={ZONE_FORM_TEXT.customZone} onPress={() => onChoose(null)} />,
  ];

  return (
    <ScreenLayout>
      <AppText variant="small" color="textMuted">
        {ZONE_FORM_TEXT.chooseMessage}
      </AppText>
      {chunk(cells, columnCount).map((rowCells, rowIndex) => (
        <GridRow key={rowIndex} columnCount={columnCount} cells={rowCells} />
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADII.row,
  },
});
