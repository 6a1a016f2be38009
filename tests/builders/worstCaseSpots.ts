import { range } from "es-toolkit";

import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "@/types/spot";
import { SYMPTOM_KINDS } from "@/types/symptom";

import type { PhotoValues, SpotValues } from "./reportContent";

/** Repeated to the maximum length of a label or a note. */
export const DEMANDING_TEXTS = [
  `<script>alert("x")</script> 'quoted' & <img src=x> `,
  "Noticed after the summer, and it seems a little darker at the upper edge. ",
  "شامة على الكتف الأيسر، تغير لونها قليلا. ",
  "👩‍⚕️🩹😀 ",
  "W",
  "WWWWWWWWWWWWWWWWWWWWWWWWWWW ",
  "a\n",
  "\u202eright-to-left override ",
  "\ufdfd",
  "\u{1242b}",
  "⸻",
  "左肩のほくろ。",
  "ௌஔ ",
];

export function repeatToLength(text: string, length: number): string {
  return [...text.repeat(length)].slice(0, length).join("");
}

const CHANGED: PhotoValues = {
  comparison: {
    relativeAreaPct: 1240,
    colorDeltaE: 14,
    hasLocalDarkening: true,
    hasLocalLightening: true,
    hasShapeChange: true,
    hasSpread: true,
    isScaleVerified: false,
  },
  measurement: { isTraced: true },
};
const SCALED: PhotoValues = { sizeReference: { frameWidthMm: 20, coin: null } };

const HISTORIES: SpotValues[] = [
  { photos: [SCALED, {}, {}, CHANGED], symptomKinds: [...SYMPTOM_KINDS] },
  { photos: [{}] },
  { photos: [{}, { comparison: { isScaleVerified: false } }] },
  {
    photos: [{}, SCALED, CHANGED, { measurement: { luminance: 20, sharpness: 0.1, areaRatio: 0 } }],
    baselineIndex: 1,
    symptomKinds: ["itchy"],
    marker: [0.3, 0.4],
  },
  { photos: [] },
  {
    photos: [{}, { comparison: { relativeAreaPct: 12 } }],
    isImageMissing: true,
    status: "archived",
  },
  { photos: range(45).map(() => SCALED) },
  { photos: [{}, {}] },
  { status: "removed", visits: [{ visitedOn: "2026-06-01", outcome: "removed", note: "Healed." }] },
];

/** Spots that combine the longest texts with every kind of photo history. */
export function buildWorstCaseSpots(spotCount: number): SpotValues[] {
  return range(spotCount).map((index) => {
    const text = DEMANDING_TEXTS[index % DEMANDING_TEXTS.length];
    return {
      ...HISTORIES[index % HISTORIES.length],
      label: repeatToLength(text, MAX_LABEL_LENGTH),
      notes: repeatToLength(text, index % 2 === 0 ? MAX_NOTE_LENGTH : MAX_LABEL_LENGTH),
      pin: {
        view: index % 4 === 0 ? "front" : "back",
        position: [0.36 + ((index * 7) % 28) / 100, 0.2 + ((index * 11) % 30) / 100],
      },
    };
  });
}
