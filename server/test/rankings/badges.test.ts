import { describe, expect, it } from 'vitest';
import { buildGoal, buildResult, playMatch, startMatch } from '../matches/support';
import {
  createSides,
  getProfile,
  insertFillers,
  playMatches,
  reopenMatch,
  setRating,
  setUpIsolatedServer,
} from './support';

const server = setUpIsolatedServer();

const FIVE_WINS = Array(5).fill([1, 0]);

async function getBadge(player, kind: string) {
  return (await getProfile(player)).badges.find(badge => badge.kind === kind);
}

async function listNotifiedBadgeKinds(player) {
  await server.runJobs();
  const rows = await server.database
    .selectFrom('notifications')
    .select('payload')
    .where('userId', '=', player.id)
    .execute();
  return rows.flatMap(row => row.payload.badgeKind ?? []);
}

async function scoreGoals(sides, goalCount: number) {
  const recorder = await startMatch(server, sides);
  const goals = Array.from({ length: goalCount }, () => buildGoal('home', sides.home[0].id));
  const lastGoalId = await recorder.record(...goals);
  await recorder.record({ kind: 'finish' });
  return { recorder, lastGoalId };
}

describe('a badge from results', () => {
  it('shows its progress while locked', async () => {
    const { player, sides } = await createSides(server);

    await scoreGoals(sides, 9);

    expect(await getBadge(player, 'goal_hunter')).toMatchObject({ active: false, currentValue: 9, earnedAt: null });
  });

  it('is earned in an unrated match', async () => {
    const player = await server.createPlayer();

    await scoreGoals({ home: [player], away: ['Guest'] }, 10);

    expect(await getBadge(player, 'goal_hunter')).toMatchObject({ active: true, earnedAt: expect.any(String) });
  });

  it('is withdrawn when a correction removes the tenth goal', async () => {
    const { player, sides } = await createSides(server);
    const { recorder, lastGoalId } = await scoreGoals(sides, 10);

    await recorder.record({ kind: 'undoEvent', targetEventId: lastGoalId });

    expect(await getBadge(player, 'goal_hunter')).toMatchObject({ active: false, earnedAt: null });
  });

  it('is withdrawn when the fifth win is reopened', async () => {
    const { player, sides } = await createSides(server);
    const recorders = await playMatches(server, sides, FIVE_WINS);

    await reopenMatch(recorders.at(-1));

    expect(await getBadge(player, 'streak_master')).toMatchObject({ active: false, currentValue: 4, earnedAt: null });
  });

  it('is earned when a correction completes the streak', async () => {
    const { player, sides } = await createSides(server);
    const recorders = await playMatches(server, sides, FIVE_WINS.with(2, [0, 0]));

    await recorders[2].record(buildResult(1, 0));

    expect(await getBadge(player, 'streak_master')).toMatchObject({ active: true, isNew: true });
  });

  it('counts clean sheets for the goalkeeper and not for the forward', async () => {
    const { player: forward, teammate: goalkeeper, sides } = await createSides(server);

    await playMatches(server, { ...sides, home: [forward, 'Ann', 'Bo', 'Cy', goalkeeper] }, FIVE_WINS);

    expect(await getBadge(goalkeeper, 'clean_sheet_guardian')).toMatchObject({ active: true });
    expect(await getBadge(forward, 'clean_sheet_guardian')).toMatchObject({ active: false, currentValue: 0 });
  });

  it('keeps its date but becomes inactive when the rating falls below 1400', async () => {
    const { player, sides } = await createSides(server);
    await setRating(server, player, 1399);

    await playMatches(server, sides, [
      [1, 0],
      [0, 1],
    ]);

    expect(await getBadge(player, 'elite_rating')).toMatchObject({ active: false, earnedAt: expect.any(String) });
  });

  it('becomes inactive when the goals leave the last ten matches', async () => {
    const { player, sides } = await createSides(server);
    await scoreGoals(sides, 10);
    await playMatches(server, sides, Array(9).fill([0, 0]));
    expect(await getBadge(player, 'goal_hunter')).toMatchObject({ active: true });

    await playMatches(server, sides, [[0, 0]]);

    expect(await getBadge(player, 'goal_hunter')).toMatchObject({ active: false, earnedAt: expect.any(String) });
  });

  it.each(['streak_master', 'clean_sheet_guardian'])('keeps %s from unrated matches after a defeat', async kind => {
    const goalkeeper = await server.createPlayer();
    const sides = { recorder: goalkeeper, home: [...'ABCD', goalkeeper], away: [] };

    await playMatches(server, sides, [...FIVE_WINS, [0, 1]]);

    expect(await getBadge(goalkeeper, kind)).toMatchObject({ active: true });
  });

  it('is not earned by five wins with a draw between them', async () => {
    const { player, sides } = await createSides(server);

    await playMatches(server, sides, FIVE_WINS.toSpliced(4, 0, [0, 0]));

    expect(await getBadge(player, 'streak_master')).toMatchObject({ active: false, earnedAt: null });
  });

  it('notifies its owner', async () => {
    const { player, sides } = await createSides(server);

    await scoreGoals(sides, 10);

    expect(await listNotifiedBadgeKinds(player)).toContain('goal_hunter');
  });
});

