import type { EditorKind } from "@/types/photoEdits";

export interface CaptureParams {
  spotId: string;
  /** Saving the photo returns to the screen that opened Capture, instead of opening SpotDetail. */
  shouldReturnToOpener?: boolean;
}

export type PhotosParamList = {
  PhotoDetail: { spotId: string; photoId: string };
  /** `editor` defaults to "crop". */
  EditPhoto: { spotId: string; photoId: string; editor?: EditorKind };
  /** Opens the picker itself. */
  ImportPhotos: { spotId: string };
  Capture: CaptureParams;
  Review: CaptureParams;
};
