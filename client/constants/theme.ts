const LIGHT_COLORS = {
  background: "#FFFFFF",
  surface: "#F3F6F5",
  surfaceRaised: "#E6ECEB",
  /** Sheets and dialogs. */
  modalSurface: "#FFFFFF",
  divider: "#D9E1E0",
  textPrimary: "#152021",
  textMuted: "#566566",
  accent: "#12403F",
  onAccent: "#FFFFFF",
  accentMuted: "#CFE5E1",
  low: "#2F4B7C",
  lowFill: "#E1E9F7",
  moderate: "#7A4A00",
  moderateFill: "#FCEBC8",
  elevated: "#A3271B",
  elevatedFill: "#FCE0DB",
  destructive: "#A3271B",
  destructiveFill: "#FCE0DB",
  backdrop: "rgba(8, 21, 22, 0.45)",
  transparent: "transparent",

  // The remaining tokens are identical in both themes, because photos and the camera are.
  cameraBackground: "#000000",
  cameraControl: "#242424",
  cameraText: "#FFFFFF",
  cameraTextMuted: "#B8B8B8",
  cameraAccent: "#7FD8CB",
  onCameraAccent: "#081516",
  cameraAccentMuted: "#1C3435",
  cameraWarning: "#F5CB7A",
  cameraWarningFill: "#3D2E0E",
  photoScrim: "rgba(12, 16, 16, 0.72)",
  photoMask: "rgba(0, 0, 0, 0.5)",
  onPhoto: "#FFFFFF",
  contour: "#FFFFFF",
  contourSecondary: "#7FD8CB",
  contourShadow: "rgba(0, 0, 0, 0.35)",
  brand: "#12403F",
  brandAccent: "#7FD8CB",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: "#081516",
  surface: "#122526",
  surfaceRaised: "#1C3435",
  modalSurface: "#122526",
  divider: "#2A4546",
  textPrimary: "#ECF2F1",
  textMuted: "#9DB0B0",
  accent: "#7FD8CB",
  onAccent: "#081516",
  accentMuted: "#28504F",
  low: "#B5CBF5",
  lowFill: "#1D2F4D",
  moderate: "#F5CB7A",
  moderateFill: "#3D2E0E",
  elevated: "#FFB4A8",
  elevatedFill: "#4A1D18",
  destructive: "#FFB4A8",
  destructiveFill: "#4A1D18",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

export type ColorScheme = "light" | "dark";

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
  gutter: 16,
} as const;

export const RADII = { card: 32, row: 24, thumbnail: 16, input: 12, small: 8, pill: 999 } as const;

export const SIZES = {
  button: 52,
  input: 48,
  touchTarget: 44,
  tabBar: 58,
  thumbnail: 80,
  thumbnailNarrow: 56,
  thumbnailSmall: 44,
  iconSmall: 14,
  iconMedium: 18,
  icon: 20,
  iconLarge: 24,
  checkbox: 26,
  progressBar: 6,
  border: 2,
  illustration: 184,
  illustrationSmall: 96,
  chartHeight: 176,
  maxDialogWidth: 360,
  maxSheetWidth: 560,
} as const;

export const FONTS = {
  regular: "Montserrat_400Regular",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
/** For text in a container that cannot grow, such as a photo caption or a tab label. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const OPACITY = { pressed: 0.8, disabled: 0.45, ghost: 0.3 } as const;

export const MOTION = {
  pressedScale: 0.98,
  spring: { damping: 20, mass: 0.5, stiffness: 260 },
  durationMs: 220,
} as const;
