import { MINUTE_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { findPlayerRatings } from '../../src/routes/previews/historyRepository';
import { findPlayerProfiles } from '../../src/routes/previews/profileRepository';
import { buildGoal, buildResult, createPlayers, playMatch, startMatch } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { buildTeamSides, scheduleWithLineups } from './support';

const server = setUpTestServer();

async function findHistory(player, opponentTeamId = null) {
  return (await findPlayerProfiles(server.database, [player.id], opponentTeamId)).get(player.id).history;
}

/** The player wins a rated match 1–0 with a goal, then loses an unrated one 1–2 with an assist. */
async function playTwoMatches() {
  const [player, teammate, ...away] = await createPlayers(server, 4);
  const first = await startMatch(server, { home: [player, teammate], away });
  await first.record(buildGoal('home', player.id), buildResult(1, 0));
  server.clock.advance(MINUTE_MS);
  const second = await startMatch(server, { home: [player, teammate], away: [] });
  await second.record(buildGoal('home', teammate.id, { assistId: player.id }), buildResult(1, 2));
  return { player, teammate, away };
}

describe('a profile', () => {
  it('lists the results newest first', async () => {
    const { player } = await playTwoMatches();

    expect(await findHistory(player)).toEqual([
      { outcome: 'loss', goals: 0, assists: 1, cleanSheet: false, ratingChange: null, isAgainstOpponent: false },
      { outcome: 'win', goals: 1, assists: 0, cleanSheet: false, ratingChange: 14, isAgainstOpponent: false },
    ]);
  });

  it('has a goalkeeper’s clean sheet', async () => {
    const [keeper] = await createPlayers(server, 1);
    await playMatch(server, { recorder: keeper, home: ['A', 'B', 'C', 'D', keeper], away: [], score: [0, 0] });

    expect(await findHistory(keeper)).toMatchObject([{ outcome: 'draw', cleanSheet: true }]);
  });

  it.each([
    ['home', 'away', true],
    ['away', 'home', true],
    ['home', 'home', false],
    ['away', 'away', false],
  ])('for the %s side, with the next opponent %s, has isAgainstOpponent %s', async (side, teamSide, expected) => {
    const teams = { home: await createTeam(server), away: await createTeam(server) };
    const sides = { home: [teams.home.owner], away: [teams.away.owner] };
    await playMatch(server, { ...sides, score: [1, 0], details: buildTeamSides(teams.home, teams.away) });

    expect(await findHistory(teams[side].owner, teams[teamSide].id)).toMatchObject([{ isAgainstOpponent: expected }]);
  });
});

it('a rating counts only rated matches', async () => {
  const { player } = await playTwoMatches();

  const ratings = await findPlayerRatings(server.database, [player.id]);

  expect(ratings.get(player.id)).toMatchObject({ rating: 1014, ratedMatchCount: 1 });
});

describe('a preview', () => {
  it('states the average ratings of the registered players', async () => {
    const { player, teammate, away } = await playTwoMatches();
    const { path } = await scheduleWithLineups(server, player, { home: [player, teammate, 'Leo'], away });

    expect((await player.post(path)).body.facts).toContainEqual({ kind: 'averageRating', home: 1013, away: 988 });
  });

  it('spotlights the goals that a player scored against this opponent', async () => {
    const [homeTeam, awayTeam] = [await createTeam(server), await createTeam(server)];
    const scorer = homeTeam.owner;
    const sides = { home: [scorer], away: [], details: buildTeamSides(homeTeam, awayTeam) };
    const recorder = await startMatch(server, sides);
    await recorder.record(buildGoal('home', scorer.id), buildGoal('home', scorer.id), buildResult(2, 0));
    const { path } = await scheduleWithLineups(server, scorer, sides);

    const { spotlights } = (await scorer.post(path)).body;

    expect(spotlights[0]).toMatchObject({ userId: scorer.id, reason: { kind: 'headToHeadGoals', count: 2 } });
  });
});
