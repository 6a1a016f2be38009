import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { CROP_TEXT } from "@/constants/text/reviewEditors";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import type { TimelinePhoto } from "@/types/spotViews";

import { EditorInstruction } from "./EditorInstruction";

/** The crop instruction for a follow-up, beside the baseline that the crop should match. */
export function BaselineReference({ baseline }: { baseline: TimelinePhoto }): ReactElement {
  return (
    <View style={styles.row}>
      <StoredPhoto
        photo={baseline}
        size="thumbnail"
        label={CROP_TEXT.baselineLabel}
        style={styles.photo}
      />
      <View style={styles.instruction}>
        <EditorInstruction text={CROP_TEXT.followUpInstruction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  photo: { width: SIZES.thumbnail, borderRadius: RADII.thumbnail },
  instruction: { flex: 1 },
});
