import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RestrictionNotice } from "@/components/spotDetail/RestrictionNotice";
import { Illustration } from "@/components/ui/illustrations/Illustration";
import type { SpotOverview } from "@/types/spotViews";

import { CaptureLayout } from "./CaptureLayout";

export function CaptureRestriction({ overview }: { overview: SpotOverview }): ReactElement {
  return (
    <CaptureLayout title={overview.spot.label}>
      <View style={styles.illustration}>
        <Illustration name={overview.photoRestriction === "archived" ? "archived" : "lock"} />
      </View>
      <RestrictionNotice overview={overview} />
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: "center" } });
