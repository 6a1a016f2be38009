import { compact, sumBy } from "es-toolkit";

import { formatCount } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { formatLocation, SPOT_STATUS_LABELS } from "@/constants/text/spot";
import type { SpotDetail } from "@/types/spotViews";

import { CHIP_COLUMN_WIDTH, CHIP_GAP, createSpotChips, createSpotNumber } from "../chips";
import {
  addClassName,
  type Block,
  createTextBlock,
  createUserTextBlock,
  joinBlocks,
  stackBlocks,
} from "../layout/blocks";
import { CONTENT_WIDTH, ITEM_GAP, TITLE_GAP } from "../layout/metrics";
import { markup } from "../markup";
import { getSpotGroup } from "../spotGroups";

export const HEADING_NUMBER_WIDTH = 34;
export const CARD_NUMBER_WIDTH = 26;
const HEADING_WIDTH = CONTENT_WIDTH - HEADING_NUMBER_WIDTH - 2 * ITEM_GAP;

export function createSpotHeader(detail: SpotDetail): Block {
  const chips = createChipRow(detail);
  const labelWidth = HEADING_WIDTH - chips.width;
  const header = joinBlocks("spot-header", [
    { ...createSpotNumber(detail), height: HEADING_NUMBER_WIDTH },
    stackBlocks([
      addHeadingRole(createUserTextBlock(detail.spot.label, "heading", labelWidth), 2),
      addClassName("muted", createTextBlock(formatSubtitle(detail), "body", labelWidth)),
    ]),
    chips,
  ]);
  return { ...header, spotIds: [detail.spot.id] };
}

export function createContinuationHeader(detail: SpotDetail): Block {
  const header = joinBlocks("spot-header", [
    { ...createSpotNumber(detail), height: HEADING_NUMBER_WIDTH },
    createUserTextBlock(detail.spot.label, "subheading", HEADING_WIDTH - CHIP_COLUMN_WIDTH),
    createTextBlock(DOCUMENT_TEXT.continued, "caption", CHIP_COLUMN_WIDTH),
  ]);
  return { ...header, spotIds: [detail.spot.id] };
}

export function createCardHeader(detail: SpotDetail, width: number): Block {
  const chips = createChipRow(detail);
  const labelWidth = width - CARD_NUMBER_WIDTH - chips.width - 2 * TITLE_GAP;
  return joinBlocks("card-header", [
    createSpotNumber(detail),
    addHeadingRole(createUserTextBlock(detail.spot.label, "strong", labelWidth), 3),
    chips,
  ]);
}

/** "Neck · Archived". A removed spot has a chip that says so. */
export function formatPlacement(detail: SpotDetail): string {
  const { spot } = detail;
  const statusLabel = getSpotGroup(detail) !== "removed" && SPOT_STATUS_LABELS[spot.status];
  return compact([formatLocation(spot), statusLabel]).join(" · ");
}

export function formatSubtitle(detail: SpotDetail): string {
  const photoCountText = detail.photoCount > 0 && formatCount(detail.photoCount, "photo");
  return compact([formatPlacement(detail), photoCountText]).join(" · ");
}

function createChipRow(detail: SpotDetail): Block & { width: number } {
  const chips = createSpotChips(detail);
  return { ...joinBlocks("chip-row", chips), width: sumBy(chips, ({ width }) => width + CHIP_GAP) };
}

function addHeadingRole(block: Block, level: number): Block {
  return {
    ...block,
    content: markup`<div role="heading" aria-level="${level}">${block.content}</div>`,
  };
}
