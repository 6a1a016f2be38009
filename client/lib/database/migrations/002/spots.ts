/**
 * Each spot keeps the number that version 1 derived from its creation order. There, only the user's
 * choice could put an older and earlier saved photo before the baseline.
 */
export const SPOTS_VERSION_2 = `
ALTER TABLE spots ADD COLUMN spotNumber INTEGER NOT NULL DEFAULT 0;
ALTER TABLE spots ADD COLUMN isBaselineChosen INTEGER NOT NULL DEFAULT 0;
ALTER TABLE spots ADD COLUMN selfCheckedAt INTEGER;
ALTER TABLE spots ADD COLUMN remeasuredWarning TEXT;
UPDATE spots SET spotNumber = (
  SELECT COUNT(*) FROM spots AS older WHERE (older.createdAt, older.rowid) <= (spots.createdAt, spots.rowid)
);
UPDATE spots SET isBaselineChosen = EXISTS (
  SELECT 1 FROM photos AS baseline JOIN photos AS older USING (spotId)
  WHERE baseline.id = spots.baselinePhotoId
    AND older.takenAt < baseline.takenAt AND older.rowid < baseline.rowid
);

CREATE TABLE visits (
  id TEXT PRIMARY KEY,
  spotId TEXT NOT NULL REFERENCES spots (id) ON DELETE CASCADE,
  visitedAt INTEGER NOT NULL,
  visitedOn TEXT NOT NULL,
  outcome TEXT NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX visitsBySpot ON visits (spotId);
`;
