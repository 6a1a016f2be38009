/** Added to each 8-bit channel before a ratio is taken, so that noise near black stays bounded. */
export const BLACK_OFFSET = 10;

/**
 * Weights of the two chroma axes against lightness. Shading and skin texture change mostly
 * lightness, whereas pigment and blood change the ratios between the channels.
 */
export const RED_GREEN_WEIGHT = 5;
export const YELLOW_BLUE_WEIGHT = 1.8;
