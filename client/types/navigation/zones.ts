export type ZonesParamList = {
  /** Without `suggestionId`, it first offers the suggestions. */
  NewZone: { suggestionId?: string; shouldReturnToOpener?: boolean } | undefined;
  EditZone: { zoneId: string };
  Zone: { zoneId: string };
  /** With `shouldReturnToOpener`, it returns there through the review of any new marks. */
  ZoneCapture: { zoneId: string; shouldReturnToOpener?: boolean };
  ZoneCompare: { zoneId: string; laterPhotoId?: string };
  MarkReview: { zoneId: string; firstMarkId?: string };
  SpotLocation: { spotId: string };
};
