import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { COMMON_TEXT } from "@/constants/text/common";
import { SPACING } from "@/constants/theme";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";

export const TIMER_OPTIONS = [0, 3, 5, 10].map((seconds) => ({
  value: seconds,
  label: seconds === 0 ? CAPTURE_TEXT.timerOff : CAPTURE_TEXT.formatSeconds(seconds),
}));

interface TimerSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function TimerSheet({ isVisible, onClose }: TimerSheetProps): ReactElement {
  const { captureTimerSeconds, isAutoShutterEnabled, isLiveHintsEnabled } = useSettings();
  const { mutate: saveSettings, error } = useUpdateSettings();

  return (
    <BottomSheet
      isVisible={isVisible}
      title={CAPTURE_TEXT.timerTitle}
      onClose={onClose}
      footer={<Button label={COMMON_TEXT.done} onPress={onClose} />}
    >
      <AppText variant="small" color="textMuted">
        {CAPTURE_TEXT.timerIntro}
      </AppText>
      <View style={styles.field}>
        <AppText variant="smallStrong">{CAPTURE_TEXT.timer}</AppText>
        <SegmentedControl
          label={CAPTURE_TEXT.timer}
          options={TIMER_OPTIONS}
          value={captureTimerSeconds}
          onChange={(seconds) => saveSettings({ captureTimerSeconds: seconds })}
        />
      </View>
      <ListRow
        icon="aperture"
        title={CAPTURE_TEXT.autoShutter}
        subtitle={
          isLiveHintsEnabled ? CAPTURE_TEXT.autoShutterSubtitle : CAPTURE_TEXT.autoShutterNeedsHints
        }
        isChecked={isAutoShutterEnabled && isLiveHintsEnabled}
        isDisabled={!isLiveHintsEnabled}
        onPress={() => saveSettings({ isAutoShutterEnabled: !isAutoShutterEnabled })}
      />
      <ErrorNotice error={error} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
