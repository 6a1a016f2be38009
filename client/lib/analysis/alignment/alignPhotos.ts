import { orderBy } from "es-toolkit";

import type { PreparedPhoto } from "../comparison/preparePhoto";
import type { Steps } from "../steps";
import type { Affine } from "./affine";
import { confirmCandidate, type TexturePair } from "./confirmCandidate";
import { listCenteredViews, listFallbackViews } from "./listViews";
import { matchSpot } from "./matchSpot";
import { type Candidate, createSearch } from "./searchAlignment";
import { getCoarseTexture, getFineTexture } from "./skinTexture";

/** Chance peaks stay near 4.5, so a higher one is worth refining before the search goes on. */
const PROMISING_Z_SCORE = 7.5;
/** When no peak is that high, this many of the highest are refined. */
const WEAK_CANDIDATE_COUNT = 2;

/** Registers two photos on the skin around their spots; null when that skin does not match. */
export function* alignPhotos(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
): Steps<Affine | null> {
  const coarse: TexturePair = [getCoarseTexture(baseline), getCoarseTexture(followUp)];
  yield;
  const searchView = createSearch(...coarse);
  const weakCandidates: Candidate[] = [];
  let fine: TexturePair | null = null;

  function* getFineTextures(): Steps<TexturePair> {
    if (fine !== null) return fine;
    yield;
    const baselineTexture = getFineTexture(baseline);
    yield;
    fine = [baselineTexture, getFineTexture(followUp)];
    yield;
    return fine;
  }

  function* searchViews(views: Affine[]): Steps<Affine | null> {
    for (const view of views) {
      const candidate = searchView(view);
      yield;
      if (candidate.zScore < PROMISING_Z_SCORE) {
        weakCandidates.push(candidate);
        continue;
      }
      const affine = yield* confirmCandidate(candidate.affine, coarse, getFineTextures);
      if (affine !== null) return affine;
    }
    return null;
  }

  function* confirmWeakCandidates(): Steps<Affine | null> {
    const candidates = orderBy(weakCandidates, ["zScore"], ["desc"]).slice(0, WEAK_CANDIDATE_COUNT);
    for (const candidate of candidates) {
      const affine = yield* confirmCandidate(candidate.affine, coarse, getFineTextures);
      if (affine !== null) return affine;
    }
    return null;
  }

  return (
    (yield* searchViews(listCenteredViews(baseline, followUp))) ??
    (yield* searchViews(yield* matchSpot(baseline, followUp))) ??
    (yield* searchViews(listFallbackViews(baseline, followUp))) ??
    (yield* confirmWeakCandidates())
  );
}
