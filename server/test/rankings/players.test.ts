import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildGoal, buildResult, playMatch, startMatch } from '../matches/support';
import { createTeam } from '../teams/support';
import { createSides, getProfile, insertFillers, playMatches, setRating, setUpIsolatedServer } from './support';

const server = setUpIsolatedServer();

async function getInsights(player) {
  return (await player.get(`/players/${player.id}/insights`)).body;
}

describe('a profile', () => {
  it('reveals neither email nor birth year', async () => {
    const player = await server.createPlayer({ email: 'private@rondo.example', birthYear: 1987 });

    const profile = await getProfile(player);

    expect(profile).not.toHaveProperty('email');
    expect(profile).not.toHaveProperty('birthYear');
  });

  it("names the player's team", async () => {
    const { id, owner } = await createTeam(server, { name: 'Bow United' });

    expect((await getProfile(owner)).team).toMatchObject({ id, name: 'Bow United' });
  });

  it('gives the last five outcomes, oldest first', async () => {
    const { player, sides } = await createSides(server);

    await playMatches(server, sides, [
      [0, 1],
      [1, 0],
      [1, 1],
      [0, 1],
      [1, 0],
      [1, 0],
    ]);

    expect((await getProfile(player)).form).toEqual(['win', 'draw', 'loss', 'win', 'win']);
  });

  it.each(['', '/matches', '/insights'])(
    'answers 404 at /players/:id%s for an unknown or suspended user',
    async path => {
      const { player, teammate } = await createSides(server);
      await server.database
        .updateTable('users')
        .set({ suspendedAt: new Date() })
        .where('id', '=', teammate.id)
        .execute();

      expect((await player.get(`/players/${randomUUID()}${path}`)).status).toBe(404);
      expect((await player.get(`/players/${teammate.id}${path}`)).status).toBe(404);
    },
  );
});

describe('the match history', () => {
  it("gives each match with the listed player's breakdown, whoever asks", async () => {
    const { player, sides } = await createSides(server);
    const recorder = await startMatch(server, sides);
    await recorder.record(buildGoal('home', player.id), { kind: 'finish' });

    const { body } = await sides.away[0].get(`/players/${player.id}/matches`);

    expect(body.items).toMatchObject([
      { outcome: 'win', goals: 1, breakdown: { resultPoints: 12, goalPoints: 2, change: 14 } },
    ]);
  });

  it('includes an unrated match, without a breakdown', async () => {
    const player = await server.createPlayer();
    await playMatch(server, { home: [player], away: ['Guest'], score: [0, 0] });

    expect((await player.get(`/players/${player.id}/matches`)).body.items).toMatchObject([{ breakdown: null }]);
  });

  it('pages from newest to oldest', async () => {
    const { player, sides } = await createSides(server);
    await playMatches(server, sides, [
      [1, 0],
      [2, 0],
      [3, 0],
    ]);
    const path = `/players/${player.id}/matches?limit=2`;

    const firstPage = (await player.get(path)).body;
    const secondPage = (await player.get(`${path}&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map(item => item.match.score.home)).toEqual([3, 2, 1]);
  });
});

describe('insights', () => {
  it('total goals, assists, golazos and outcomes', async () => {
    const { player, teammate, sides } = await createSides(server);
    const recorder = await startMatch(server, sides);
    await recorder.record(
      buildGoal('home', player.id, { golazo: true }),
      buildGoal('home', teammate.id, { assistId: player.id }),
      buildGoal('home', player.id, { tags: ['own_goal'] }),
      { kind: 'finish' },
    );
    await playMatches(server, sides, [[0, 1]]);

    expect(await getInsights(player)).toMatchObject({
      matchCount: 2,
      winCount: 1,
      lossCount: 1,
      goals: 1,
      assists: 1,
      golazos: 1,
      recentGoals: [1, 0],
    });
  });

  it('count a goalless draw as a draw and a clean sheet for the goalkeeper', async () => {
    const { player, teammate: goalkeeper, sides } = await createSides(server);

    await playMatches(server, { ...sides, home: [player, 'Ann', 'Bo', 'Cy', goalkeeper] }, [[0, 0]]);

    expect(await getInsights(goalkeeper)).toMatchObject({ drawCount: 1, cleanSheets: 1 });
  });

  it('name the partner with the most goals together, in either role', async () => {
    const { player, teammate, sides } = await createSides(server);
    const other = await server.createPlayer();
    const recorder = await startMatch(server, { ...sides, home: [player, teammate, other] });
    await recorder.record(
      buildGoal('home', player.id, { assistId: other.id }),
      buildGoal('home', player.id, { assistId: teammate.id }),
      buildGoal('home', teammate.id, { assistId: player.id }),
      { kind: 'finish' },
    );

    expect((await getInsights(player)).bestAssistPartner).toMatchObject({ userId: teammate.id, goalCount: 2 });
  });

  it('shift the later ratings of the graph when an earlier match is corrected', async () => {
    const { player, sides } = await createSides(server);
    const [firstRecorder] = await playMatches(server, sides, [
      [1, 0],
      [1, 0],
    ]);

    await firstRecorder.record(buildResult(0, 1));

    expect((await getInsights(player)).ratingHistory.map(point => point.rating)).toEqual([988, 999]);
  });
});

describe('the progress of a match', () => {
  it('gives every player the ranks that they had before and after it', async () => {
    await insertFillers(server, 3, 1005);
    const { sides } = await createSides(server);
    const players = [...sides.home, ...sides.away];
    const listRanks = () => Promise.all(players.map(async player => (await getProfile(player)).ranks));
    const ranksBefore = await listRanks();

    const { path } = await playMatch(server, { ...sides, score: [0, 1] });

    const ranksAfter = await listRanks();
    const responses = await Promise.all(players.map(player => player.get(`${path}/progress`)));
    expect(responses.map(({ body }) => body.ranks)).toEqual(
      players.map((_, index) => ({ before: ranksBefore[index], after: ranksAfter[index] })),
    );
  });

  it('lists the badges that it earned', async () => {
    await insertFillers(server, 100, 1500);
    const { player, sides } = await createSides(server);
    await setRating(server, player, 1399);

    const { path } = await playMatch(server, { ...sides, score: [1, 0] });

    expect((await player.get(`${path}/progress`)).body.earnedBadgeKinds).toEqual(['elite_rating']);
  });

  it('has no ranks once a later match has changed the rating', async () => {
    const { player, sides } = await createSides(server);

    const [{ path }] = await playMatches(server, sides, [
      [1, 0],
      [1, 0],
    ]);

    expect((await player.get(`${path}/progress`)).body.ranks).toBeNull();
  });
});
