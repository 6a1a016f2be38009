export const RECOVERY_VERSION_2 = `
CREATE TABLE damagedRecords (
  tableName TEXT NOT NULL,
  recordId TEXT NOT NULL,
  spotId TEXT REFERENCES spots (id) ON DELETE CASCADE,
  columnNames TEXT NOT NULL,
  isRemoved INTEGER NOT NULL,
  PRIMARY KEY (tableName, recordId)
);

CREATE TABLE pendingErasure (id INTEGER PRIMARY KEY CHECK (id = 1));
`;
