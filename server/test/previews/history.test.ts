import { DAY_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { loadOddsPredictor } from '../../src/routes/previews/oddsService';
import { buildGoal, buildResult, createPlayers, playMatch, scheduleMatch, startMatch } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { buildTeamSides, scheduleWithLineups } from './support';

const server = setUpTestServer();

async function predictForPlayers(home, away) {
  const [homeSide, awaySide] = [home, away].map(players => ({
    teamId: null,
    players: players.map(({ id }) => ({ userId: id })),
  }));
  const { predictOdds } = await loadOddsPredictor(server.database, [homeSide, awaySide]);
  const conditions = { kickOffAt: server.clock.now(), format: 5, halfMinutes: 20, hasHomeAdvantage: false };
  return predictOdds({ ...conditions, home: homeSide, away: awaySide });
}

/** Enters each score between two new teams without line-ups, then previews their next meeting. */
async function previewAfterResults(scores) {
  const [homeTeam, awayTeam] = [await createTeam(server), await createTeam(server)];
  const details = buildTeamSides(homeTeam, awayTeam);
  for (const [homeGoals, awayGoals] of scores) {
    server.clock.advance(DAY_MS);
    const recorder = await scheduleMatch(server, homeTeam.owner, {
      ...details,
      scheduledAt: server.clock.now().toISOString(),
    });
    await recorder.record(buildResult(homeGoals, awayGoals));
  }
  const { path } = await scheduleWithLineups(server, homeTeam.owner, { home: [], away: [], details });
  return (await homeTeam.owner.post(path)).body;
}

describe('odds for two lists of players', () => {
  it('are even for new players', async () => {
    const [first, second] = await createPlayers(server, 2);

    const { homeWinPct, awayWinPct } = await predictForPlayers([first], [second]);

    expect(homeWinPct).toBe(awayWinPct);
  });

  it("follow the players' results to the other side", async () => {
    const [first, second, ...losers] = await createPlayers(server, 4);
    await playMatch(server, { home: [first, second], away: losers, score: [6, 1] });

    const { homeWinPct, awayWinPct } = await predictForPlayers(losers, [first, second]);

    expect(awayWinPct).toBeGreaterThan(homeWinPct);
  });

  it('favour the higher rating between players without results', async () => {
    const [first, second] = await createPlayers(server, 2);
    await server.database.updateTable('users').set({ rating: 1200 }).where('id', '=', second.id).execute();

    const { homeWinPct, awayWinPct } = await predictForPlayers([first], [second]);

    expect(awayWinPct).toBeGreaterThan(homeWinPct);
  });

  it('ignore an abandoned match', async () => {
    const [first, second] = await createPlayers(server, 2);
    const recorder = await startMatch(server, { home: [first], away: [second] });
    await recorder.record(buildGoal('home'), buildGoal('home'), { kind: 'abandon' });

    const { homeWinPct, awayWinPct } = await predictForPlayers([first], [second]);

    expect(homeWinPct).toBe(awayWinPct);
  });

  it('follow a corrected result', async () => {
    const [first, second, ...away] = await createPlayers(server, 4);
    const recorder = await playMatch(server, { home: [first, second], away, score: [6, 1] });
    await recorder.record(buildResult(1, 6));

    const { homeWinPct, awayWinPct } = await predictForPlayers([first, second], away);

    expect(awayWinPct).toBeGreaterThan(homeWinPct);
  });
});

describe('a preview of two teams', () => {
  it('gives the home team an advantage', async () => {
    const { homeWinPct, awayWinPct } = await previewAfterResults([]);

    expect(homeWinPct).toBeGreaterThan(awayWinPct);
  });

  it('learns from results that had no line-ups', async () => {
    const { homeWinPct, awayWinPct } = await previewAfterResults([
      [1, 5],
      [2, 6],
    ]);

    expect(awayWinPct).toBeGreaterThan(homeWinPct);
  });

  it("lists each team's form, oldest first", async () => {
    const { form } = await previewAfterResults([
      [1, 1],
      [2, 0],
    ]);

    expect(form).toEqual({ home: ['draw', 'win'], away: ['draw', 'loss'] });
  });

  it('states the streaks and the head-to-head record', async () => {
    const { facts } = await previewAfterResults([
      [1, 1],
      [2, 0],
      [3, 1],
      [4, 2],
    ]);

    expect(facts).toEqual([
      { kind: 'winStreak', side: 'home', count: 3, matchCount: 3 },
      { kind: 'lossStreak', side: 'away', count: 3, matchCount: 3 },
      { kind: 'headToHead', homeWinCount: 3, drawCount: 1, awayWinCount: 0 },
      { kind: 'lastMeeting', home: 4, away: 2 },
    ]);
  });

  it.each([
    ['unbeatenStreak', '1-1 2-0 1-1 1-1', { count: 4 }],
    ['homeWins', '2-1 2-1 1-2 2-1 2-1', { count: 4, matchCount: 5 }],
    ['cleanSheets', '0-0 1-2 1-0', { count: 2, matchCount: 3 }],
    ['goalsScored', '9-1 0-1 3-1 1-2 2-2 0-1', { count: 6, matchCount: 5 }],
  ])('states %s after %s', async (kind, scores, figures) => {
    const { facts } = await previewAfterResults(scores.split(' ').map(score => score.split('-').map(Number)));

    expect(facts[0]).toMatchObject({ kind, side: 'home', ...figures });
  });

  it('says so when there is little history', async () => {
    expect((await previewAfterResults([])).facts).toEqual([{ kind: 'firstMeeting' }, { kind: 'littleHistory' }]);
  });
});
