import fc from "fast-check";

import type { Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

import { getSkinCheckProgress, selectDueSpots } from "./skinCheck";

function buildOverview(id: string, spot: Partial<Spot> = {}, fields: Partial<SpotOverview> = {}) {
  return {
    spot: { id, bodyArea: "arm", pin: null, ...spot },
    spotNumber: 1,
    photoCount: 1,
    isOverdue: true,
    photoRestriction: null,
    ...fields,
  } as SpotOverview;
}

function getIds(overviews: SpotOverview[]) {
  return overviews.map(({ spot }) => spot.id);
}

describe("selectDueSpots", () => {
  it("omits spots that are not overdue or take no photos", () => {
    const overviews = [
      buildOverview("due"),
      buildOverview("notDue", {}, { isOverdue: false }),
      buildOverview("restricted", {}, { photoRestriction: "overFreeLimit" }),
    ];

    expect(getIds(selectDueSpots(overviews))).toEqual(["due"]);
  });

  it("orders by body area, then by the height of the pin", () => {
    const overviews = [
      buildOverview("foot", { bodyArea: "foot" }),
      buildOverview("unpinnedArm"),
      buildOverview("wrist", { pin: { view: "front", position: [0.2, 0.5] } }),
      buildOverview("elbow", { pin: { view: "back", position: [0.3, 0.4] } }),
      buildOverview("head", { bodyArea: "head" }),
    ];

    const expectedIds = ["head", "elbow", "wrist", "unpinnedArm", "foot"];
    expect(getIds(selectDueSpots(overviews))).toEqual(expectedIds);
  });
});

describe("getSkinCheckProgress", () => {
  const initialSpots = [buildOverview("first"), buildOverview("second")];

  it("counts a skipped spot as photographed once it has a new photo", () => {
    const overviews = [buildOverview("first", {}, { photoCount: 2 }), initialSpots[1]];

    const { photographed, skipped } = getSkinCheckProgress(initialSpots, overviews, ["first"]);

    expect([getIds(photographed), skipped]).toEqual([["first"], []]);
  });

  it("drops a spot that was deleted or archived during the check", () => {
    const overviews = [buildOverview("second", {}, { photoRestriction: "archived" })];

    expect(getSkinCheckProgress(initialSpots, overviews, []).totalCount).toBe(0);
  });

  it("puts every spot in exactly one group", () => {
    const outcomeLists = fc.array(fc.record({ hasPhoto: fc.boolean(), isSkipped: fc.boolean() }));

    fc.assert(
      fc.property(outcomeLists, (outcomes) => {
        const ids = outcomes.map((_, index) => String(index));
        const progress = getSkinCheckProgress(
          ids.map((id) => buildOverview(id)),
          ids.map((id, index) =>
            buildOverview(id, {}, { photoCount: outcomes[index].hasPhoto ? 2 : 1 }),
          ),
          ids.filter((_, index) => outcomes[index].isSkipped),
        );

        const { current, upcoming, photographed, skipped } = progress;
        const groups = [...(current ? [current] : []), ...upcoming, ...photographed, ...skipped];
        expect(getIds(groups).sort()).toEqual([...ids].sort());
      }),
      { seed: 1 },
    );
  });
});
