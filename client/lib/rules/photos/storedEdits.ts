import { COIN_REGIONS } from "@/constants/coins";
import { createCenteredCrop } from "@/lib/rules/review/crop";
import { convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { Measurement, SizeReference } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";
import type { Crop, PhotoEdits, ScaleMark } from "@/types/photoEdits";

/** Absorbs the rounding of a diameter that is recovered from a stored size reference. */
const DIAMETER_TOLERANCE_MM = 0.001;

/**
 * The edits that an editor starts from. Without a shot, the stored square takes its role, and the
 * edits are recovered from the measurement.
 */
export function getStoredEdits(photo: AnalyzedPhoto, hasShot: boolean): PhotoEdits {
  const isRelativeToSource = hasShot || photo.shotPath === null;
  const edits = (isRelativeToSource ? photo.edits : null) ?? recoverEdits(photo.measurement);
  const { sizeReference } = photo;
  return {
    ...edits,
    scaleMark: edits.scaleMark ?? (sizeReference && recoverScaleMark(sizeReference, edits.crop)),
  };
}

function recoverEdits({ isTraced, contour, seedPoint }: Measurement): PhotoEdits {
  const crop = createCenteredCrop(1);
  const edits = { crop, correction: null, scaleMark: null };
  if (isTraced) {
    const trace = contour.map((point) => convertToShotPoint(point, crop));
    return { ...edits, correction: { kind: "trace", contour: trace } };
  }
  if (seedPoint === null) return edits;
  return { ...edits, correction: { kind: "tap", seedPoint: convertToShotPoint(seedPoint, crop) } };
}

/** A reference without a coin becomes a ruler across the middle half of the crop. */
function recoverScaleMark({ frameWidthMm, coin }: SizeReference, crop: Crop): ScaleMark {
  if (coin === null) {
    return {
      kind: "ruler",
      endpoints: [convertToShotPoint([0.25, 0.5], crop), convertToShotPoint([0.75, 0.5], crop)],
      lengthMm: frameWidthMm / 2,
    };
  }
  const lengthMm = 2 * coin.radius * frameWidthMm;
  const knownCoin = COIN_REGIONS.flatMap(({ coins }) => coins).find(
    ({ diameterMm }) => Math.abs(diameterMm - lengthMm) < DIAMETER_TOLERANCE_MM,
  );
  return {
    kind: "coin",
    coinId: knownCoin?.id ?? "",
    circle: { center: convertToShotPoint(coin.center, crop), radius: coin.radius * crop.fraction },
    lengthMm,
  };
}
