/**
 * Each location photo becomes a zone with its spot's id, one photo with the id in its file name
 * (`locations/<uuid>.jpg`), and the spot's marker. A stored report embedded it, and so depends on it.
 */
export const ZONES_VERSION_2 = `
CREATE TABLE zones (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  bodyArea TEXT NOT NULL,
  side TEXT NOT NULL,
  reminderMonths INTEGER NOT NULL,
  suggestionId TEXT,
  selfCheckedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE zonePhotos (
  id TEXT PRIMARY KEY,
  zoneId TEXT NOT NULL REFERENCES zones (id) ON DELETE CASCADE,
  takenAt INTEGER NOT NULL,
  takenOn TEXT NOT NULL,
  filePath TEXT NOT NULL,
  thumbnailPath TEXT,
  aspectRatio REAL NOT NULL,
  searchStatus TEXT NOT NULL
);
CREATE INDEX zonePhotosByZone ON zonePhotos (zoneId, takenAt);

CREATE TABLE zoneAlignments (
  zonePhotoId TEXT PRIMARY KEY REFERENCES zonePhotos (id) ON DELETE CASCADE,
  earlierPhotoId TEXT NOT NULL REFERENCES zonePhotos (id) ON DELETE CASCADE,
  mapping TEXT NOT NULL
);
CREATE INDEX zoneAlignmentsByEarlierPhoto ON zoneAlignments (earlierPhotoId);

CREATE TABLE marks (
  id TEXT PRIMARY KEY,
  zonePhotoId TEXT NOT NULL REFERENCES zonePhotos (id) ON DELETE CASCADE,
  position TEXT NOT NULL,
  earlierPhotoId TEXT REFERENCES zonePhotos (id) ON DELETE SET NULL,
  earlierPosition TEXT NOT NULL,
  strength REAL NOT NULL,
  answer TEXT
);
CREATE INDEX marksByPhoto ON marks (zonePhotoId);
CREATE INDEX marksByEarlierPhoto ON marks (earlierPhotoId);

CREATE TABLE spotLocations (
  spotId TEXT NOT NULL REFERENCES spots (id) ON DELETE CASCADE,
  zonePhotoId TEXT NOT NULL REFERENCES zonePhotos (id) ON DELETE CASCADE,
  marker TEXT NOT NULL,
  PRIMARY KEY (spotId, zonePhotoId)
);
CREATE INDEX spotLocationsByPhoto ON spotLocations (zonePhotoId);

INSERT INTO zones (id, name, bodyArea, side, reminderMonths, createdAt, updatedAt)
  SELECT id, label, bodyArea, side, 0, createdAt, updatedAt FROM spots
  WHERE json_valid(locationPhoto) ORDER BY rowid;
INSERT INTO zonePhotos (id, zoneId, takenAt, takenOn, filePath, aspectRatio, searchStatus)
  SELECT substr(locationPhoto ->> 'filePath', length('locations/') + 1, 36), id, updatedAt,
         date(updatedAt / 1000, 'unixepoch', 'localtime'),
         locationPhoto ->> 'filePath', locationPhoto ->> 'aspectRatio', 'first'
  FROM spots WHERE json_valid(locationPhoto);
INSERT INTO spotLocations (spotId, zonePhotoId, marker)
  SELECT spots.id, zonePhotos.id, locationPhoto -> 'marker'
  FROM spots JOIN zonePhotos ON zoneId = spots.id;
ALTER TABLE spots DROP COLUMN locationPhoto;

ALTER TABLE reports ADD COLUMN zonePhotoIds TEXT NOT NULL DEFAULT '[]';
UPDATE reports SET zonePhotoIds = (
  SELECT json_group_array(id) FROM zonePhotos WHERE instr(reports.spotIds, zoneId) > 0
);
`;
