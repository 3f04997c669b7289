import { generateBracket, getKnockoutTeamCount } from './bracket';
import { getSeedGroup, listGroupNames } from './groups';
import { generateRoundRobin } from './roundRobin';
import type { Entrant, FixtureDraft, TournamentStructure } from './types';

export interface TournamentDraw {
  entrants: Entrant[];
  fixtures: FixtureDraft[];
}

/** The keys of a tournament's tables. A league has one table, whose group is null. */
export function listTableGroups({ format, groupsCount }: TournamentStructure): (string | null)[] {
  if (format === 'knockout') {
    return [];
  }
  return format === 'mixed' ? listGroupNames(groupsCount) : [null];
}

function generateRoundRobinFixtures(structure: TournamentStructure, entrants: Entrant[]): FixtureDraft[] {
  const rounds: FixtureDraft[][] = [];
  for (const group of listTableGroups(structure)) {
    const entrantIds = entrants.filter(entrant => entrant.group === group).map(entrant => entrant.id);
    generateRoundRobin(entrantIds, structure.legs).forEach((pairings, roundIndex) => {
      const round = (rounds[roundIndex] ??= []);
      for (const { home, away } of pairings) {
        round.push({
          stage: 'round_robin',
          round: roundIndex + 1,
          indexInRound: round.length,
          group,
          homeEntrantId: home,
          awayEntrantId: away,
          outcome: null,
          winnerEntrantId: null,
        });
      }
    });
  }
  return rounds.flat();
}

/** Assigns groups and generates every fixture. `resolveTournament` then fills the bracket's sides. */
export function drawTournament(structure: TournamentStructure, seededEntrantIds: readonly string[]): TournamentDraw {
  const entrants = seededEntrantIds.map((id, seedIndex) => ({
    id,
    group: structure.format === 'mixed' ? getSeedGroup(seedIndex, structure.groupsCount) : null,
    knockoutSeed: structure.format === 'knockout' ? seedIndex + 1 : null,
    withdrawal: null,
  }));
  const bracket = generateBracket(getKnockoutTeamCount(structure, entrants.length));
  return { entrants, fixtures: [...generateRoundRobinFixtures(structure, entrants), ...bracket] };
}
