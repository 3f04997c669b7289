import { computeTables } from '.';
import {
  applyChange,
  buildTournament,
  listKnockoutSides,
  recordResults,
  recordRuling,
  withdrawEntrant,
} from './testing/tournaments';

const league = buildTournament({ format: 'league' }, ['D', 'C', 'B', 'A']);
const getRows = state => computeTables(state)[0]!.rows;
const getRow = (state, entrantId) => getRows(state).find(row => row.entrantId === entrantId);
const listPoints = state => getRows(state).map(row => `${row.entrantId} ${row.points}`);

describe('standings', () => {
  it('gives the winner of a 2–1 result 3 points', () => {
    expect(getRows(recordResults(league, 'A-B 2-1'))[0]).toMatchObject({ entrantId: 'A', points: 3, form: ['win'] });
  });

  it('uses the tournament’s points rule', () => {
    const state = recordResults({ ...league, pointsWin: 2, pointsDraw: 0 }, 'A-B 1-0', 'C-D 1-1');

    expect(listPoints(state)).toEqual(['A 2', 'D 0', 'C 0', 'B 0']);
  });

  it('ranks goal difference above goals scored', () => {
    expect(getRows(recordResults(league, 'A-B 2-0', 'C-D 4-3'))[0]!.entrantId).toBe('A');
  });

  it('ranks goals scored above head-to-head', () => {
    const state = recordResults(league, 'A-B 1-0', 'B-C 4-3', 'A-D 0-1');

    expect(getRow(state, 'B')!.position).toBeLessThan(getRow(state, 'A')!.position);
  });

  it('separates level teams by head-to-head', () => {
    const state = recordResults(league, 'A-B 1-0', 'A-C 0-1', 'A-D 1-0', 'B-C 1-0', 'B-D 1-0', 'C-D 0-0');

    expect(getRows(state).map(row => `${row.position} ${row.entrantId}`)).toEqual(['1 A', '2 B', '3 C', '4 D']);
  });

  it('counts a finished 0–0 and not an unplayed fixture', () => {
    const rows = getRows(recordResults(league, 'C-D 0-0')).map(row => [row.entrantId, row.played, row.points]);

    expect(rows).toEqual([
      ['D', 1, 1],
      ['C', 1, 1],
      ['B', 0, 0],
      ['A', 0, 0],
    ]);
  });

  it('includes a live match as provisional', () => {
    expect(getRow(recordResults(league, 'A-B 2-1 live'), 'A')).toMatchObject({
      points: 3,
      form: [],
      liveScore: { goalsFor: 2, goalsAgainst: 1 },
    });
  });

  it('counts a walkover as 3–0', () => {
    expect(getRows(recordRuling(league, 'D-A', 'away_walkover'))[0]).toMatchObject({ entrantId: 'A', goalsFor: 3 });
  });

  it('does not count a void fixture', () => {
    expect(getRow(recordRuling(recordResults(league, 'A-B 2-1'), 'A-B', 'void'), 'A')!.played).toBe(0);
  });
});

describe('withdrawal', () => {
  const played = recordResults(league, 'A-D 5-0', 'A-B 0-1', 'A-C 1-0', 'B-C 0-0');

  it('removes the team and its results', () => {
    expect(listPoints(withdrawEntrant(played, 'D', 'remove_results'))).toEqual(['B 4', 'A 3', 'C 1']);
  });

  it('keeps played results and awards the remaining fixtures', () => {
    expect(listPoints(withdrawEntrant(played, 'D', 'award_remaining'))).toEqual(['B 7', 'A 6', 'C 4', 'D 0']);
  });

  it('does not make a withdrawn leader champion', () => {
    const state = recordResults(league, 'A-B 9-0', 'A-C 9-0', 'B-C 1-0', 'B-D 1-0', 'C-D 1-0');
    const finished = withdrawEntrant(state, 'A', 'award_remaining');

    expect([getRows(finished)[0]!.entrantId, finished.championEntrantId]).toEqual(['A', 'B']);
  });
});

describe('ties', () => {
  const group = buildTournament({ format: 'mixed' }, ['A', 'B', 'C']);
  const tied = recordResults(group, 'A-B 1-0', 'B-C 1-0', 'C-A 1-0');

  it('shows three level teams as tied and advances nobody', () => {
    expect(getRows(tied).map(row => [row.position, row.isTied])).toEqual(Array(3).fill([1, true]));
    expect(computeTables(tied)[0]!.ties).toEqual([{ entrantIds: ['A', 'B', 'C'], isDecisive: true }]);
    expect(listKnockoutSides(tied, 1)).toEqual(['?-?']);
  });

  it('advances in the organiser’s order', () => {
    expect(listKnockoutSides(applyChange({ ...tied, tieOrders: [['C', 'A', 'B']] }), 1)).toEqual(['C-A']);
  });

  it('ignores an order that was picked for other teams', () => {
    expect(listKnockoutSides(applyChange({ ...tied, tieOrders: [['C', 'A']] }), 1)).toEqual(['?-?']);
  });

  it('advances two tied teams that both qualify', () => {
    expect(listKnockoutSides(recordResults(group, 'A-B 0-0', 'A-C 1-0', 'B-C 1-0'), 1)).toEqual(['A-B']);
  });

  it('keeps a league running while first position is tied', () => {
    expect(recordResults(buildTournament({}, ['A', 'B']), 'A-B 1-1').isFinished).toBe(false);
  });
});
