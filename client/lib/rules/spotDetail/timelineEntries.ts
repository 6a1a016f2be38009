import { groupBy, sortBy } from "es-toolkit";

import type { TimelinePhoto } from "@/types/spotViews";
import { type Symptom, SYMPTOM_KINDS, type SymptomKind } from "@/types/symptom";
import type { Visit } from "@/types/visit";

interface EntryFields {
  key: string;
  date: Date;
  symptomKinds: SymptomKind[];
}

export type PhotoEntry = EntryFields & { type: "photo"; photo: TimelinePhoto };
export type SymptomEntry = EntryFields & { type: "symptomsLogged" | "symptomsCleared" };
export type VisitEntry = { type: "visit"; key: string; date: Date; visit: Visit };
export type TimelineEntry = PhotoEntry | SymptomEntry | VisitEntry;

/**
 * Returns the entries newest first. A symptom that was logged with a photo is part of that photo's
 * entry, and symptoms that were logged or cleared at the same time share one entry.
 */
export function getTimelineEntries(
  photos: TimelinePhoto[],
  symptoms: Symptom[],
  visits: Visit[] = [],
): TimelineEntry[] {
  const symptomsByPhotoId = groupBy(symptoms, ({ photoId }) => photoId ?? "");
  const photoEntries = photos.map((photo): PhotoEntry => ({
    type: "photo",
    key: photo.id,
    date: photo.takenAt,
    photo,
    symptomKinds: getDistinctKinds(symptomsByPhotoId[photo.id] ?? []),
  }));
  const loggedEvents = symptoms.flatMap(({ kind, photoId, loggedAt }) =>
    photoId === null ? [{ kind, date: loggedAt }] : [],
  );
  const clearedEvents = symptoms.flatMap(({ kind, clearedAt }) =>
    clearedAt === null ? [] : [{ kind, date: clearedAt }],
  );

  const entries = [
    ...photoEntries,
    ...groupEvents("symptomsLogged", loggedEvents),
    ...groupEvents("symptomsCleared", clearedEvents),
    ...visits.map((visit): VisitEntry => ({
      type: "visit",
      key: visit.id,
      date: visit.visitedAt,
      visit,
    })),
  ];
  return sortBy(entries, [({ date }) => date.getTime()]).reverse();
}

function groupEvents(
  type: SymptomEntry["type"],
  events: { kind: SymptomKind; date: Date }[],
): SymptomEntry[] {
  const groups = groupBy(events, ({ date }) => `${type}:${date.getTime()}`);
  return Object.entries(groups).map(([key, group]) => ({
    type,
    key,
    date: group[0].date,
    symptomKinds: getDistinctKinds(group),
  }));
}

function getDistinctKinds(items: { kind: SymptomKind }[]): SymptomKind[] {
  return SYMPTOM_KINDS.filter((kind) => items.some((item) => item.kind === kind));
}
