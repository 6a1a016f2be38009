import type { ZONE_SUGGESTION_TEXT } from "@/constants/text/zoneSuggestions";
import type { PixelRect } from "@/types/geometry";
import type { BodyArea, BodySide, BodyView } from "@/types/spot";

export interface ZoneSuggestion {
  /** Stored in `Zone.suggestionId`. */
  id: keyof typeof ZONE_SUGGESTION_TEXT;
  bodyArea: BodyArea;
  side: BodySide;
  view: BodyView | "soles";
  /** The part of the drawing that the photo should show, in units of `BODY_VIEW_BOX`. */
  frame: PixelRect;
}

const FRAMES = {
  head: { x: 68, y: 0, width: 64, height: 80 },
  upperTorso: { x: 42, y: 66, width: 116, height: 92 },
  lowerTorso: { x: 52, y: 142, width: 96, height: 106 },
  drawnLeftArm: { x: 2, y: 80, width: 64, height: 176 },
  drawnRightArm: { x: 134, y: 80, width: 64, height: 176 },
  thighs: { x: 52, y: 222, width: 96, height: 106 },
  lowerLegs: { x: 54, y: 310, width: 92, height: 128 },
  soles: { x: 50, y: 0, width: 100, height: 110 },
};

/** Together they cover the body, from head to foot. */
export const ZONE_SUGGESTIONS: ZoneSuggestion[] = [
  { id: "face", bodyArea: "head", side: "none", view: "front", frame: FRAMES.head },
  { id: "nape", bodyArea: "neck", side: "none", view: "back", frame: FRAMES.head },
  { id: "chest", bodyArea: "chest", side: "none", view: "front", frame: FRAMES.upperTorso },
  { id: "abdomen", bodyArea: "abdomen", side: "none", view: "front", frame: FRAMES.lowerTorso },
  { id: "upperBack", bodyArea: "upperBack", side: "none", view: "back", frame: FRAMES.upperTorso },
  { id: "lowerBack", bodyArea: "lowerBack", side: "none", view: "back", frame: FRAMES.lowerTorso },
  { id: "leftInnerArm", bodyArea: "arm", side: "left", view: "front", frame: FRAMES.drawnRightArm },
  { id: "leftOuterArm", bodyArea: "arm", side: "left", view: "back", frame: FRAMES.drawnLeftArm },
  {
    id: "rightInnerArm",
    bodyArea: "arm",
    side: "right",
    view: "front",
    frame: FRAMES.drawnLeftArm,
  },
  {
    id: "rightOuterArm",
    bodyArea: "arm",
    side: "right",
    view: "back",
    frame: FRAMES.drawnRightArm,
  },
  { id: "frontThighs", bodyArea: "leg", side: "none", view: "front", frame: FRAMES.thighs },
  { id: "backThighs", bodyArea: "leg", side: "none", view: "back", frame: FRAMES.thighs },
  { id: "shins", bodyArea: "leg", side: "none", view: "front", frame: FRAMES.lowerLegs },
  { id: "calves", bodyArea: "leg", side: "none", view: "back", frame: FRAMES.lowerLegs },
  { id: "soles", bodyArea: "foot", side: "none", view: "soles", frame: FRAMES.soles },
];