describe('the celebration', () => {
  it('is not offered again once seen', async () => {
    const { player, sides } = await createSides(server);
    await scoreGoals(sides, 10);

    await player.put('/me/badges/goal_hunter/seen');
    await scoreGoals(sides, 1);

    expect(await getBadge(player, 'goal_hunter')).toMatchObject({ active: true, isNew: false });
  });

  it('is not offered to other players', async () => {
    const { player, teammate, sides } = await createSides(server);
    await scoreGoals(sides, 10);

    const { body } = await teammate.get(`/players/${player.id}`);

    expect(body.badges.filter(badge => badge.isNew)).toEqual([]);
  });
});

describe('Top 100', () => {
  /** The player has played and is 101st at 1100. The rival is 100th at 1101, and the other sides are far below. */
  async function createPlayerAtRank101() {
    await insertFillers(server, 99, 1300);
    const [own, rival] = [await createSides(server), await createSides(server)];
    await setRating(server, rival.player, 1101);
    await playMatch(server, { ...own.sides, score: [0, 1] });
    await setRating(server, own.player, 1100);
    return { own, rival };
  }

  it('is active at rank 100 and inactive at rank 101', async () => {
    const { own, rival } = await createPlayerAtRank101();

    expect(await getBadge(rival.player, 'top_100')).toMatchObject({ active: true, currentValue: 100 });
    expect(await getBadge(own.player, 'top_100')).toMatchObject({ active: false, currentValue: 101 });
  });

  it("is earned when someone else's defeat makes room", async () => {
    const { own, rival } = await createPlayerAtRank101();

    await playMatch(server, { ...rival.sides, score: [0, 1] });

    expect(await listNotifiedBadgeKinds(own.player)).toEqual(['top_100']);
    expect(await getBadge(own.player, 'top_100')).toMatchObject({ active: true, earnedAt: expect.any(String) });
  });

  it("becomes inactive when someone else's win takes the place", async () => {
    const { own, rival } = await createPlayerAtRank101();

    await playMatch(server, { ...own.sides, score: [1, 0] });

    expect(await getBadge(rival.player, 'top_100')).toMatchObject({ active: false, currentValue: 101 });
  });

  it('is withdrawn when the match that earned it is reopened', async () => {
    const { own } = await createPlayerAtRank101();
    const recorder = await playMatch(server, { ...own.sides, score: [1, 0] });
    expect(await getBadge(own.player, 'top_100')).toMatchObject({ active: true, isNew: true });

    await reopenMatch(recorder);

    expect(await getBadge(own.player, 'top_100')).toMatchObject({ active: false, earnedAt: null });
  });
});
