export interface CaptureParams {
  spotId: string;
  /** Saving the photo returns to the screen that opened Capture, instead of opening SpotDetail. */
  shouldReturnToOpener?: boolean;
}

export type PhotosParamList = {
  PhotoDetail: { spotId: string; photoId: string };
  Capture: CaptureParams;
  Review: CaptureParams;
};
