import type { GuidePictureName } from "@/types/guide";

import areaEarlier from "../../../assets/guides/areaEarlier.jpg";
import areaLater from "../../../assets/guides/areaLater.jpg";
import borderNotched from "../../../assets/guides/borderNotched.jpg";
import borderSmooth from "../../../assets/guides/borderSmooth.jpg";
import changeEarlier from "../../../assets/guides/changeEarlier.jpg";
import changeLater from "../../../assets/guides/changeLater.jpg";
import coin from "../../../assets/guides/coin.jpg";
import colorEven from "../../../assets/guides/colorEven.jpg";
import colorMixed from "../../../assets/guides/colorMixed.jpg";
import darkeningBaseline from "../../../assets/guides/darkeningBaseline.jpg";
import darkeningLater from "../../../assets/guides/darkeningLater.jpg";
import diameterLarge from "../../../assets/guides/diameterLarge.jpg";
import diameterSmall from "../../../assets/guides/diameterSmall.jpg";
import distanceBaseline from "../../../assets/guides/distanceBaseline.jpg";
import distanceCloser from "../../../assets/guides/distanceCloser.jpg";
import focusBlurred from "../../../assets/guides/focusBlurred.jpg";
import focusSharp from "../../../assets/guides/focusSharp.jpg";
import framingTight from "../../../assets/guides/framingTight.jpg";
import framingWide from "../../../assets/guides/framingWide.jpg";
import growthBaseline from "../../../assets/guides/growthBaseline.jpg";
import growthLater from "../../../assets/guides/growthLater.jpg";
import halvesEven from "../../../assets/guides/halvesEven.jpg";
import halvesUneven from "../../../assets/guides/halvesUneven.jpg";
import lightEven from "../../../assets/guides/lightEven.jpg";
import lightShadow from "../../../assets/guides/lightShadow.jpg";
import markEarlier from "../../../assets/guides/markEarlier.jpg";
import markLater from "../../../assets/guides/markLater.jpg";
import nailStreak from "../../../assets/guides/nailStreak.jpg";
import unlikeOthers from "../../../assets/guides/unlikeOthers.jpg";

export const GUIDE_PICTURE_SOURCES: Record<GuidePictureName, number> = {
  areaEarlier,
  areaLater,
  borderNotched,
  borderSmooth,
  changeEarlier,
  changeLater,
  coin,
  colorEven,
  colorMixed,
  darkeningBaseline,
  darkeningLater,
  diameterLarge,
  diameterSmall,
  distanceBaseline,
  distanceCloser,
  focusBlurred,
  focusSharp,
  framingTight,
  framingWide,
  growthBaseline,
  growthLater,
  halvesEven,
  halvesUneven,
  lightEven,
  lightShadow,
  markEarlier,
  markLater,
  nailStreak,
  unlikeOthers,
};
