import { getKnockoutRoundCount, getSlotSeeds } from './bracket';
import { awardWalkover, decideFixture, UNDECIDED, VOID, type FixtureDecision } from './outcome';
import type { Qualification } from './qualification';
import type { Entrant, Fixture } from './types';

/** A side of a knockout fixture: an entrant, not known yet, or known to stay empty. */
type Slot = Entrant | 'pending' | 'empty';

function getEntrantId(slot: Slot): string | null {
  return typeof slot === 'string' ? null : slot.id;
}

function decideKnockoutFixture(fixture: Fixture, home: Slot, away: Slot): FixtureDecision {
  if (fixture.outcome === 'bye') {
    return { outcome: 'bye', winnerEntrantId: getEntrantId(home) };
  }
  if (home === 'pending' || away === 'pending') {
    return UNDECIDED;
  }
  if (home === 'empty') {
    return away === 'empty' ? VOID : awardWalkover(away);
  }
  return away === 'empty' ? awardWalkover(home) : decideFixture(fixture, home, away);
}

function getAdvancingSlot(decision: FixtureDecision, home: Slot, away: Slot): Slot {
  if (decision.outcome === null) {
    return 'pending';
  }
  if (decision.outcome === 'void') {
    return 'empty';
  }
  return decision.winnerEntrantId === getEntrantId(home) ? home : away;
}

/** Fills the sides, outcome and winner of each fixture of a bracket, round by round. */
export function resolveKnockout(bracket: Fixture[], { entrants, pendingSeeds }: Qualification): Fixture[] {
  const slotSeeds = getSlotSeeds(getKnockoutRoundCount(bracket.length + 1));
  // A queue: each fixture takes two slots from the front and appends the one that advances.
  const slots = slotSeeds.map((seed): Slot => {
    return pendingSeeds.has(seed) ? 'pending' : (entrants.find(entrant => entrant.knockoutSeed === seed) ?? 'empty');
  });
  return bracket.map(fixture => {
    const [home = 'empty', away = 'empty'] = slots.splice(0, 2);
    const decision = decideKnockoutFixture(fixture, home, away);
    slots.push(getAdvancingSlot(decision, home, away));
    return { ...fixture, ...decision, homeEntrantId: getEntrantId(home), awayEntrantId: getEntrantId(away) };
  });
}
