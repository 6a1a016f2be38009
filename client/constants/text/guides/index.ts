import type { Guide, GuideTopic } from "@/types/guide";

import { DISCLAIMER_GUIDE } from "./disclaimer";
import { MEASUREMENTS_GUIDE } from "./measurements";
import { PHOTOS_GUIDE } from "./photos";
import { SKIN_AREAS_GUIDE } from "./skinAreas";
import { WHAT_TO_LOOK_FOR_GUIDE } from "./whatToLookFor";

export const GUIDES: Record<GuideTopic, Guide> = {
  whatToLookFor: WHAT_TO_LOOK_FOR_GUIDE,
  photos: PHOTOS_GUIDE,
  skinAreas: SKIN_AREAS_GUIDE,
  measurements: MEASUREMENTS_GUIDE,
  disclaimer: DISCLAIMER_GUIDE,
};

export const GUIDE_TEXT = {
  pictureNote: "These pictures are drawn. Real spots vary far more.",
  moreGuides: "More guides",
} as const;
