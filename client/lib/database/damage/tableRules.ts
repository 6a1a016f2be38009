import { isValid, lightFormat, parseISO } from "date-fns";
import { z } from "zod";

import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { PHOTO_SIZE_PX } from "@/constants/thresholds";
import { comparisonRowSchema, measurementRowSchema } from "@/lib/database/analyses";
import { entitlementRowSchema } from "@/lib/database/entitlement";
import { photoRowSchema } from "@/lib/database/photos";
import { reportRowSchema } from "@/lib/database/reports";
import { settingsRowSchema } from "@/lib/database/settings";
import {
  priorPhotoRowSchema,
  skinCheckRowSchema,
  skinCheckStepRowSchema,
} from "@/lib/database/skinChecks";
import { spotLocationRowSchema } from "@/lib/database/spotLocations";
import { spotRowSchema } from "@/lib/database/spots";
import { symptomRowSchema } from "@/lib/database/symptoms";
import { visitRowSchema } from "@/lib/database/visits";
import { zoneAlignmentRowSchema } from "@/lib/database/zoneAlignments";
import { markRowSchema, zonePhotoRowSchema, zoneRowSchema } from "@/lib/database/zones";
import type { SqlValue } from "@/types/services";
import { DEFAULT_SETTINGS } from "@/types/settings";

import { damagedRecordRowSchema } from "./damagedRecords";

export type StoredRow = Record<string, SqlValue>;

export interface TableRules {
  rowSchema: z.ZodObject;
  /**
   * "user": salvaged and reported. "analysis": salvaged and remeasured. "cache": deleted, because
   * the app derives or fetches it again.
   */
  origin: "user" | "analysis" | "cache";
}

/** A test fails until every table of the schema has an entry. */
export const TABLE_RULES: Record<string, TableRules> = {
  spots: { rowSchema: spotRowSchema, origin: "user" },
  photos: { rowSchema: photoRowSchema, origin: "user" },
  symptoms: { rowSchema: symptomRowSchema, origin: "user" },
  visits: { rowSchema: visitRowSchema, origin: "user" },
  zones: { rowSchema: zoneRowSchema, origin: "user" },
  zonePhotos: { rowSchema: zonePhotoRowSchema, origin: "user" },
  marks: { rowSchema: markRowSchema, origin: "user" },
  spotLocations: { rowSchema: spotLocationRowSchema, origin: "user" },
  reports: { rowSchema: reportRowSchema, origin: "user" },
  settings: { rowSchema: settingsRowSchema, origin: "user" },
  measurements: { rowSchema: measurementRowSchema, origin: "analysis" },
  comparisons: { rowSchema: comparisonRowSchema, origin: "analysis" },
  zoneAlignments: { rowSchema: zoneAlignmentRowSchema, origin: "cache" },
  skinChecks: { rowSchema: skinCheckRowSchema, origin: "cache" },
  skinCheckSteps: { rowSchema: skinCheckStepRowSchema, origin: "cache" },
  skinCheckPriorPhotos: { rowSchema: priorPhotoRowSchema, origin: "cache" },
  entitlement: { rowSchema: entitlementRowSchema, origin: "cache" },
  damagedRecords: { rowSchema: damagedRecordRowSchema, origin: "cache" },
};

/** By column name. Each errs toward caution: the lock stays on, and a symptom stays a symptom. */
const NAMED_FALLBACKS: Record<string, SqlValue | undefined> = {
  label: RECOVERY_TEXT.fallbackName,
  name: RECOVERY_TEXT.fallbackName,
  bodyArea: "other",
  side: "none",
  status: "active",
  reminderMonths: 3,
  source: "library",
  cameraFacing: "back",
  cropFraction: 1,
  widthPx: PHOTO_SIZE_PX,
  aspectRatio: 1,
  searchStatus: "pending",
  kind: "worrying",
  outcome: "examined",
  overexposure: "none",
  meanLab: "[0,0,0]",
  reminderHour: DEFAULT_SETTINGS.reminderHour,
  isAppLockEnabled: 1,
};

/** The values to try, in order, for an invalid column of `row`. */
export function listFallbacks(columnName: string, row: StoredRow): SqlValue[] {
  const fallback = NAMED_FALLBACKS[columnName] ?? getDerivedFallback(columnName, row);
  return [...(fallback === undefined ? [] : [fallback]), null, 0, "[]"];
}

/** A timestamp and its calendar day restore each other. */
function getDerivedFallback(columnName: string, row: StoredRow): SqlValue | undefined {
  if (columnName === "spotNumber") return row.rowId;
  if (columnName.endsWith("On")) {
    const date = new Date(row[columnName.replace(/On$/, "At")] ?? NaN);
    return lightFormat(isValid(date) ? date : 0, "yyyy-MM-dd");
  }
  if (columnName.endsWith("At")) {
    const date = parseISO(String(row[columnName.replace(/At$/, "On")]));
    return isValid(date) ? date.getTime() : undefined;
  }
  return /^(notes?|report(PersonName|History))$|Path$/.test(columnName) ? "" : undefined;
}
