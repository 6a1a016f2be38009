import { applyBoxBlur } from "../image/blur";
import type { Plane } from "../image/plane";
import { getMean } from "../image/statistics";

/** Fine detail relative to coarse detail, 0–1. */
export function getSharpness(luma: Plane): number {
  const fine = applyBoxBlur(luma, 1);
  const coarse = applyBoxBlur(fine, 3);
  const fineDetail = getMean(luma.data.map((value, index) => Math.abs(value - fine.data[index])));
  const coarseDetail = getMean(
    fine.data.map((value, index) => Math.abs(value - coarse.data[index])),
  );
  return Math.min(1, (1.5 * fineDetail) / (coarseDetail + 0.01));
}
