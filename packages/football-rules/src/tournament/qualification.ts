import { getKnockoutRoundCount, getSlotSeeds } from './bracket';
import { QUALIFIERS_PER_GROUP } from './groups';
import { hasFixtureStarted } from './outcome';
import { isTableSettled, type Table, type TableRow } from './tables';
import type { Entrant, TournamentState } from './types';

/** Knockout seeds by entrant id. */
type SeedMap = Map<string, number>;

function listQualifiers(table: Table): TableRow[] {
  return table.rows.filter(row => row.isQualifying);
}

/** Groups differ in size, so rows of different groups compare per match. A missing row sorts last. */
function comparePerMatch(first: TableRow | undefined, second: TableRow | undefined): number {
  if (!first || !second) {
    return Number(!first) - Number(!second);
  }
  const compareBy = (key: 'points' | 'goalDifference' | 'goalsFor'): number =>
    second[key] / Math.max(second.played, 1) - first[key] / Math.max(first.played, 1);
  return compareBy('points') || compareBy('goalDifference') || compareBy('goalsFor');
}

/** Winners take the top seeds. Each runner-up takes the best free seed in the half opposite its group's winner. */
function seedQualifiers(tables: Table[]): SeedMap {
  const slotSeeds = getSlotSeeds(getKnockoutRoundCount(tables.length * QUALIFIERS_PER_GROUP));
  const isInTopHalf = (seed: number): boolean => slotSeeds.indexOf(seed) < slotSeeds.length / 2;
  const groups = tables
    .map(listQualifiers)
    .sort((first, second) => comparePerMatch(first[0], second[0]))
    .map(([winner, runnerUp], index) => ({ winner, runnerUp, winnerSeed: index + 1 }))
    .sort((first, second) => comparePerMatch(first.runnerUp, second.runnerUp));

  const seeds: SeedMap = new Map();
  let freeSeeds = tables.map((_, index) => tables.length + index + 1);
  for (const { winner, runnerUp, winnerSeed } of groups) {
    const runnerUpSeed = freeSeeds.find(seed => isInTopHalf(seed) !== isInTopHalf(winnerSeed));
    freeSeeds = freeSeeds.filter(seed => seed !== runnerUpSeed);
    if (winner) {
      seeds.set(winner.entrantId, winnerSeed);
    }
    if (runnerUp && runnerUpSeed !== undefined) {
      seeds.set(runnerUp.entrantId, runnerUpSeed);
    }
  }
  return seeds;
}

/** Each qualifier keeps its seed, and a new qualifier takes the seed of the entrant that it displaces. */
function replaceQualifiers(tables: Table[], entrants: Entrant[]): SeedMap {
  const seeds: SeedMap = new Map(
    entrants.flatMap(({ id, knockoutSeed }) => (knockoutSeed === null ? [] : [[id, knockoutSeed] as const])),
  );
  for (const table of tables.filter(isTableSettled)) {
    const qualifierIds = listQualifiers(table).map(row => row.entrantId);
    const newcomerIds = qualifierIds.filter(id => !seeds.has(id));
    for (const { id, group, knockoutSeed } of entrants) {
      if (group === table.group && knockoutSeed !== null && !qualifierIds.includes(id)) {
        seeds.delete(id);
        const newcomerId = newcomerIds.shift();
        if (newcomerId !== undefined) {
          seeds.set(newcomerId, knockoutSeed);
        }
      }
    }
  }
  return seeds;
}

export interface Qualification {
  /** With their current `knockoutSeed`. */
  entrants: Entrant[];
  /** Seeds whose entrant is not known yet. */
  pendingSeeds: Set<number>;
}

/**
 * Seeds the knockout stage of a mixed tournament once every table is settled. The draw is fixed when its first
 * fixture starts, so that a later correction affects only the entrants whose qualification it changes.
 */
export function resolveQualification(state: TournamentState, tables: Table[]): Qualification {
  const applySeeds = (seeds: SeedMap): Entrant[] =>
    state.entrants.map(entrant => ({ ...entrant, knockoutSeed: seeds.get(entrant.id) ?? null }));
  const unsettledGroups = tables.filter(table => !isTableSettled(table)).map(table => table.group);

  if (state.fixtures.some(fixture => fixture.stage === 'knockout' && hasFixtureStarted(fixture))) {
    const entrants = applySeeds(replaceQualifiers(tables, state.entrants));
    const pendingEntrants = entrants.filter(entrant => unsettledGroups.includes(entrant.group));
    return { entrants, pendingSeeds: new Set(pendingEntrants.flatMap(entrant => entrant.knockoutSeed ?? [])) };
  }
  if (unsettledGroups.length === 0) {
    return { entrants: applySeeds(seedQualifiers(tables)), pendingSeeds: new Set() };
  }
  const allSeeds = Array.from({ length: tables.length * QUALIFIERS_PER_GROUP }, (_, index) => index + 1);
  return { entrants: applySeeds(new Map()), pendingSeeds: new Set(allSeeds) };
}
