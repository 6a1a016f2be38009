import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
import { snapTapToBody } from "@/lib/rules/body/bodySilhouette";

import { LARGE_SAMPLE_SPOTS } from "./largeSample";
import { EDGE_CASE_SPOTS, ELEVATED_SPOT, LOW_SPOT, OVERDUE_MODERATE_SPOT } from "./sampleSpots";

const PINNED_SPOTS = [
  ELEVATED_SPOT,
  LOW_SPOT,
  OVERDUE_MODERATE_SPOT,
  ...EDGE_CASE_SPOTS,
  ...LARGE_SAMPLE_SPOTS,
].filter(({ pin }) => pin);

describe.each(PINNED_SPOTS)(
  "the pin of $label",
  ({ pin, bodyArea = "upperBack", side = "left" }) => {
    it("is on the body", () => {
      expect(snapTapToBody(pin.position, 1)).toEqual(pin.position);
    });

    it("agrees with its body area and side", () => {
      expect(getBodyRegion(pin)).toEqual({ bodyArea, side });
    });
  },
);
