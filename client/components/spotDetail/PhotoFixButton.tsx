import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ChipButton } from "@/components/ui/ChipButton";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { getPhotoFix } from "@/lib/rules/photos/photoFix";
import type { TimelinePhoto } from "@/types/spotViews";

const FIXES = {
  trace: { label: SPOT_DETAIL_TEXT.traceOutline, icon: "edit-3", editor: "contour" },
  crop: { label: SPOT_DETAIL_TEXT.adjustCrop, icon: "crop", editor: "crop" },
} as const;

interface PhotoFixButtonProps {
  photo: TimelinePhoto;
  baseline: TimelinePhoto;
}

/** Opens the editor that can make `photo` measurable. Renders nothing when only a retake helps. */
export function PhotoFixButton({ photo, baseline }: PhotoFixButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const fix = getPhotoFix(photo, baseline);
  if (fix === null) return null;

  const { label, icon, editor } = FIXES[fix];
  return (
    <ChipButton
      label={label}
      icon={icon}
      fill="accentMuted"
      onPress={() =>
        navigation.navigate("EditPhoto", { spotId: photo.spotId, photoId: photo.id, editor })
      }
    />
  );
}
