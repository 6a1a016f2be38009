import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { BODY_TEXT } from "@/constants/text/body";
import { MAX_COMPACT_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import type { PinCluster } from "@/lib/rules/body/pinClusters";

import { formatPinLabel } from "./pinAppearance";
import { PinMarker } from "./PinMarker";

interface ClusterPickerProps {
  cluster: PinCluster;
  selectedSpotId: string;
  onSelect: (spotId: string) => void;
}

/** Lists overlapping pins side by side, because no zoom separates pins that coincide. */
export function ClusterPicker({
  cluster,
  selectedSpotId,
  onSelect,
}: ClusterPickerProps): ReactElement {
  const label = BODY_TEXT.formatClusterCount(cluster.length);

  return (
    <View style={styles.row}>
      <AppText variant="smallStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={label}
        data={cluster}
        extraData={selectedSpotId}
        initialNumToRender={12}
        style={styles.list}
        keyExtractor={({ spot }) => spot.id}
        renderItem={({ item }) => (
          <SpringPressable
            role="radio"
            aria-label={formatPinLabel(item)}
            aria-checked={item.spot.id === selectedSpotId}
            onPress={() => onSelect(item.spot.id)}
            style={styles.option}
          >
            <PinMarker overview={item} isSelected={item.spot.id === selectedSpotId} />
          </SpringPressable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingLeft: SPACING.xs },
  list: { flex: 1 },
  option: {
    width: SIZES.input,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
