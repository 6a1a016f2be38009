/** Side of the stored square photo. */
export const PHOTO_SIZE_PX = 1024;
/** Side of the stored copy that lists and the analysis read. */
export const THUMBNAIL_SIZE_PX = 256;
/** Side of the camera frame that live hints read. */
export const HINT_FRAME_SIZE_PX = 96;

/** Bounds of the mean luminance (0–255) of a well-exposed photo. */
export const MIN_LUMINANCE = 60;
export const MAX_LUMINANCE = 200;

export const MIN_SHARPNESS = 0.4;
/** Below this sharpness, blur alone makes a photo unusable. */
export const SEVERE_BLUR_SHARPNESS = 0.2;

/** Largest centroid offset, as a fraction of the frame width, that counts as centered. */
export const MAX_CENTER_OFFSET = 0.1;

export const MIN_CONTOUR_CONFIDENCE = 0.5;
export const MIN_COMPARABILITY = 0.5;

export const MIN_IMPORT_SIDE_PX = 200;
export const MAX_IMPORT_MEGAPIXELS = 210;
export const MAX_REPORT_PHOTO_COUNT = 200;

/** From a ruler's smallest mark to its usual full length. */
export const MIN_RULER_LENGTH_MM = 1;
export const MAX_RULER_LENGTH_MM = 300;

export const FREE_TREND_PHOTO_LIMIT = 3;
