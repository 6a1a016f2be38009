import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { AppLogo } from "@/components/ui/illustrations/AppLogo";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatEntitlement, PAYWALL_TEXT } from "@/constants/text/paywall";
import { SPACING } from "@/constants/theme";
import { usePlans } from "@/hooks/paywall/queries";
import type { Entitlement } from "@/types/entitlement";

import { BenefitList } from "./BenefitList";
import { StoreUnavailableNotice } from "./StoreUnavailableNotice";

interface ProStatusProps {
  entitlement: Entitlement;
  onDone: () => void;
}

export function ProStatus({ entitlement, onDone }: ProStatusProps): ReactElement {
  const plansQuery = usePlans();

  return (
    <ScreenLayout footer={<Button label={COMMON_TEXT.done} onPress={onDone} />}>
      <View style={styles.header}>
        <AppLogo />
        <AppText role="heading" variant="title" align="center">
          {PAYWALL_TEXT.activeTitle}
        </AppText>
        <AppText variant="small" color="textMuted" align="center">
          {formatEntitlement(entitlement)}
        </AppText>
      </View>
      <Card>
        <BenefitList hasFreeLimits={false} />
      </Card>
      {plansQuery.isError && <StoreUnavailableNotice onRetry={() => void plansQuery.refetch()} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xxl },
});
