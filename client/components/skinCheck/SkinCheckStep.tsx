import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SpotRow } from "@/components/spots/SpotRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { IconLabel } from "@/components/ui/IconLabel";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { formatLocation } from "@/constants/text/spot";
import { SPACING } from "@/constants/theme";
import type { SkinCheck } from "@/hooks/skinCheck/useSkinCheck";
import type { SpotOverview } from "@/types/spotViews";

import { SpotLocator } from "./SpotLocator";

interface SkinCheckStepProps {
  overview: SpotOverview;
  skinCheck: SkinCheck;
}

export function SkinCheckStep({ overview, skinCheck }: SkinCheckStepProps): ReactElement {
  const navigation = useNavigation();
  const { spot } = overview;
  const { upcoming, totalCount, skipSpot } = skinCheck;
  const position = totalCount - upcoming.length;
  const progressText = SKIN_CHECK_TEXT.formatProgress(position, totalCount);

  const footer = (
    <ButtonRow>
      <Button variant="outline" label={SKIN_CHECK_TEXT.skip} onPress={() => skipSpot(spot.id)} />
      <Button
        icon="camera"
        label={SKIN_CHECK_TEXT.takePhoto}
        onPress={() =>
          navigation.navigate("Capture", { spotId: spot.id, shouldReturnToOpener: true })
        }
      />
    </ButtonRow>
  );

  return (
    <ScreenLayout footer={footer} contentStyle={styles.content}>
      <View style={styles.progress}>
        <View style={styles.progressLabels}>
          <AppText role="heading" variant="smallStrong">
            {progressText}
          </AppText>
          <IconLabel icon="map-pin" variant="small" text={formatLocation(spot)} />
        </View>
        <ProgressBar fraction={position / totalCount} label={progressText} />
      </View>
      <SpotLocator overview={overview} />
      <SpotRow
        overview={overview}
        onPress={() => navigation.navigate("SpotDetail", { spotId: spot.id })}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  progress: { gap: SPACING.sm },
  progressLabels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
