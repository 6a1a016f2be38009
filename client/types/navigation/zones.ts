export type ZonesParamList = {
  LocationPhoto: { spotId: string };
};
