import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { useDamagedItems } from "@/hooks/recovery/queries";

export function DamageNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { data: items = [] } = useDamagedItems();
  if (items.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={RECOVERY_TEXT.formatDamageTitle(items.length)}
      message={RECOVERY_TEXT.damageMessage}
      actions={[
        { label: RECOVERY_TEXT.review, onPress: () => navigation.navigate("DamagedRecords") },
      ]}
    />
  );
}
