import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import type { ThemeColors } from "@/constants/theme";

interface ShapeProps {
  colors: ThemeColors;
}

const SHIELD_PATH = "M100 46l46 16v36c0 28-19 47-46 58-27-11-46-30-46-58V62z";

function BackupShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Path fill={colors.accentMuted} d={SHIELD_PATH} />
      <Path d="M100 122V80M84 95l16-16 16 16" />
    </>
  );
}

function RestoreShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Path fill={colors.accentMuted} d={SHIELD_PATH} />
      <Path d="M100 78v42M84 105l16 16 16-16" />
    </>
  );
}

function KeyShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Path d="M98 102l44-44M133 67l16 16M117 83l11 11" />
      <Circle cx={79} cy={121} r={27} fill={colors.accentMuted} />
      <Circle cx={79} cy={121} r={4} fill={colors.accent} />
    </>
  );
}

export const BACKUP_SHAPES = { backup: BackupShape, restore: RestoreShape, key: KeyShape };
