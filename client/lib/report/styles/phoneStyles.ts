import { COLORS } from "@/constants/theme";

import { PAGE_SIZES } from "../layout/metrics";
import { markup } from "../markup";
import { SPOT_LIST_COLUMNS } from "../summary/spotList";

const colors = COLORS.light;

/** Reflows the same pages for the preview, on a screen that is narrower than the paper. */
export const PHONE_STYLES = markup`
@media screen and (max-width: ${PAGE_SIZES.letter.width}px) {
  .page { width: auto; min-height: 0; margin: 12px; padding: 20px 16px 16px; }
  footer { flex-direction: column; align-items: stretch; gap: 6px; margin-top: 16px; padding-top: 10px; }
  footer > div { display: flex; align-items: baseline; justify-content: space-between; }
  .title { font-size: 22px; line-height: 28px; }
  .body, .strong { font-size: 13px; line-height: 18px; }
  .caption { font-size: 11px; line-height: 15px; }
  .running-header { display: flex; flex-wrap: wrap; justify-content: space-between; row-gap: 0; }

  .body-map { grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr)); }
  .spot-list-titles { display: block; }
  .spot-list-titles > * + *, .page-reference { display: none; }
  .spot-row {
    grid-template-columns: ${SPOT_LIST_COLUMNS.number}px ${SPOT_LIST_COLUMNS.thumbnail}px 1fr;
    row-gap: 4px; padding: 12px 0;
  }
  .spot-row > .thumbnail, .spot-row > .spot-number { grid-row: span 3; align-self: start; }
  .spot-row > .spot-number { margin-top: 13px; }

  .spot-header { grid-template-columns: auto 1fr; row-gap: 4px; }
  .spot-header > .spot-number { aspect-ratio: 1; }
  .spot-header > :last-child { grid-column: 2; justify-self: start; }
  .facts { grid-template-columns: 1fr; gap: 6px; text-align: left; }
  .facts > .stack { flex-flow: row-reverse wrap-reverse; align-items: baseline; justify-content: space-between; border: 0; }
  .featured-photos .strong, .gallery-row .strong { font-size: 11px; line-height: 15px; }
  .scale-bar { top: 26px; right: 12px; }

  thead { display: none; }
  table, tbody { display: block; }
  tr { display: grid; grid-template-columns: repeat(12, 1fr); gap: 6px 0; padding: 10px 0; border-top: 1px solid ${colors.divider}; }
  td { grid-column: span 6; align-self: center; padding: 0; border: 0; }
  td:nth-child(2) { justify-self: end; }
  td:nth-child(n + 3) { grid-column: span 3; text-align: left; }
  td:nth-child(n + 7) { grid-column: span 4; }
  td:nth-child(n + 3)::before { content: attr(data-title); font-size: 11px; color: ${colors.textMuted}; }
  .charts { grid-auto-flow: row; grid-template-columns: repeat(auto-fit, minmax(min(100%, 200px), 1fr)); }
  .charts:has(> :nth-child(4)) { grid-template-columns: 1fr 1fr; }
}`;
