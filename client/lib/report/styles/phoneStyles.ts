import { COLORS } from "@/constants/theme";

import { PAGE_SIZES } from "../layout/metrics";
import { markup } from "../markup";
import { SPOT_LIST_COLUMNS, THUMBNAIL_SIZE } from "../summary/spotList";

const colors = COLORS.light;

/** Reflows the same pages for the preview, on a screen that is narrower than the paper. */
export const PHONE_STYLES = markup`
@media screen and (max-width: ${PAGE_SIZES.letter.width}px) {
  .page { width: auto; min-height: 0; margin: 12px; padding: 20px 16px 16px; }
  footer { flex-direction: column; align-items: stretch; gap: 6px; margin-top: 16px; padding-top: 10px; }
  footer > div { display: flex; align-items: baseline; justify-content: space-between; }
  .title { font-size: 22px; line-height: 28px; }
  .body, .strong, .small, .smallStrong { font-size: 13px; line-height: 18px; }
  .caption { font-size: 11px; line-height: 15px; }
  .running-header { flex-wrap: wrap; row-gap: 0; }
  .running-header > :first-child { width: 100%; }
  .running-header > .user-line { flex: initial; text-align: left; }
  .running-header > :empty { display: none; }
  .writing-lines { display: none; }
  .note-row { grid-template-columns: 1fr; gap: 0; padding-bottom: 6px; }

  .body-map { grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr)); }
  .spot-list-titles { display: block; padding-bottom: 6px; }
  .spot-list-titles > * + *, .page-reference, .empty-cell { display: none; }
  .spot-row { grid-template-columns: ${SPOT_LIST_COLUMNS.number}px 1fr auto; align-items: start; row-gap: 4px; padding: 10px 0; }
  .spot-row > :nth-child(2), .spot-row > :nth-child(3) { grid-column: 2 / 4; }
  .spot-row > :nth-child(3) { flex-flow: row wrap; }
  .spot-row > :nth-child(4), .spot-row > .empty-cell + * { grid-column: 2; text-align: left; }
  .spot-label { display: block; }
  .flagged-spot { grid-template-columns: 1fr ${THUMBNAIL_SIZE}px; align-items: start; padding: 0; }
  .thumbnail { order: 1; }

  .spot-header { grid-template-columns: auto 1fr; row-gap: 4px; }
  .spot-header > .spot-number { aspect-ratio: 1; }
  .spot-header > :last-child { grid-column: 2; justify-self: start; }
  .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 4px 8px; }
  .pair-row { display: contents; }
  .pair > .caption, .pair-row > :nth-child(3) { grid-column: span 2; }
  .pair-row > :nth-child(3) { order: 1; margin-top: 4px; }
  .location { height: 200px; }
  .gallery-row { grid-template-columns: 1fr 1fr; }
  .pair-row .smallStrong, .gallery-row .smallStrong { font-size: 11px; line-height: 15px; }
  .spot-card { display: flex; flex-direction: column; align-items: stretch; gap: 8px; padding: 12px 0; }
  .card-header { display: flex; flex-wrap: wrap; }
  .card-header > .spot-number { width: ${SPOT_LIST_COLUMNS.number}px; }
  .card-header > [role] { flex: 1 1 30%; }
  .card-note { display: block; }
  .zone-row { grid-template-columns: minmax(0, 1fr); }
  .zone-photo { max-width: 100%; }

  thead { display: none; }
  table, tbody { display: block; }
  tr { display: grid; grid-template-columns: repeat(12, 1fr); gap: 6px 0; padding: 10px 0; border-top: 1px solid ${colors.divider}; }
  table td, .measurements td { grid-column: span 3; align-self: center; padding: 0; border: 0; text-align: left !important; }
  td::before { content: attr(data-title); font-size: 11px; color: ${colors.textMuted}; }
  td[data-title="Date"]::before, td[data-title="Level"]::before { content: none; }
  .measurements td:nth-child(-n + 2), .card-table td:nth-child(n + 6) { grid-column: span 6; }
  .measurements td:nth-child(2) { justify-self: end; }
  .measurements td:nth-child(n + 7) { grid-column: span 4; }
  .card-table td:first-child { grid-column: span 12; }
  .remark { display: flex; padding-top: 0; border: 0; }
  .charts { grid-auto-flow: row; grid-template-columns: repeat(auto-fit, minmax(min(100%, 200px), 1fr)); }
  .charts:has(> :nth-child(4)) { grid-template-columns: 1fr 1fr; }
}`;
