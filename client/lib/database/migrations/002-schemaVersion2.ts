/** The time zone of a version 1 photo is unknown, so it keeps the day that it shows at the upgrade. */
const PHOTO_DATES = `
ALTER TABLE photos ADD COLUMN takenOn TEXT NOT NULL DEFAULT '';
ALTER TABLE photos ADD COLUMN conflictingPhotoId TEXT;
UPDATE photos SET takenOn = date(takenAt / 1000, 'unixepoch', 'localtime');
UPDATE symptoms SET loggedAt = (SELECT takenAt FROM photos WHERE id = photoId) WHERE photoId IS NOT NULL;
`;

/** In version 1, only the user's choice could put an older and earlier saved photo before the baseline. */
const BASELINE_CHOICE = `
ALTER TABLE spots ADD COLUMN isBaselineChosen INTEGER NOT NULL DEFAULT 0;
UPDATE spots SET isBaselineChosen = EXISTS (
  SELECT 1 FROM photos AS baseline JOIN photos AS older USING (spotId)
  WHERE baseline.id = spots.baselinePhotoId
    AND older.takenAt < baseline.takenAt AND older.rowid < baseline.rowid
);
`;

export const SCHEMA_VERSION_2 = [PHOTO_DATES, BASELINE_CHOICE].join("");
