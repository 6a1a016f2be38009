import { readFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";
import { z } from "zod";

import type { Mask } from "@/lib/analysis/image/plane";

import { zonePairSchema } from "./evaluateZonePairs";

const caseSchema = z.object({ id: z.string(), group: z.string() });

const casesSchema = z.object({
  contours: z
    .array(caseSchema.extend({ image: z.string(), mask: z.string().nullable() }))
    .default([]),
  pairs: z
    .array(
      caseSchema.extend({
        baseline: z.string(),
        followUp: z.string(),
        expectedAreaPct: z.number().nullable(),
      }),
    )
    .default([]),
  zonePairs: z.array(zonePairSchema).default([]),
});
export type Cases = z.infer<typeof casesSchema>;

export async function readCases(directory: string): Promise<Cases> {
  return casesSchema.parse(JSON.parse(await readFile(path.join(directory, "cases.json"), "utf8")));
}

/** Reads an image that is white inside the spot and black outside. */
export async function readMask(filePath: string): Promise<Mask> {
  const { data, info } = await sharp(filePath)
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    data: Uint8Array.from(data, (value) => (value > 127 ? 1 : 0)),
  };
}
