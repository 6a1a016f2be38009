export const ANALYSES_VERSION_2 = "";
