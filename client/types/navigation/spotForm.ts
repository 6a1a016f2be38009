import type { BodyPin } from "@/types/spot";
import type { SpotOrigin } from "@/types/zone";

export interface NewSpotParams {
  pin?: BodyPin;
  origin?: SpotOrigin;
  /** Saving the first photo returns to the screen that opened the form. */
  shouldReturnToOpener?: boolean;
  /** Saving returns to the opener, which moves a photo into the new spot. */
  shouldSkipCapture?: boolean;
}

export type SpotFormParamList = {
  NewSpot: NewSpotParams | undefined;
  EditSpot: { spotId: string };
};
