export type LocationParamList = {
  LocationPhoto: { spotId: string };
};
