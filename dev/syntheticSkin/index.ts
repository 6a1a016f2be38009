export { createCoinScene, type CoinScene } from "./createCoinScene";
export { getGroundTruth, type GroundTruth } from "./getGroundTruth";
export { renderSkin } from "./renderSkin";
export { DEFAULT_SCENE, SKIN_TONES, type SceneCoin, type SkinScene, type SkinTone } from "./scene";
export {
  getWideGroundTruth,
  projectSkinPoint,
  renderWideScene,
  type WideGroundTruth,
} from "./wide/renderWideScene";
export type { WideMark, WideScene } from "./wide/wideScene";
