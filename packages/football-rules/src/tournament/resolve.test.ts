import fc from 'fast-check';
import { computeTables, getMaxGroupsCount, resolveTournament, type ResolvedTournament } from '.';
import {
  ALL_TEAM_COUNTS,
  applyChange,
  buildTournament,
  findFixture,
  listEntrantIds,
  listKnockoutSides,
  PROPERTY_OPTIONS,
  recordResults,
  recordRuling,
  tournamentArbitrary,
  withdrawEntrant,
} from './testing/tournaments';

const cup = buildTournament({ format: 'knockout' }, ['A', 'C', 'D', 'B']);

describe('knockout', () => {
  it('makes both semi-finals playable when seed 4 beats seed 5', () => {
    const state = recordResults(buildTournament({ format: 'knockout' }, listEntrantIds(5)), '4-5 1-0');

    expect(listKnockoutSides(state, 2)).toEqual(['1-4', '2-3']);
  });

  it('advances the winner of the shoot-out', () => {
    expect(listKnockoutSides(recordResults(cup, 'A-B 1-1 4-3'), 2)).toEqual(['A-?']);
  });

  it.each(['A-B 1-1', 'A-B 1-1 4-4', 'A-B 2-0 live'])('advances nobody after %s', result => {
    expect(listKnockoutSides(recordResults(cup, result), 2)).toEqual(['?-?']);
  });

  it('gives the final by walkover when both teams miss the other semi-final', () => {
    const state = recordResults(recordRuling(cup, 'A-B', 'void'), 'C-D 1-0');

    expect(state.fixtures.at(-1)).toMatchObject({ outcome: 'walkover', winnerEntrantId: 'C' });
    expect(state).toMatchObject({ isFinished: true, championEntrantId: 'C' });
  });

  it('finishes without a champion when both semi-finals are void', () => {
    const state = recordRuling(recordRuling(cup, 'A-B', 'void'), 'C-D', 'void');

    expect(state).toMatchObject({ isFinished: true, championEntrantId: null });
  });

  it('keeps the walkover of a team that withdraws later', () => {
    const state = withdrawEntrant(withdrawEntrant(cup, 'A', 'award_remaining'), 'B', 'award_remaining');

    expect(findFixture(state, 'A-B').winnerEntrantId).toBe('B');
  });
});

describe('corrections', () => {
  const semiFinalsPlayed = recordResults(cup, 'A-B 1-0', 'C-D 1-0');
  const finalStarted = recordResults(semiFinalsPlayed, 'A-C 0-0 live');

  it('replaces the team in a fixture that has not started', () => {
    expect(listKnockoutSides(recordResults(semiFinalsPlayed, 'A-B 0-1'), 2)).toEqual(['B-C']);
  });

  it('conflicts with a started fixture when the winner changes', () => {
    expect(() => recordResults(finalStarted, 'A-B 0-1')).toThrow('conflict with A-C');
  });

  it('conflicts with a started fixture when the match is reopened', () => {
    expect(() => recordResults(finalStarted, 'A-B 1-0 live')).toThrow('conflict with A-C');
  });

  it('accepts a new score with the same winner', () => {
    expect(listKnockoutSides(recordResults(finalStarted, 'A-B 5-0'), 2)).toEqual(['A-C']);
  });
});

