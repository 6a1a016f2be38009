import type Feather from "@expo/vector-icons/Feather";

export type GuideTopic = "whatToLookFor" | "photos" | "skinAreas" | "measurements" | "disclaimer";

/** `assets/guides/<name>.jpg`, which `npm run generate:guide-pictures` renders. */
export type GuidePictureName =
  | "areaEarlier"
  | "areaLater"
  | "borderNotched"
  | "borderSmooth"
  | "changeEarlier"
  | "changeLater"
  | "coin"
  | "colorEven"
  | "colorMixed"
  | "darkeningBaseline"
  | "darkeningLater"
  | "diameterLarge"
  | "diameterSmall"
  | "distanceBaseline"
  | "distanceCloser"
  | "focusBlurred"
  | "focusSharp"
  | "framingTight"
  | "framingWide"
  | "growthBaseline"
  | "growthLater"
  | "halvesEven"
  | "halvesUneven"
  | "lightEven"
  | "lightShadow"
  | "markEarlier"
  | "markLater"
  | "nailStreak"
  | "unlikeOthers";

export interface GuidePicture {
  name: GuidePictureName;
  caption: string;
  /** The accessibility label. */
  description: string;
}

export interface GuideSection {
  icon: keyof typeof Feather.glyphMap;
  title: string;
  body: string;
  /** One picture that is twice as wide as high, or two squares. */
  pictures?: [GuidePicture] | [GuidePicture, GuidePicture];
}

export interface Guide {
  icon: GuideSection["icon"];
  title: string;
  introduction: string;
  sections: GuideSection[];
}
