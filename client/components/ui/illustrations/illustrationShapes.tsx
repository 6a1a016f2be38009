import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import type { ThemeColors } from "@/constants/theme";

import { BACKUP_SHAPES } from "./backupShapes";

// Each shape is drawn in a 200 × 200 view box and inherits its stroke from `Illustration`.
interface ShapeProps {
  colors: ThemeColors;
}

function SpotsShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Path
        strokeWidth={9}
        d="M115 44a58 58 0 0 1 41 41M156 115a58 58 0 0 1-41 41M85 156a58 58 0 0 1-41-41M44 85a58 58 0 0 1 41-41"
      />
      <Path
        stroke="none"
        fill={colors.accentMuted}
        d="M98 76c14-2 26 8 26 22 0 16-10 26-24 26-16 0-24-10-24-22s8-24 22-26z"
      />
    </>
  );
}

function ArchivedShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Path fill={colors.background} d="M58 86v46a14 14 0 0 0 14 14h56a14 14 0 0 0 14-14V86" />
      <Rect x={48} y={58} width={104} height={28} rx={10} fill={colors.accentMuted} />
      <Path d="M87 108h26" />
    </>
  );
}

function ReportsShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Rect x={57} y={44} width={86} height={112} rx={16} fill={colors.background} />
      <Circle cx={84} cy={74} r={12} stroke="none" fill={colors.accentMuted} />
      <Path stroke={colors.accentMuted} d="M107 68h18M107 81h11" />
      <Path strokeWidth={6} d="M75 133l16-14 13 8 21-21" />
    </>
  );
}

function CameraShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Path
        fill={colors.background}
        d="M60 70h14l10-15h32l10 15h14a14 14 0 0 1 14 14v44a14 14 0 0 1-14 14H60a14 14 0 0 1-14-14V84a14 14 0 0 1 14-14z"
      />
      <Circle cx={100} cy={103} r={21} fill={colors.accentMuted} />
    </>
  );
}

function LockShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Path d="M75 88V72a25 25 0 0 1 50 0v16" />
      <Rect x={57} y={88} width={86} height={62} rx={16} fill={colors.accentMuted} />
      <Circle cx={100} cy={114} r={4} fill={colors.accent} />
      <Path d="M100 116v13" />
    </>
  );
}

function ErrorShape({ colors }: ShapeProps): ReactElement {
  return (
    <>
      <Circle cx={100} cy={100} r={50} fill={colors.background} />
      <Circle cx={100} cy={100} r={38} stroke="none" fill={colors.accentMuted} />
      <Path strokeWidth={9} d="M100 80v23" />
      <Circle cx={100} cy={121} r={5.5} stroke="none" fill={colors.accent} />
    </>
  );
}

export const ILLUSTRATION_SHAPES = {
  spots: SpotsShape,
  archived: ArchivedShape,
  reports: ReportsShape,
  camera: CameraShape,
  lock: LockShape,
  error: ErrorShape,
  ...BACKUP_SHAPES,
};

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES;
