import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GroupedRow } from "@/components/spots/GroupedRow";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListHeading } from "@/components/ui/ListHeading";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { GUIDES } from "@/constants/text/guides";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { VISIT_TEXT } from "@/constants/text/visits";
import { SIZES, SPACING } from "@/constants/theme";
import { getGroupPosition } from "@/lib/rules/spots/spotGroups";
import type { SpotDetail } from "@/types/spotViews";

import { IconCircle } from "./IconCircle";

interface Step {
  icon: IconName;
  title: string;
  hint: string;
  onPress: () => void;
}

interface NextStepsProps {
  detail: SpotDetail;
  onLogSymptoms: () => void;
}

/** What to do about a warning or a symptom, and while there is nothing to compare. */
export function NextSteps({ detail, onLogSymptoms }: NextStepsProps): ReactElement | null {
  const navigation = useNavigation();
  const { spot, photoCount, photoRestriction, needsAttention, currentSymptoms } = detail;
  const spotId = spot.id;
  const isNew = photoCount < 2 && photoRestriction === null;

  const steps = compact<Step | false>([
    needsAttention &&
      photoCount > 0 && {
        icon: "file-text",
        title: SPOT_DETAIL_TEXT.reportStep,
        hint: SPOT_DETAIL_TEXT.reportStepHint,
        onPress: () => navigation.navigate("ReportBuilder", { spotIds: [spotId] }),
      },
    needsAttention && {
      icon: "user",
      title: VISIT_TEXT.logStep,
      hint: VISIT_TEXT.logStepHint,
      onPress: () => navigation.navigate("Visit", { spotId }),
    },
    isNew &&
      currentSymptoms.length === 0 && {
        icon: "alert-triangle",
        title: SPOT_DETAIL_TEXT.symptomStep,
        hint: SPOT_DETAIL_TEXT.symptomStepHint,
        onPress: onLogSymptoms,
      },
    isNew && {
      icon: "eye",
      title: GUIDES.whatToLookFor.title,
      hint: SPOT_DETAIL_TEXT.guideStepHint,
      onPress: () => navigation.navigate("Guide", { topic: "whatToLookFor" }),
    },
    isNew && {
      icon: "image",
      title: SPOT_DETAIL_TEXT.importStep,
      hint: SPOT_DETAIL_TEXT.importStepHint,
      onPress: () => navigation.navigate("ImportPhotos", { spotId }),
    },
  ]);
  if (steps.length === 0) return null;

  return (
    <>
      <ListHeading title={SPOT_DETAIL_TEXT.nextTitle} />
      {steps.map(({ icon, title, hint, onPress }, index) => (
        <GroupedRow key={title} groupPosition={getGroupPosition(index, steps.length)}>
          <SpringPressable
            aria-label={`${title}, ${hint}`}
            onPress={() => onPress()}
            style={styles.row}
          >
            <IconCircle icon={icon} />
            <View style={styles.text}>
              <AppText variant="smallStrong">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {hint}
              </AppText>
            </View>
            <Icon name="chevron-right" size={SIZES.iconMedium} color="textMuted" />
          </SpringPressable>
        </GroupedRow>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
