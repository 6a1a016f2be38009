/** Increment when a change to the analysis alters its results; stored photos are then remeasured. */
export const ALGORITHM_VERSION = 2;
