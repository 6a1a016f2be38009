import { parseISO } from "date-fns";
import { range, without } from "es-toolkit";
import fc from "fast-check";

import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { ZonePhoto } from "@/types/zone";

import { getCameraPhotoDates, sequencePhotos } from "./photoSequence";

function buildZonePhoto(id: string, takenOn: string, searchStatus = "aligned"): ZonePhoto {
  return { id, takenOn, takenAt: parseISO(`${takenOn}T10:00`), searchStatus };
}

function getStatuses(photos: ZonePhoto[]) {
  return photos.map(({ id, searchStatus }) => `${id} ${searchStatus}`);
}

const STORED_PHOTOS = [
  buildZonePhoto("a", "2026-01-01", "first"),
  buildZonePhoto("b", "2026-04-01"),
  buildZonePhoto("c", "2026-07-01"),
];

describe("sequencePhotos", () => {
  it.each([
    ["2026-10-01", ["a first", "b aligned", "c aligned", "new pending"]],
    ["2026-02-01", ["a first", "new pending", "b pending", "c aligned"]],
    ["2025-01-01", ["new first", "a pending", "b aligned", "c aligned"]],
  ])("searches the neighbors of a photo that is added on %s", (takenOn, expectedStatuses) => {
    const editedPhotos = [...STORED_PHOTOS, buildZonePhoto("new", takenOn, "pending")];

    expect(getStatuses(sequencePhotos(STORED_PHOTOS, editedPhotos))).toEqual(expectedStatuses);
  });

  it("searches the successor of a deleted photo again", () => {
    const editedPhotos = without(STORED_PHOTOS, STORED_PHOTOS[1]);

    expect(getStatuses(sequencePhotos(STORED_PHOTOS, editedPhotos))).toEqual([
      "a first",
      "c pending",
    ]);
  });

  it("returns a photo to its own time once the future date before it is corrected", () => {
    const futurePhoto = buildZonePhoto("a", "2030-01-01", "first");
    const photo = {
      ...STORED_PHOTOS[1],
      ...getCameraPhotoDates([futurePhoto], STORED_PHOTOS[1].takenAt),
    };

    const [, laterPhoto] = sequencePhotos([futurePhoto, photo], [STORED_PHOTOS[0], photo]);

    expect(getCalendarDay(laterPhoto.takenAt)).toBe("2026-04-01");
  });

  it("keeps camera photos in the order in which they were taken, under any clock", () => {
    const clockTimes = fc.date({
      min: new Date(2000, 0),
      max: new Date(2040, 0),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.array(clockTimes, { maxLength: 8 }), (times) => {
        let photos = [];
        for (const [id, time] of times.entries()) {
          photos = sequencePhotos(photos, [
            ...photos,
            { id, ...getCameraPhotoDates(photos, time) },
          ]);
        }

        expect(photos.map(({ id }) => id)).toEqual(range(times.length));
        expect(photos.map(({ takenOn }) => takenOn)).toEqual(times.map(getCalendarDay));
      }),
      { seed: 1 },
    );
  });
});
