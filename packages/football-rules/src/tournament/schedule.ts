import { addMilliseconds, MINUTE_MS } from '../time';
import { isNextFixture } from './bracket';
import type { FixtureDraft } from './types';

export interface ScheduleSettings {
  startsAt: Date;
  pitchCount: number;
  slotMinutes: number;
}

export interface FixtureBooking {
  scheduledAt: Date;
  /** From 1. */
  pitch: number;
}

function listEntrantIds(fixture: FixtureDraft): (string | null)[] {
  return [fixture.homeEntrantId, fixture.awayEntrantId];
}

/** Picks up to `pitchCount` of `candidates` with no entrant twice, preferring entrants absent from `previousSlot`. */
function fillSlot<Item extends FixtureDraft>(candidates: Item[], previousSlot: Item[], pitchCount: number): Item[] {
  const previousIds = new Set(previousSlot.flatMap(listEntrantIds));
  const bookedIds = new Set<string | null>();
  const slot: Item[] = [];
  for (const allowedRepeatCount of [0, 1, 2]) {
    for (const fixture of candidates) {
      const { homeEntrantId, awayEntrantId } = fixture;
      const repeatCount = Number(previousIds.has(homeEntrantId)) + Number(previousIds.has(awayEntrantId));
      if (repeatCount === allowedRepeatCount && !bookedIds.has(homeEntrantId) && !bookedIds.has(awayEntrantId)) {
        bookedIds.add(homeEntrantId).add(awayEntrantId);
        if (slot.push(fixture) === pitchCount) {
          return slot;
        }
      }
    }
  }
  return slot;
}

function fillRoundRobinSlots<Item extends FixtureDraft>(fixtures: Item[], pitchCount: number): Item[][] {
  const slots: Item[][] = [];
  let candidates: Item[] = [];
  let nextIndex = 0;
  while (candidates.length > 0 || nextIndex < fixtures.length) {
    // Looking only one round ahead keeps the rounds in order, and the search short.
    const lastRound = ((candidates[0] ?? fixtures[nextIndex])?.round ?? 0) + 1;
    for (let next = fixtures[nextIndex]; next && next.round <= lastRound; next = fixtures[(nextIndex += 1)]) {
      candidates.push(next);
    }
    const slot = fillSlot(candidates, slots.at(-1) ?? [], pitchCount);
    slots.push(slot);
    candidates = candidates.filter(fixture => !slot.includes(fixture));
  }
  return slots;
}

/** A fixture waits for a slot of rest after the fixtures that lead to it, which can leave a slot empty. */
function fillKnockoutSlots<Item extends FixtureDraft>(fixtures: Item[], pitchCount: number): Item[][] {
  const slots: Item[][] = [];
  let remaining = fixtures.filter(fixture => fixture.outcome !== 'bye');
  while (remaining.length > 0) {
    const blockingFixtures = [...remaining, ...(slots.at(-1) ?? [])];
    const slot = remaining
      .filter(fixture => !blockingFixtures.some(other => isNextFixture(other, fixture)))
      .slice(0, pitchCount);
    slots.push(slot);
    remaining = remaining.filter(fixture => !slot.includes(fixture));
  }
  return slots;
}

/** Books every fixture except byes, in order of time. An empty slot separates the group and knockout stages. */
export function scheduleFixtures<Item extends FixtureDraft>(
  fixtures: Item[],
  { startsAt, pitchCount, slotMinutes }: ScheduleSettings,
): Map<Item, FixtureBooking> {
  const roundRobin = fixtures.filter(fixture => fixture.stage === 'round_robin');
  const bracket = fixtures.filter(fixture => fixture.stage === 'knockout');
  const restSlots: Item[][] = roundRobin.length > 0 ? [[]] : [];
  const slots = [
    ...fillRoundRobinSlots(roundRobin, pitchCount),
    ...restSlots,
    ...fillKnockoutSlots(bracket, pitchCount),
  ];
  const bookings = new Map<Item, FixtureBooking>();
  slots.forEach((slot, slotIndex) => {
    const scheduledAt = addMilliseconds(startsAt, slotIndex * slotMinutes * MINUTE_MS);
    slot.forEach((fixture, pitchIndex) => bookings.set(fixture, { scheduledAt, pitch: pitchIndex + 1 }));
  });
  return bookings;
}
