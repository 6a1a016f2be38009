import type { BodyPin } from "@/types/spot";

export type SpotFormParamList = {
  NewSpot: { pin?: BodyPin } | undefined;
  EditSpot: { spotId: string };
};
