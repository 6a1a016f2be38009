import { buildBaselineMetrics, buildFollowUpMetrics } from "@tests/builders/photoMetrics";

import { getCalendarDay } from "@/lib/rules/photos/calendarDays";

import { getSpotAttention } from "./spotAttention";

const NOW = new Date(2027, 0, 1);
const ELEVATED = buildFollowUpMetrics({ relativeAreaPct: 30 });
const UNVERIFIED_MODERATE = buildFollowUpMetrics({ relativeAreaPct: 12, isScaleVerified: false });
const DARK = buildFollowUpMetrics({ comparability: 0.2 }, { luminance: 30 });

function buildVisit(visitedAt, outcome = "examined") {
  return { id: "visit", visitedAt, visitedOn: getCalendarDay(visitedAt), outcome, note: "" };
}

function buildSymptom(loggedAt) {
  return { kind: "itchy", loggedAt, clearedAt: null };
}

/** The baseline is of January 1, 2026, and each follow-up is a month later unless it has a date. */
function getAttention({ followUps = [], symptoms = [], visits = [], status = "active" }) {
  const series = [buildBaselineMetrics(), ...followUps].map((photo, monthIndex) => {
    const takenAt = photo.takenAt ?? new Date(2026, monthIndex, 1);
    const takenOn = getCalendarDay(takenAt);
    return { conflictingPhotoId: null, ...photo, id: `photo-${monthIndex}`, takenAt, takenOn };
  });
  return getSpotAttention(
    { spot: { status }, series, symptoms, visits },
    { isPro: true, now: NOW },
  );
}

const FEBRUARY_VISIT = buildVisit(new Date(2026, 1, 15));

describe("needsAttention", () => {
  it.each([
    ["a warning", { followUps: [ELEVATED] }],
    ["a carried-over warning", { followUps: [ELEVATED, DARK] }],
    ["a current symptom", { symptoms: [buildSymptom(NOW)] }],
    ["a warning after a visit", { followUps: [ELEVATED, ELEVATED], visits: [FEBRUARY_VISIT] }],
    ["a symptom after a visit", { symptoms: [buildSymptom(NOW)], visits: [FEBRUARY_VISIT] }],
    [
      "a visit after the clock",
      { followUps: [ELEVATED], visits: [buildVisit(new Date(2029, 0, 1))] },
    ],
    [
      "a warning that a wrong clock dated before a visit",
      {
        followUps: [{ ...ELEVATED, takenAt: new Date(2020, 0, 1), conflictingPhotoId: "photo-0" }],
        visits: [FEBRUARY_VISIT],
      },
    ],
  ])("is true with %s", (_name, records) => {
    expect(getAttention(records).needsAttention).toBe(true);
  });

  it.each([
    ["a low level", { followUps: [buildFollowUpMetrics()] }],
    ["an unusable photo", { followUps: [DARK] }],
    ["an archived warning", { followUps: [ELEVATED], status: "archived" }],
    ["a visit after the warning", { followUps: [ELEVATED], visits: [FEBRUARY_VISIT] }],
    [
      "a visit after the symptom",
      { symptoms: [buildSymptom(new Date(2026, 1, 1))], visits: [FEBRUARY_VISIT] },
    ],
  ])("is false with %s", (_name, records) => {
    expect(getAttention(records).needsAttention).toBe(false);
  });
});

describe("a visit", () => {
  it("leaves the level of the latest photo", () => {
    expect(getAttention({ followUps: [ELEVATED], visits: [FEBRUARY_VISIT] }).urgency).toBe(
      "elevated",
    );
  });

  it("ends a warning that is carried over from before it", () => {
    const { urgency } = getAttention({ followUps: [ELEVATED, DARK], visits: [FEBRUARY_VISIT] });

    expect(urgency).toBe("unavailable");
  });

  it("leaves a weaker warning that is carried over from after it", () => {
    const followUps = [ELEVATED, UNVERIFIED_MODERATE, DARK];

    expect(getAttention({ followUps, visits: [FEBRUARY_VISIT] }).urgency).toBe("moderate");
  });
});

it("gives a removed spot no warning and no symptom", () => {
  const attention = getAttention({
    status: "removed",
    followUps: [ELEVATED],
    symptoms: [buildSymptom(NOW)],
    visits: [buildVisit(NOW, "removed")],
  });

  expect(attention).toMatchObject({
    assessment: { warning: null },
    currentSymptoms: [],
    needsAttention: false,
  });
});
