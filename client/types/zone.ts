import { z } from "zod";

import { calendarDaySchema } from "./calendarDay";
import { pointSchema } from "./geometry";
import { spotFormSchema } from "./spot";
import { zoneMappingSchema } from "./zoneAnalysis";

/** A series of dated wide photos of one part of the body. Users read "skin area". */
export const zoneSchema = spotFormSchema
  .pick({ bodyArea: true, side: true, reminderMonths: true })
  .extend({
    id: z.uuid(),
    name: spotFormSchema.shape.label,
    /** The suggested zone that it was created from; null for one that the user defined. */
    suggestionId: z.string().nullable(),
    /** When the user last chose "Looked, no change". */
    selfCheckedAt: z.date().nullable(),
    createdAt: z.date(),
    updatedAt: z.date(),
  });
export type Zone = z.infer<typeof zoneSchema>;

/** The fields that the user edits. */
export const zoneFormSchema = zoneSchema.pick({
  name: true,
  bodyArea: true,
  side: true,
  reminderMonths: true,
});
export type ZoneFormValues = z.infer<typeof zoneFormSchema>;

export const zonePhotoSchema = z.object({
  id: z.uuid(),
  zoneId: z.uuid(),
  /** Orders the photos. It is never displayed, and follows `takenOn` only under a correct clock. */
  takenAt: z.date(),
  takenOn: calendarDaySchema,
  filePath: z.string(),
  /** Null for a photo that was a version 1 location photo. */
  thumbnailPath: z.string().nullable(),
  /** Width divided by height. */
  aspectRatio: z.number().positive(),
  /** The state of the search for marks that the previous photo lacks. */
  searchStatus: z.enum(["first", "pending", "aligned", "unaligned"]),
});
export type ZonePhoto = z.infer<typeof zonePhotoSchema>;

/** The result of a photo's search. It is derived data, which no backup holds. */
export const zoneAlignmentSchema = z.object({
  zonePhotoId: z.uuid(),
  earlierPhotoId: z.uuid(),
  mapping: zoneMappingSchema,
});
export type ZoneAlignment = z.infer<typeof zoneAlignmentSchema>;

/** A mark that was not found in an earlier photo. Points are fractions of a photo's width and height. */
export const markSchema = z.object({
  id: z.uuid(),
  zonePhotoId: z.uuid(),
  position: pointSchema,
  /** Null once that photo is deleted. */
  earlierPhotoId: z.uuid().nullable(),
  earlierPosition: pointSchema,
  strength: z.number(),
  /** Null until the user answers. */
  answer: z.enum(["tracked", "dismissed"]).nullable(),
});
export type Mark = z.infer<typeof markSchema>;

/** A spot's position on one zone photo. */
export const spotLocationSchema = z.object({
  spotId: z.uuid(),
  zonePhotoId: z.uuid(),
  marker: pointSchema,
});
export type SpotLocation = z.infer<typeof spotLocationSchema>;

export type ZonePoint = Omit<SpotLocation, "spotId">;

/** The fields that display a zone photo. */
export type ZonePhotoFile = Pick<ZonePhoto, "filePath" | "thumbnailPath" | "aspectRatio">;

export type LocationPhoto = SpotLocation &
  Pick<ZonePhoto, "zoneId" | "filePath" | "thumbnailPath" | "aspectRatio">;

/** A zone with the values that are derived on read, as lists show it. */
export interface ZoneOverview {
  zone: Zone;
  latestPhoto: ZonePhoto | null;
  photoCount: number;
  /** The spots that have a location on any of its photos. */
  spotCount: number;
  unansweredMarkCount: number;
  /** A photo has not been searched for new marks yet. */
  isSearchPending: boolean;
  nextReminderAt: Date | null;
  isOverdue: boolean;
}

export interface CheckedZonePhoto extends ZonePhoto {
  isFileMissing: boolean;
  /** The marks that its search listed, answered or not. */
  markCount: number;
}

/** `points` has the mark on its own photo, and on each later one that aligns. */
export type UnansweredMark = Mark & { points: ZonePoint[] };

export interface ZoneDetail extends ZoneOverview {
  /** Oldest first. */
  photos: CheckedZonePhoto[];
  /** Most distinct first. */
  unansweredMarks: UnansweredMark[];
  locations: SpotLocation[];
}

/** The point on a zone photo from which the user started a new spot. */
export interface SpotOrigin extends ZonePoint {
  zoneId: string;
  /** Set when the search listed the point as a new mark. */
  markId?: string;
}
