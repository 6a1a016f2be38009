import { range } from "es-toolkit";

import type { Steps } from "../steps";
import { composeAffines, createStretch, isPlausibleView, type Affine } from "./affine";
import { type Evidence, getEvidence } from "./evidence";
import { createRefiner, type Match } from "./refineAlignment";
import type { SkinTexture } from "./skinTexture";
import { getSharedSkin } from "./template";

/** For the two textures together. The best chance match of two people's skin sums to about 11 and 6. */
const MIN_EVIDENCE: Evidence = { overall: 15, outer: 7.5 };
/** The coarse texture must give this share, so that the costly fine one is read only when it can decide. */
const MIN_COARSE_SHARE = 0.45;
/** A transform that fits only one strip of tilted skin correlates below this. */
const CONCLUSIVE_CORRELATION = 0.7;

/** Each start keeps the scale along one axis and changes it across that axis. */
const RESTART_STRETCHES = [1.13, 1 / 1.13];
const RESTART_AXIS_COUNT = 6;

const RESTART_EFFORT = { sampleCount: 700, iterationCount: 3 };
const COARSE_EFFORT = { sampleCount: 2000, iterationCount: 10 };
const FINE_EFFORT = { sampleCount: 4000, iterationCount: 6 };

export type TexturePair = [baseline: SkinTexture, followUp: SkinTexture];

/** Refines `initialAffine` on the skin alone. Returns null unless that skin determines the scale. */
export function* confirmCandidate(
  initialAffine: Affine,
  coarse: TexturePair,
  getFineTextures: () => Steps<TexturePair>,
): Steps<Affine | null> {
  let match = refineOnSkin(coarse, initialAffine, COARSE_EFFORT);
  yield;
  if (match.correlation < CONCLUSIVE_CORRELATION) {
    match = refineOnSkin(coarse, restartWithTilts(coarse, match.affine), COARSE_EFFORT);
    yield;
  }
  if (!isPlausibleView(match.affine)) return null;

  const evidence = getEvidence(...coarse, match.affine);
  if (!isSufficient(evidence, MIN_COARSE_SHARE)) return null;
  if (match.correlation >= CONCLUSIVE_CORRELATION && isSufficient(evidence)) return match.affine;

  const fine = yield* getFineTextures();
  const { affine } = refineOnSkin(fine, match.affine, FINE_EFFORT);
  yield;
  const { overall, outer } = getEvidence(...fine, affine);
  const total = { overall: evidence.overall + overall, outer: evidence.outer + outer };
  return isSufficient(total) && isPlausibleView(affine) ? affine : null;
}

function isSufficient({ overall, outer }: Evidence, share = 1): boolean {
  return overall >= share * MIN_EVIDENCE.overall && outer >= share * MIN_EVIDENCE.outer;
}

function refineOnSkin(
  [baseline, followUp]: TexturePair,
  affine: Affine,
  effort: typeof COARSE_EFFORT,
): Match {
  const skin = getSharedSkin(baseline, followUp, affine, effort.sampleCount);
  return createRefiner(skin, followUp.detail)(affine, effort.iterationCount);
}

/** Refinement cannot leave a match that holds along only one axis of tilted skin, so it restarts. */
function restartWithTilts([baseline, followUp]: TexturePair, affine: Affine): Affine {
  const skin = getSharedSkin(baseline, followUp, affine, RESTART_EFFORT.sampleCount);
  const refineMatch = createRefiner(skin, followUp.detail);
  let best = refineMatch(affine, RESTART_EFFORT.iterationCount);
  for (const index of range(RESTART_AXIS_COUNT)) {
    for (const factor of RESTART_STRETCHES) {
      const stretch = createStretch(
        baseline.spotCenter,
        (Math.PI * index) / RESTART_AXIS_COUNT,
        factor,
      );
      const match = refineMatch(composeAffines(affine, stretch), RESTART_EFFORT.iterationCount);
      if (match.correlation > best.correlation) best = match;
    }
  }
  return best.affine;
}
