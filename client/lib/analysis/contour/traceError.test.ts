import { range } from "es-toolkit";
import fc from "fast-check";

import type { Point } from "@/types/geometry";

import { getTraceErrorCode } from "./traceError";

const POINTS_PER_TURN = 40;

function buildArc(turnCount: number, radius = 0.2, startAngle = 0): Point[] {
  return range(Math.round(turnCount * POINTS_PER_TURN) + 1).map((index) => {
    const angle = startAngle + (2 * Math.PI * index) / POINTS_PER_TURN;
    return [0.5 + radius * Math.cos(angle), 0.5 + radius * Math.sin(angle)];
  });
}

function assertArcs(minTurnCount: number, maxTurnCount: number, expectedCode: string | null): void {
  const buildNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      buildNumber(minTurnCount, maxTurnCount),
      buildNumber(0.03, 0.45),
      buildNumber(0, 7),
      (turnCount, radius, startAngle) => {
        expect(getTraceErrorCode(buildArc(turnCount, radius, startAngle))).toBe(expectedCode);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
}

it("accepts any loop that nearly closes or passes its start", () => {
  assertArcs(0.85, 2, null);
});

it("refuses any arc of up to three quarters of a turn", () => {
  assertArcs(0.1, 0.75, "notClosed");
});

it("accepts the outline of a narrow streak", () => {
  const streak = buildArc(1, 0.4).map(([x, y]): Point => [0.5 + (x - 0.5) / 10, y]);

  expect(getTraceErrorCode(streak)).toBeNull();
});

it("refuses a curved stroke and its return", () => {
  const arc = buildArc(0.4);

  expect(getTraceErrorCode([...arc, ...[...arc].reverse()])).toBe("notClosed");
});

it.each<[string, Point[]]>([
  ["no points", []],
  ["one point", [[0.5, 0.5]]],
  ["a loop smaller than a pixel", buildArc(1, 0.002)],
])("refuses %s as too small", (_, path) => {
  expect(getTraceErrorCode(path)).toBe("tooSmall");
});
