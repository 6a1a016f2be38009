import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { SPACING } from "@/constants/theme";
import type { ReportSelection } from "@/hooks/reports/useReportSelection";

import { PhotoChoiceSheet } from "./PhotoChoiceSheet";
import { SpotChoiceRow } from "./SpotChoiceRow";

interface SpotChoiceListProps {
  selection: ReportSelection;
  canChoosePhotos: boolean;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function SpotChoiceList({
  selection,
  canChoosePhotos,
  children,
}: SpotChoiceListProps): ReactElement {
  // The spot outlives `isVisible`, so that the sheet keeps its content while it slides out.
  const [sheet, setSheet] = useState({ spotId: "", isVisible: false });
  const sheetChoice = selection.choices.find(({ overview }) => overview.spot.id === sheet.spotId);
  const hasSelection = selection.spotIds.length > 0;

  return (
    <>
      <FlashList
        data={selection.choices}
        keyExtractor={({ overview }) => overview.spot.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <View style={styles.titleRow}>
              <AppText role="heading" variant="bodyStrong">
                {REPORT_BUILDER_TEXT.spots}
              </AppText>
              <Button
                label={
                  hasSelection ? REPORT_BUILDER_TEXT.selectNone : REPORT_BUILDER_TEXT.selectAll
                }
                variant="text"
                isCompact
                onPress={() =>
                  selection.setSpotIds(hasSelection ? [] : selection.presets.everything)
                }
              />
            </View>
          </View>
        }
        renderItem={({ item: choice }) => (
          <SpotChoiceRow
            choice={choice}
            canChoosePhotos={canChoosePhotos}
            onToggle={() => selection.toggleSpot(choice.overview.spot.id)}
            onChoosePhotos={() => setSheet({ spotId: choice.overview.spot.id, isVisible: true })}
          />
        )}
      />
      {sheetChoice && (
        <PhotoChoiceSheet
          isVisible={sheet.isVisible}
          choice={sheetChoice}
          onChange={(photoIds) => selection.setPhotoIds(sheet.spotId, photoIds)}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  header: { gap: SPACING.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -SPACING.md,
    paddingLeft: SPACING.xs,
  },
});
