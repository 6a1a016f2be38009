import { COLORS } from "@/constants/theme";

import { ITEM_GAP, TITLE_GAP } from "../layout/metrics";
import { markup } from "../markup";
import { GALLERY_COLUMN_COUNT } from "../spot/photos";
import { LEGEND_NUMBER_WIDTH } from "../zonePhotos";

const colors = COLORS.light;

export const PHOTO_STYLES = markup`
.pair-row {
  display: grid; grid-template-columns: var(--side) var(--side); grid-auto-flow: column; grid-auto-columns: minmax(0, 1fr);
  gap: ${ITEM_GAP}px;
}
.gallery-row {
  display: grid; grid-template-columns: repeat(${GALLERY_COLUMN_COUNT}, 1fr); gap: ${ITEM_GAP}px;
  padding-bottom: ${TITLE_GAP}px;
}
.zone-row { display: grid; grid-template-columns: max-content 1fr; gap: ${ITEM_GAP}px; padding-bottom: ${ITEM_GAP}px; }
.legend-entry { display: grid; grid-template-columns: ${LEGEND_NUMBER_WIDTH}px 1fr; align-items: center; gap: ${TITLE_GAP}px; }

.frame {
  position: relative; display: flex; align-items: center; justify-content: center; aspect-ratio: var(--aspect-ratio, 1);
  border-radius: 12px; overflow: hidden; background: ${colors.surface};
}
.frame > img { position: absolute; inset: 0; transform-origin: 0 0; }
.placeholder { flex-direction: column; gap: 6px; padding: 12px; text-align: center; color: ${colors.textMuted}; }
.location { height: var(--side); aspect-ratio: auto; }
.location > img { object-fit: cover; }
.pin-frame > p { position: absolute; inset: 6px 10px auto; display: flex; justify-content: space-between; }
.pin-frame > svg { position: absolute; top: 24px; left: 4px; width: calc(100% - 8px); height: calc(100% - 30px); }
.pin { fill: ${colors.brand}; stroke: ${colors.background}; stroke-width: 2.5; }
.pin-halo { fill: none; stroke: ${colors.brand}; stroke-width: 1.5; }

.marker {
  position: absolute; width: 22px; height: 22px; margin: -11px; border: 1.5px solid ${colors.onPhoto};
  border-radius: 50%; outline: 1px solid ${colors.brand};
}
.marker > .spot-number {
  position: absolute; left: 15px; bottom: 15px; min-width: 16px; height: 16px; padding: 0 4px; font-size: 10px;
}
.photo-date, .photo-label, .scale-bar > span {
  position: absolute; padding: 0 5px; border-radius: 5px; white-space: nowrap;
  font-size: 9px; line-height: 14px; font-weight: 600; color: ${colors.onPhoto}; background: ${colors.photoScrim};
}
.photo-date { left: 5px; bottom: 5px; }
.photo-label { left: 5px; top: 5px; }
.scale-bar {
  position: absolute; top: 23px; right: 8px; height: 3px;
  background: ${colors.onPhoto}; outline: 1px solid ${colors.textPrimary};
}
.scale-bar > span { right: -1px; bottom: 5px; }`;
