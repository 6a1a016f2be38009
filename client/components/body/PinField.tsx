import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { FieldButton } from "@/components/ui/FieldButton";
import { FieldLayout } from "@/components/ui/FieldLayout";
import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { PIN_TEXT } from "@/constants/text/body";
import { COMMON_TEXT } from "@/constants/text/common";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { BodyRegion } from "@/lib/rules/body/bodyRegions";
import type { BodyPin } from "@/types/spot";

import { PinPreview } from "./PinPreview";
import { PinSheet } from "./PinSheet";

const PREVIEW_HEIGHT = 112;

interface PinFieldProps {
  pin: BodyPin | null;
  /** The form's body area and side, once the area is chosen. */
  region: BodyRegion | undefined;
  onChange: (pin: BodyPin | null) => void;
}

export function PinField({ pin, region, onChange }: PinFieldProps): ReactElement {
  const { controlFill } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function applyPin(nextPin: BodyPin): void {
    onChange(nextPin);
    setIsSheetVisible(false);
  }

  return (
    <View>
      {pin === null ? (
        <FieldButton
          label={PIN_TEXT.label}
          hint={PIN_TEXT.placePinHint}
          valueText={null}
          placeholder={PIN_TEXT.placePin}
          icon="map-pin"
          onPress={() => setIsSheetVisible(true)}
        />
      ) : (
        <FieldLayout label={PIN_TEXT.label}>
          <View style={[styles.field, { backgroundColor: controlFill }]}>
            <SpringPressable
              aria-label={`${PIN_TEXT.label}, ${PIN_TEXT.formatPinned(pin.view)}, ${PIN_TEXT.movePin}`}
              onPress={() => setIsSheetVisible(true)}
              style={styles.summary}
            >
              <PinPreview pin={pin} style={styles.preview} />
              <View style={styles.text}>
                <AppText>{PIN_TEXT.formatPinned(pin.view)}</AppText>
                <AppText variant="smallStrong" color="accent">
                  {PIN_TEXT.movePin}
                </AppText>
              </View>
            </SpringPressable>
            <IconButton
              icon="x"
              label={PIN_TEXT.removePin}
              color="textMuted"
              onPress={() => onChange(null)}
            />
          </View>
        </FieldLayout>
      )}
      <PinSheet
        isVisible={isSheetVisible}
        title={PIN_TEXT.sheetTitle}
        submitLabel={COMMON_TEXT.done}
        initialPin={pin}
        currentRegion={region}
        onSubmit={applyPin}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.xs,
    borderRadius: RADII.input,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  preview: { height: PREVIEW_HEIGHT },
  text: { flex: 1, gap: SPACING.xs },
});
