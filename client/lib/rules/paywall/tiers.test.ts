import { NO_ENTITLEMENT } from "@/types/entitlement";

import { canActivateSpot, getPhotoRestriction, isProActive, limitTrendPhotos } from "./tiers";

describe("isProActive", () => {
  const subscription = { isPro: true, kind: "subscription", expiresAt: new Date(2027, 2, 1) };

  it("returns true 3 days after expiresAt", () => {
    expect(isProActive(subscription, new Date(2027, 2, 4))).toBe(true);
  });

  it("returns false once the 3 days have passed", () => {
    expect(isProActive(subscription, new Date(2027, 2, 4, 0, 1))).toBe(false);
  });

  it("returns true for a lifetime entitlement at any date", () => {
    const lifetime = { isPro: true, kind: "lifetime", expiresAt: null };

    expect(isProActive(lifetime, new Date(2099, 0, 1))).toBe(true);
  });

  it("returns false without an entitlement", () => {
    expect(isProActive(NO_ENTITLEMENT, new Date(2027, 0, 1))).toBe(false);
  });
});

it.each([
  [2, false, true],
  [3, false, false],
  [300, true, true],
])("canActivateSpot(%i, %s) returns %s", (activeSpotCount, isPro, expected) => {
  expect(canActivateSpot(activeSpotCount, isPro)).toBe(expected);
});

it.each([
  ["active", 2, false, null],
  ["active", 3, false, "overFreeLimit"],
  ["active", 3, true, null],
  ["archived", 0, true, "archived"],
])("getPhotoRestriction(%s, %i, %s) returns %s", (status, olderCount, isPro, expected) => {
  expect(getPhotoRestriction(status, olderCount, isPro)).toBe(expected);
});

it("limits a free user's trend to the last 3 photos", () => {
  expect(limitTrendPhotos([1, 2, 3, 4, 5], false)).toEqual([3, 4, 5]);
});
