/** Timestamps are epoch milliseconds, booleans are 0 or 1, and structured values are JSON text. */
export const INITIAL_SCHEMA = `
CREATE TABLE spots (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  bodyArea TEXT NOT NULL,
  side TEXT NOT NULL,
  notes TEXT NOT NULL,
  reminderMonths INTEGER NOT NULL,
  pin TEXT,
  status TEXT NOT NULL,
  baselinePhotoId TEXT REFERENCES photos (id) DEFERRABLE INITIALLY DEFERRED,
  locationPhoto TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX spotsByCreatedAt ON spots (createdAt);
CREATE INDEX spotsByBaseline ON spots (baselinePhotoId);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  spotId TEXT NOT NULL REFERENCES spots (id) ON DELETE CASCADE,
  takenAt INTEGER NOT NULL,
  filePath TEXT NOT NULL,
  thumbnailPath TEXT NOT NULL,
  widthPx INTEGER NOT NULL,
  source TEXT NOT NULL,
  note TEXT NOT NULL,
  cameraZoom REAL NOT NULL,
  isTorchOn INTEGER NOT NULL,
  cameraFacing TEXT NOT NULL,
  cropFraction REAL NOT NULL,
  sizeReference TEXT
);
CREATE INDEX photosBySpot ON photos (spotId, takenAt);

CREATE TABLE measurements (
  photoId TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
  isTraced INTEGER NOT NULL,
  contourConfidence REAL NOT NULL,
  luminance REAL NOT NULL,
  sharpness REAL NOT NULL,
  centerOffset REAL NOT NULL,
  areaRatio REAL NOT NULL,
  irregularity REAL NOT NULL,
  algorithmVersion INTEGER NOT NULL,
  meanLab TEXT NOT NULL,
  seedPoint TEXT,
  contour TEXT NOT NULL
);
CREATE INDEX measurementsByVersion ON measurements (algorithmVersion);

CREATE TABLE comparisons (
  photoId TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
  relativeAreaPct REAL,
  colorDeltaE REAL,
  framingRatio REAL NOT NULL,
  comparability REAL NOT NULL,
  isScaleVerified INTEGER NOT NULL,
  hasLocalDarkening INTEGER NOT NULL,
  hasSpread INTEGER NOT NULL,
  alignment TEXT
);

CREATE TABLE symptoms (
  id TEXT PRIMARY KEY,
  spotId TEXT NOT NULL REFERENCES spots (id) ON DELETE CASCADE,
  photoId TEXT REFERENCES photos (id) ON DELETE SET NULL,
  kind TEXT NOT NULL,
  loggedAt INTEGER NOT NULL,
  clearedAt INTEGER
);
CREATE INDEX symptomsBySpot ON symptoms (spotId);
CREATE INDEX symptomsByPhoto ON symptoms (photoId);

CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  spotIds TEXT NOT NULL,
  photoIds TEXT NOT NULL,
  includeMeasurements INTEGER NOT NULL,
  includeTrends INTEGER NOT NULL,
  filePath TEXT NOT NULL,
  isSummaryOnly INTEGER NOT NULL
);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  isPro INTEGER NOT NULL,
  productId TEXT,
  kind TEXT NOT NULL,
  expiresAt INTEGER,
  lastCheckedAt INTEGER NOT NULL
);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  disclaimerAcceptedAt INTEGER,
  reminderHour INTEGER NOT NULL,
  overlayGhost INTEGER NOT NULL,
  isLiveHintsEnabled INTEGER NOT NULL,
  captureTimerSeconds INTEGER NOT NULL,
  isVoiceEnabled INTEGER NOT NULL,
  isAutoShutterEnabled INTEGER NOT NULL,
  isAppLockEnabled INTEGER NOT NULL,
  isRecoveryKeyConfirmed INTEGER NOT NULL,
  lastBackupAt INTEGER,
  backupPromptDismissedAt INTEGER
);
`;
