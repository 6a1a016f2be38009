/** The time zone of a version 1 photo is unknown, so it keeps the day that it shows at the upgrade. */
export const PHOTOS_VERSION_2 = `
ALTER TABLE photos ADD COLUMN takenOn TEXT NOT NULL DEFAULT '';
ALTER TABLE photos ADD COLUMN conflictingPhotoId TEXT;
ALTER TABLE photos ADD COLUMN shotPath TEXT;
ALTER TABLE photos ADD COLUMN edits TEXT;
ALTER TABLE photos ADD COLUMN sourceHash TEXT;
UPDATE photos SET takenOn = date(takenAt / 1000, 'unixepoch', 'localtime');
UPDATE symptoms SET loggedAt = (SELECT takenAt FROM photos WHERE id = photoId) WHERE photoId IS NOT NULL;
`;
