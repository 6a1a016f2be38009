import { getLocales } from "expo-localization";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SelectField } from "@/components/ui/SelectField";
import { COIN_REGIONS, type CoinRegion } from "@/constants/coins";
import { COIN_TEXT } from "@/constants/text/reviewEditors";
import { SPACING } from "@/constants/theme";
import { getCoinRegion } from "@/lib/rules/review/scaleMarks";

const REGION_OPTIONS = COIN_REGIONS.map(({ id, name }) => ({ value: id, label: name }));

interface CoinFieldsProps {
  coinId: string | null;
  error?: string;
  onChange: (coinId: string | null) => void;
}

/** No coin is preselected, because a wrong one would silently give a wrong size. */
export function CoinFields({ coinId, error, onChange }: CoinFieldsProps): ReactElement {
  const [regionId, setRegionId] = useState(
    () => getCoinRegion(coinId, getLocales()[0].currencyCode).id,
  );
  const coins = COIN_REGIONS.find(({ id }) => id === regionId)?.coins ?? [];

  function changeRegion(nextRegionId: CoinRegion["id"]): void {
    setRegionId(nextRegionId);
    if (nextRegionId !== regionId) onChange(null);
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SelectField
          label={COIN_TEXT.currency}
          options={REGION_OPTIONS}
          value={regionId}
          onChange={changeRegion}
        />
      </View>
      <View style={styles.field}>
        <SelectField
          label={COIN_TEXT.coin}
          placeholder={COIN_TEXT.coinPlaceholder}
          options={coins.map(({ id, name }) => ({ value: id, label: name }))}
          value={coinId}
          error={error}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  field: { flex: 1 },
});
