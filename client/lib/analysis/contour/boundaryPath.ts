/** Log-likelihood of one unit of boundary score over one radian. */
const SCORE_WEIGHT = 18;
/** Penalty per radian on the slope of log radius over angle. It bridges hair and glare. */
const STIFFNESS = 11;
/** Under 2, so that a true corner costs less than it would under a quadratic penalty. */
const SLOPE_EXPONENT = 1.3;
/** The path moves at most this many rings between adjacent rays. */
const MAX_RING_JUMP = 5;
/** Keeps every ring reachable, so that a message never underflows to all zeros. */
const MIN_LIKELIHOOD = 1e-12;
/** A ring that is less probable than this is not propagated, which skips most of them. */
const MIN_BELIEF = 1e-5;
/** The chain is closed, so each sweep starts this fraction of a turn early to forget its start. */
const WARM_UP_TURNS = 0.25;

export interface PathGrid {
  rayCount: number;
  ringCount: number;
  ringStep: number;
}

/** The boundary on one ray, in fractional rings. */
export interface RayCrossing {
  ring: number;
  deviation: number;
}

function getLikelihoods({ rayCount, ringCount }: PathGrid, scores: Float32Array): Float64Array {
  const weight = (SCORE_WEIGHT * 2 * Math.PI) / rayCount;
  const likelihoods = new Float64Array(scores.length);
  for (let first = 0; first < scores.length; first += ringCount) {
    const peak = Math.max(...scores.subarray(first, first + ringCount));
    for (let index = first; index < first + ringCount; index++) {
      likelihoods[index] = Math.exp(weight * (scores[index] - peak)) + MIN_LIKELIHOOD;
    }
  }
  return likelihoods;
}

/** Probability of each jump from −`MAX_RING_JUMP` to `MAX_RING_JUMP`, up to a factor. */
function getTransitions({ rayCount, ringStep }: PathGrid): number[] {
  const angleStep = (2 * Math.PI) / rayCount;
  return Array.from({ length: 2 * MAX_RING_JUMP + 1 }, (_, index) => {
    const slope = (Math.abs(index - MAX_RING_JUMP) * ringStep) / angleStep;
    return Math.exp(-STIFFNESS * angleStep * slope ** SLOPE_EXPONENT);
  });
}

/** For each sample, its probability given the rays before it in `direction`. */
function sweepRays(grid: PathGrid, likelihoods: Float64Array, direction: 1 | -1): Float64Array {
  const { rayCount, ringCount } = grid;
  const transitions = getTransitions(grid);
  const messages = new Float64Array(likelihoods.length);
  const beliefs = new Float64Array(ringCount);
  const padded = new Float64Array(ringCount + 2 * MAX_RING_JUMP).fill(1);
  const message = padded.subarray(MAX_RING_JUMP, MAX_RING_JUMP + ringCount);
  const jumpCount = transitions.length;
  for (let step = -Math.round(WARM_UP_TURNS * rayCount); step < rayCount; step++) {
    const rayOffset = ((direction * step + rayCount) % rayCount) * ringCount;
    messages.set(message, rayOffset);
    let total = 0;
    for (let ring = 0; ring < ringCount; ring++) {
      total += beliefs[ring] = message[ring] * likelihoods[rayOffset + ring];
    }
    padded.fill(MIN_LIKELIHOOD);
    const minBelief = MIN_BELIEF * total;
    for (let ring = 0; ring < ringCount; ring++) {
      if (beliefs[ring] < minBelief) continue;
      const belief = beliefs[ring] / total;
      for (let jump = 0; jump < jumpCount; jump++)
        padded[ring + jump] += belief * transitions[jump];
    }
  }
  return messages;
}

/**
 * The mean and standard deviation of the boundary's ring on each ray, over all smooth closed paths
 * (forward–backward). Unlike the single best path, the mean changes gradually between retakes.
 */
export function findBoundaryPath(grid: PathGrid, scores: Float32Array): RayCrossing[] {
  const likelihoods = getLikelihoods(grid, scores);
  const forward = sweepRays(grid, likelihoods, 1);
  const backward = sweepRays(grid, likelihoods, -1);
  return Array.from({ length: grid.rayCount }, (_, ray) => {
    let total = 0;
    let sum = 0;
    let squareSum = 0;
    for (let ring = 0, index = ray * grid.ringCount; ring < grid.ringCount; ring++, index++) {
      const probability = forward[index] * likelihoods[index] * backward[index];
      total += probability;
      sum += probability * ring;
      squareSum += probability * ring * ring;
    }
    const mean = sum / total;
    return { ring: mean, deviation: Math.sqrt(Math.max(0, squareSum / total - mean ** 2)) };
  });
}
