import { compact } from "es-toolkit";

import { formatCount } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { formatLocation, SPOT_STATUS_LABELS } from "@/constants/text/spot";
import type { SpotDetail } from "@/types/spotViews";

import { CHIP_COLUMN_WIDTH, createChip, createSpotNumber, getLatestStatus } from "../chips";
import {
  addClassName,
  type Block,
  createTextBlock,
  createUserTextBlock,
  joinBlocks,
  stackBlocks,
} from "../layout/blocks";
import { CONTENT_WIDTH, ITEM_GAP } from "../layout/metrics";
import { markup } from "../markup";

export const HEADING_NUMBER_WIDTH = 34;
const LABEL_WIDTH = CONTENT_WIDTH - HEADING_NUMBER_WIDTH - CHIP_COLUMN_WIDTH - 2 * ITEM_GAP;

export function createSpotHeader(detail: SpotDetail): Block {
  const { spot, photoCount } = detail;
  const subtitle = compact([
    formatLocation(spot),
    photoCount > 0 && formatCount(photoCount, "photo"),
    SPOT_STATUS_LABELS[spot.status],
  ]).join(" · ");
  const label = createUserTextBlock(spot.label, "heading", LABEL_WIDTH);

  return joinBlocks("spot-header", [
    { ...createSpotNumber(detail), height: HEADING_NUMBER_WIDTH },
    stackBlocks([
      { ...label, content: markup`<div role="heading" aria-level="2">${label.content}</div>` },
      addClassName("muted", createTextBlock(subtitle, "body", LABEL_WIDTH)),
    ]),
    createChip(getLatestStatus(detail)),
  ]);
}

export function createContinuationHeader(detail: SpotDetail): Block {
  return joinBlocks("spot-header", [
    { ...createSpotNumber(detail), height: HEADING_NUMBER_WIDTH },
    createUserTextBlock(detail.spot.label, "subheading", LABEL_WIDTH),
    createTextBlock(DOCUMENT_TEXT.continued, "caption", CHIP_COLUMN_WIDTH),
  ]);
}
