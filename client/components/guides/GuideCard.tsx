import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { GuideSection } from "@/types/guide";

import { GUIDE_PICTURE_SOURCES } from "./guidePictureSources";

const ICON_DISC_SIZE = 36;

export function GuideCard({ section }: { section: GuideSection }): ReactElement {
  const { colors } = useTheme();
  const { icon, title, body, pictures } = section;

  return (
    <Card style={styles.card}>
      {pictures && (
        <View style={styles.pictures}>
          {pictures.map(({ name, caption, description }) => (
            <View key={name} style={[styles.picture, { backgroundColor: colors.surfaceRaised }]}>
              <Image
                source={GUIDE_PICTURE_SOURCES[name]}
                accessible
                accessibilityLabel={description}
                accessibilityIgnoresInvertColors
                style={StyleSheet.absoluteFill}
              />
              <PhotoCaption text={caption} style={styles.caption} />
            </View>
          ))}
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <View style={[styles.iconDisc, { backgroundColor: colors.accentMuted }]}>
            <Icon name={icon} size={SIZES.iconMedium} color="accent" />
          </View>
          <AppText role="heading" variant="subheading" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="small">{body}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  pictures: { flexDirection: "row", gap: SPACING.sm, aspectRatio: 2 },
  picture: { flex: 1, overflow: "hidden", borderRadius: RADII.row },
  caption: { left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  text: { gap: SPACING.sm, padding: SPACING.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  iconDisc: {
    width: ICON_DISC_SIZE,
    height: ICON_DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  title: { flex: 1 },
});
