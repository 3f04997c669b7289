import { QUALIFIERS_PER_GROUP } from './groups';
import type { FixtureDraft, TournamentStructure } from './types';

export function getKnockoutTeamCount({ format, groupsCount }: TournamentStructure, teamCount: number): number {
  if (format === 'league') {
    return 0;
  }
  return format === 'mixed' ? groupsCount * QUALIFIERS_PER_GROUP : teamCount;
}

export function getKnockoutRoundCount(knockoutTeamCount: number): number {
  return knockoutTeamCount < 2 ? 0 : Math.ceil(Math.log2(knockoutTeamCount));
}

/**
 * Returns the seed of each first-round slot, from top to bottom: [1, 8, 4, 5, 2, 7, 3, 6] for 3 rounds.
 * A seed above the team count is a bye, so the top seeds get the byes.
 */
export function getSlotSeeds(roundCount: number): number[] {
  if (roundCount === 0) {
    return [1];
  }
  const seedSum = 2 ** roundCount + 1;
  return getSlotSeeds(roundCount - 1).flatMap(seed => [seed, seedSum - seed]);
}

export function generateBracket(knockoutTeamCount: number): FixtureDraft[] {
  const roundCount = getKnockoutRoundCount(knockoutTeamCount);
  const slotSeeds = getSlotSeeds(roundCount);
  const fixtures: FixtureDraft[] = [];
  for (let round = 1; round <= roundCount; round += 1) {
    for (let indexInRound = 0; indexInRound < 2 ** (roundCount - round); indexInRound += 1) {
      const isBye = round === 1 && (slotSeeds[2 * indexInRound + 1] ?? 0) > knockoutTeamCount;
      fixtures.push({
        stage: 'knockout',
        round,
        indexInRound,
        group: null,
        homeEntrantId: null,
        awayEntrantId: null,
        outcome: isBye ? 'bye' : null,
        winnerEntrantId: null,
      });
    }
  }
  return fixtures;
}

/** Whether the winner of `fixture` plays in `candidate`. */
export function isNextFixture(fixture: FixtureDraft, candidate: FixtureDraft): boolean {
  return (
    fixture.stage === 'knockout' &&
    candidate.stage === 'knockout' &&
    candidate.round === fixture.round + 1 &&
    candidate.indexInRound === Math.floor(fixture.indexInRound / 2)
  );
}