describe('qualification', () => {
  // Group A is A1, A2, A3 and group B is B1, B2.
  const groups = buildTournament({ format: 'mixed', groupsCount: 2 }, ['A1', 'B1', 'B2', 'A2', 'A3']);
  const groupAPlayed = recordResults(groups, 'A1-A2 1-0', 'A1-A3 0-0', 'A2-A3 2-0');
  const drawn = recordResults(groupAPlayed, 'B1-B2 1-0');

  it('seeds group winners by points per match', () => {
    expect(listKnockoutSides(drawn, 1)).toEqual(['B1-A2', 'A1-B2']);
  });

  it('waits for a live group match', () => {
    expect(listKnockoutSides(recordResults(groupAPlayed, 'B1-B2 1-0 live'), 1)).toEqual(['?-?', '?-?']);
  });

  it('passes over a team that withdrew during the groups', () => {
    const state = recordResults(withdrawEntrant(groupAPlayed, 'A1', 'award_remaining'), 'B1-B2 1-0');

    expect(listKnockoutSides(state, 1)).toEqual(['B1-A3', 'A2-B2']);
  });

  it('awards the fixture of a qualifier that withdraws after the draw', () => {
    expect(listKnockoutSides(withdrawEntrant(drawn, 'A1', 'award_remaining'), 2)).toEqual(['?-B2']);
  });

  it('keeps a started draw when a correction changes only the seeding', () => {
    const state = recordResults(drawn, 'B1-A2 0-0 live', 'A1-A3 5-0');

    expect(listKnockoutSides(state, 1)).toEqual(['B1-A2', 'A1-B2']);
  });

  it('replaces a displaced qualifier whose fixture has not started', () => {
    const state = recordResults(drawn, 'A1-B2 0-0 live', 'A2-A3 0-2');

    expect(listKnockoutSides(state, 1)).toEqual(['B1-A3', 'A1-B2']);
  });

  it('conflicts when the displaced qualifier has kicked off', () => {
    expect(() => recordResults(drawn, 'B1-A2 0-0 live', 'A2-A3 0-2')).toThrow('conflict with B1-A2');
  });
});

/** Plays every playable fixture and orders every tie, until the tournament finishes. */
function playTournament(initialState: ResolvedTournament, goals: number[]) {
  let state = initialState;
  for (let stepCount = 0; stepCount < 10 && !state.isFinished; stepCount += 1) {
    const fixtures = state.fixtures.map((fixture, index) => {
      const isPlayable = fixture.outcome === null && fixture.homeEntrantId && fixture.awayEntrantId;
      const score = { home: goals[index % goals.length]!, away: goals[(index * 7 + 3) % goals.length]! };
      return isPlayable ? { ...fixture, match: { isFinished: true, score, shootout: { home: 3, away: 4 } } } : fixture;
    });
    const ties = computeTables(state).flatMap(table => table.ties.map(tie => tie.entrantIds));
    state = applyChange({ ...state, fixtures, tieOrders: [...state.tieOrders, ...ties] });
  }
  return state;
}

describe('whole tournaments', () => {
  const goalsArbitrary = fc.array(fc.nat(3), { minLength: 1, maxLength: 41 });
  const [goals] = fc.sample(fc.array(fc.nat(3), { minLength: 41, maxLength: 41 }), PROPERTY_OPTIONS);

  it.each(ALL_TEAM_COUNTS)('gives %i teams one champion in every format', teamCount => {
    for (const format of ['knockout', 'league', 'mixed'] as const) {
      const entrantIds = listEntrantIds(teamCount);
      const state = playTournament(
        buildTournament({ format, groupsCount: Math.ceil(teamCount / 4) }, entrantIds),
        goals!,
      );

      expect(entrantIds).toContain(state.championEntrantId);
    }
  });

  it.each(Array.from({ length: getMaxGroupsCount(64) }, (_, index) => index + 1))(
    'puts the two qualifiers of each of %i groups in opposite halves',
    groupsCount => {
      const state = playTournament(buildTournament({ format: 'mixed', groupsCount }, listEntrantIds(64)), goals!);
      const slots = listKnockoutSides(state, 1).flatMap(sides => sides.split('-'));
      const listGroups = ids => state.entrants.flatMap(entrant => (ids.includes(entrant.id) ? [entrant.group] : []));

      for (const half of [slots.slice(0, slots.length / 2), slots.slice(slots.length / 2)]) {
        expect([listGroups(half).length, new Set(listGroups(half)).size]).toEqual([groupsCount, groupsCount]);
      }
    },
  );

  it('finishes after any withdrawal, with a champion that did not withdraw', () => {
    const policyArbitrary = fc.constantFrom('remove_results' as const, 'award_remaining' as const);
    fc.assert(
      fc.property(tournamentArbitrary, goalsArbitrary, fc.nat(), policyArbitrary, (start, goalList, seed, policy) => {
        const entrantId = start.entrants[seed % start.entrants.length]!.id;
        const state = playTournament(withdrawEntrant(start, entrantId, policy), goalList);

        expect([null, entrantId]).not.toContain(state.championEntrantId);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(tournamentArbitrary, goalsArbitrary, (start, goalList) => {
        const state = playTournament(start, goalList);

        expect(JSON.stringify(resolveTournament(state))).toBe(JSON.stringify(state));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
