export const SKIN_CHECKS_VERSION_2 = "";
