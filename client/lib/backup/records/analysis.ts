import { z } from "zod";

import { backupFraction, backupPoint } from "./common";

export const measurementRecordSchema = z.object({
  contour: z.array(backupPoint),
  seedPoint: backupPoint.nullable(),
  isTraced: z.boolean(),
  contourConfidence: backupFraction,
  luminance: z.number().min(0).max(255),
  sharpness: backupFraction,
  centerOffset: z.number().min(0),
  areaRatio: backupFraction,
  meanLab: z.tuple([z.number(), z.number(), z.number()]),
  irregularity: z.number().min(0),
  algorithmVersion: z.int(),
});

export const comparisonRecordSchema = z.object({
  relativeAreaPct: z.number().nullable(),
  colorDeltaE: z.number().nullable(),
  framingRatio: z.number().min(0),
  comparability: backupFraction,
  isScaleVerified: z.boolean(),
  alignment: z
    .object({
      scale: z.number().positive(),
      rotationRadians: z.number(),
      translation: backupPoint,
      isMirrored: z.boolean().default(false),
    })
    .nullable(),
  hasLocalDarkening: z.boolean(),
  hasLocalLightening: z.boolean().default(false),
  hasSpread: z.boolean(),
  hasShapeChange: z.boolean().default(false),
  overexposure: z.enum(["none", "baseline", "followUp"]).default("none"),
});
