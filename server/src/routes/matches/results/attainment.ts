export interface AttainmentInput {
  /** The user's `rating_sequence` now. */
  currentSequence: number;
  /** The user's `rating_sequence` at the match's first final whistle. */
  baselineSequence: number;
  /** An unused value that is higher than all others. */
  nextSequence: number;
  /** What the match has contributed so far. */
  previousResult: { ratingChange: number | null; ratingSequenceAfter: number | null } | undefined;
  ratingChange: number;
}

export interface Attainment {
  ratingSequence: number;
  /** Null when another match has changed the rating since the baseline, which can then no longer be restored. */
  ratingSequenceAfter: number | null;
}

/** Decides a player's order among equal ratings after a match's contribution changes to `ratingChange`. */
export function resolveAttainment(input: AttainmentInput): Attainment {
  const { currentSequence, baselineSequence, previousResult, ratingChange } = input;
  const expectedSequence = previousResult ? previousResult.ratingSequenceAfter : baselineSequence;
  if (ratingChange === (previousResult?.ratingChange ?? 0)) {
    return { ratingSequence: currentSequence, ratingSequenceAfter: expectedSequence };
  }
  if (currentSequence !== expectedSequence) {
    return { ratingSequence: input.nextSequence, ratingSequenceAfter: null };
  }
  const ratingSequence = ratingChange === 0 ? baselineSequence : input.nextSequence;
  return { ratingSequence, ratingSequenceAfter: ratingSequence };
}
