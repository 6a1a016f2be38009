/** The skin check in progress. `skinCheckPriorPhotos` lists the spot and zone photos at its start. */
export const SKIN_CHECKS_VERSION_2 = `
CREATE TABLE skinChecks (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  startedAt INTEGER NOT NULL,
  revisitedStepKey TEXT
);

CREATE TABLE skinCheckSteps (
  spotId TEXT UNIQUE REFERENCES spots (id) ON DELETE CASCADE,
  zoneId TEXT UNIQUE REFERENCES zones (id) ON DELETE CASCADE,
  answer TEXT,
  previousSelfCheckedAt INTEGER
);

CREATE TABLE skinCheckPriorPhotos (photoId TEXT PRIMARY KEY);
`;
