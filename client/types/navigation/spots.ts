export type SpotsParamList = {
  SpotDetail: { spotId: string };
  Compare: { spotId: string };
};
