import { formatDate, formatInterval } from "@/constants/text/formats";
import { SHARE_TEXT } from "@/constants/text/share";
import { COLORS } from "@/constants/theme";
import { PHOTO_SIZE_PX } from "@/constants/thresholds";
import { getPairFraming, getPhotoFraming } from "@/lib/rules/compare/pairFraming";
import type { Alignment } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";
import type { Collage, CollageText } from "@/types/services";

const MARGIN = 48;
const GAP = 24;
const TITLE_FONT_SIZE = 56;
const CAPTION_FONT_SIZE = 44;
const PHOTO_TOP = 148;
const CAPTION_TOP = PHOTO_TOP + PHOTO_SIZE_PX + GAP;
const WIDTH = 2 * PHOTO_SIZE_PX + GAP + 2 * MARGIN;
const HEIGHT = CAPTION_TOP + CAPTION_FONT_SIZE + MARGIN;
const NOTE_WIDTH = 740;

const SIDES = ["earlier", "later"] as const;
type Side = (typeof SIDES)[number];

export interface SharedPair extends Record<
  Side,
  Pick<AnalyzedPhoto, "filePath" | "takenOn" | "measurement">
> {
  label: string;
  /** Maps the later photo to the earlier one; null when they do not align. */
  alignment: Alignment | null;
}

/** Two dated photos side by side, under the spot's name and a statement about their scale. */
export function createPairCollage(pair: SharedPair, jpegs: Record<Side, Uint8Array>): Collage {
  const { earlier, later, alignment } = pair;
  const framing =
    alignment === null
      ? { earlier: getPhotoFraming(earlier, 1), later: getPhotoFraming(later, 1) }
      : getPairFraming(pair, alignment);

  return {
    width: WIDTH,
    height: HEIGHT,
    backgroundColor: COLORS.light.background,
    photos: SIDES.map((side) => ({
      jpeg: jpegs[side],
      frame: { x: getLeft(side), y: PHOTO_TOP, width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX },
      matrix: framing[side],
    })),
    texts: [createTitle(pair), createNote(pair), ...SIDES.map((side) => createDate(pair, side))],
  };
}

function getLeft(side: Side): number {
  return side === "earlier" ? MARGIN : MARGIN + PHOTO_SIZE_PX + GAP;
}

function createTitle({ label }: SharedPair): CollageText {
  return {
    text: label,
    box: { x: MARGIN, y: MARGIN, width: WIDTH - 2 * MARGIN - NOTE_WIDTH - GAP },
    fontSize: TITLE_FONT_SIZE,
    color: COLORS.light.accent,
    align: "left",
  };
}

function createNote({ earlier, later, alignment }: SharedPair): CollageText {
  const scaleText = alignment === null ? SHARE_TEXT.notToScale : SHARE_TEXT.sameScale;
  return {
    text: `${scaleText} · ${formatInterval(earlier.takenOn, later.takenOn)}`,
    box: {
      x: WIDTH - MARGIN - NOTE_WIDTH,
      y: MARGIN + TITLE_FONT_SIZE - CAPTION_FONT_SIZE,
      width: NOTE_WIDTH,
    },
    fontSize: CAPTION_FONT_SIZE,
    color: alignment === null ? COLORS.light.moderate : COLORS.light.textMuted,
    align: "right",
  };
}

function createDate(pair: SharedPair, side: Side): CollageText {
  return {
    text: formatDate(pair[side].takenOn),
    box: { x: getLeft(side), y: CAPTION_TOP, width: PHOTO_SIZE_PX },
    fontSize: CAPTION_FONT_SIZE,
    color: COLORS.light.textPrimary,
    align: "left",
  };
}
