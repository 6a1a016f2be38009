export const ANALYSES_VERSION_2 = `
ALTER TABLE comparisons ADD COLUMN hasLocalLightening INTEGER NOT NULL DEFAULT 0;
ALTER TABLE comparisons ADD COLUMN hasOutlineChange INTEGER NOT NULL DEFAULT 0;
ALTER TABLE comparisons ADD COLUMN overexposure TEXT NOT NULL DEFAULT 'none';
`;
