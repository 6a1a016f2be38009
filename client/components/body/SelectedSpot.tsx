import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SpotRow } from "@/components/spots/SpotRow";
import { SPACING } from "@/constants/theme";
import type { MapSelection } from "@/hooks/body/useBodyMap";

import { ClusterPicker } from "./ClusterPicker";

interface SelectedSpotProps {
  selection: MapSelection;
  onSelect: (spotId: string) => void;
}

export function SelectedSpot({ selection, onSelect }: SelectedSpotProps): ReactElement {
  const navigation = useNavigation();
  const { overview, cluster } = selection;
  const spotId = overview.spot.id;

  return (
    <View style={styles.container}>
      {cluster.length > 1 && (
        <ClusterPicker
          // The key resets the scroll position for another cluster.
          key={cluster[0].spot.id}
          cluster={cluster}
          selectedSpotId={spotId}
          onSelect={onSelect}
        />
      )}
      <SpotRow
        overview={overview}
        onPress={() => navigation.navigate("SpotDetail", { spotId })}
        onTakeFirstPhoto={() => navigation.navigate("Capture", { spotId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
