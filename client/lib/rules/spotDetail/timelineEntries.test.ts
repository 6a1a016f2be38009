import fc from "fast-check";

import type { TimelinePhoto } from "@/types/spotViews";
import { SYMPTOM_KINDS, type Symptom } from "@/types/symptom";

import { getTimelineEntries } from "./timelineEntries";

const photo = { id: "photo", takenAt: new Date(5) } as TimelinePhoto;

function buildSymptom(fields: Partial<Symptom>): Symptom {
  const defaults = { id: "symptom", spotId: "spot", photoId: null, clearedAt: null };
  return { ...defaults, kind: "itchy", loggedAt: new Date(1), ...fields };
}

const symptomsArbitrary = fc.array(
  fc
    .record({
      kind: fc.constantFrom(...SYMPTOM_KINDS),
      photoId: fc.constantFrom(null, photo.id),
      loggedAt: fc.nat(9).map((time) => new Date(time)),
      clearedAt: fc.option(fc.nat(9).map((time) => new Date(time))),
    })
    .map(buildSymptom),
);

it("attaches a symptom to the entry of its photo", () => {
  const entries = getTimelineEntries([photo], [buildSymptom({ photoId: photo.id })]);

  expect(entries).toMatchObject([{ type: "photo", symptomKinds: ["itchy"] }]);
});

it("lists the clearing of a symptom above its logging at an equal time", () => {
  const entries = getTimelineEntries([], [buildSymptom({ clearedAt: new Date(1) })]);

  expect(entries.map(({ type }) => type)).toEqual(["symptomsCleared", "symptomsLogged"]);
});

it("orders the entries newest first", () => {
  fc.assert(
    fc.property(symptomsArbitrary, (symptoms) => {
      const times = getTimelineEntries([photo], symptoms).map(({ date }) => date.getTime());
      expect(times).toEqual([...times].sort((a, b) => b - a));
    }),
    { seed: 1 },
  );
});

it("gives each entry a unique key", () => {
  fc.assert(
    fc.property(symptomsArbitrary, (symptoms) => {
      const keys = getTimelineEntries([photo], symptoms).map(({ key }) => key);
      expect(new Set(keys).size).toBe(keys.length);
    }),
    { seed: 1 },
  );
});
