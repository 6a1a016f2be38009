export type SpotsParamList = {
  SpotDetail: { spotId: string };
  Compare: { spotId: string };
  /** Without `visitId`, it adds a visit. */
  Visit: { spotId: string; visitId?: string };
};
