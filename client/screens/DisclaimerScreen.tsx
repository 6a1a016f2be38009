import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { WarningSignsCard } from "@/components/app/WarningSignsCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { AppLogo } from "@/components/ui/illustrations/AppLogo";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { DISCLAIMER_TEXT } from "@/constants/text/disclaimer";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useAcceptDisclaimer } from "@/hooks/settings/queries";

export function DisclaimerScreen(): ReactElement {
  const [isUnderstood, setIsUnderstood] = useState(false);
  const acceptDisclaimer = useAcceptDisclaimer();

  return (
    <ScreenLayout
      hasHeader={false}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={acceptDisclaimer.error} />
          <Button
            label={DISCLAIMER_TEXT.continue}
            isDisabled={!isUnderstood}
            isBusy={acceptDisclaimer.isPending}
            onPress={() => acceptDisclaimer.mutate()}
          />
        </>
      }
    >
      <AppLogo />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {DISCLAIMER_TEXT.headline}
      </AppText>
      <View style={styles.paragraphs}>
        <AppText variant="small" color="textMuted">
          {DISCLAIMER_TEXT.purpose}
        </AppText>
        <AppText variant="small" color="textMuted">
          {DISCLAIMER_TEXT.limits}
        </AppText>
      </View>
      <WarningSignsCard />
      {/* It scrolls with the text, so on a small phone it comes after the warning signs. */}
      <View style={styles.consent}>
        <Checkbox
          label={DISCLAIMER_TEXT.understand}
          isChecked={isUnderstood}
          onChange={setIsUnderstood}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xxl,
    paddingBottom: 0,
  },
  paragraphs: { gap: SPACING.sm },
  consent: { marginTop: "auto" },
});
