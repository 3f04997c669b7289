import { HOUR_MS, MINUTE_MS } from '@rondo/football-rules/time';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { anonymizeParticipant, enterMatchResult, voidMatch } from '../../src/routes/matches/actionService';
import { lockMatch } from '../../src/routes/matches/repository';
import { recomputeMatchResults } from '../../src/routes/matches/results/recomputeMatchResults';
import { setUpTestServer } from '../support/testServer';
import { buildGoal, buildResult, createPlayers, getRating, playMatch, startMatch } from './support';

const server = setUpTestServer();

async function createSides() {
  const players = await createPlayers(server, 4);
  return { home: players.slice(0, 2), away: players.slice(2) };
}

function getRatings({ home, away }) {
  return Promise.all([getRating(home[0]), getRating(away[0])]);
}

function getStanding(player) {
  return server.database
    .selectFrom('users')
    .select(['rating', 'ratingSequence', 'ratingTrend'])
    .where('id', '=', player.id)
    .executeTakeFirstOrThrow();
}

function undoFinalWhistle(recorder) {
  return recorder.send({ kind: 'undoEvent', targetEventId: recorder.match.events.at(-1).id });
}

function runInTransaction(run) {
  return server.database.transaction().execute(run);
}

describe('the final whistle', () => {
  it('moves equal sides by 12 plus bonuses, and shows the breakdown', async () => {
    const sides = await createSides();
    const [scorer, assister] = sides.home;
    const recorder = await startMatch(server, sides);
    await recorder.record(buildGoal('home', scorer.id, { assistId: assister.id }), { kind: 'finish' });
    const { body: summary } = await scorer.get(`${recorder.path}/summary`);

    expect(summary.players.map(player => player.ratingAfter)).toEqual([1014, 1013, 988, 988]);
    expect(summary.viewer.breakdown).toMatchObject({ resultPoints: 12, goalPoints: 2, change: 14 });
    expect(await getStanding(scorer)).toMatchObject({ rating: 1014, ratingTrend: 14 });
  });

  it('stores statistics but no rating change when a side has one registered player', async () => {
    const { home, away } = await createSides();
    const recorder = await startMatch(server, { home, away: away.slice(1) });
    await recorder.record(buildGoal('home', home[0].id), { kind: 'finish' });

    expect((await home[0].get(`${recorder.path}/summary`)).body.viewer).toMatchObject({ goals: 1, breakdown: null });
    expect([recorder.match.rated, await getRating(home[0])]).toEqual([false, 1000]);
  });

  it('is not reached by an abandoned match, which is unrated', async () => {
    const sides = await createSides();
    const recorder = await startMatch(server, sides);
    await recorder.record(buildGoal('home'), { kind: 'abandon' });

    expect([recorder.match.rated, await getRatings(sides)]).toEqual([false, [1000, 1000]]);
  });

  it('applies concurrent finishes with shared players exactly once each', async () => {
    const players = await createPlayers(server, 10);
    const recorders = [];
    for (let index = 0; index < 12; index++) {
      const rotatedPlayers = [...players.slice(index % 10), ...players.slice(0, index % 10)];
      const order = index % 2 === 0 ? rotatedPlayers : rotatedPlayers.toReversed();
      recorders.push(await startMatch(server, { home: order.slice(0, 4), away: order.slice(4, 8) }));
    }
    await Promise.all(recorders.map((recorder, index) => recorder.record(buildResult(index % 3, 1))));

    const { rows } = await sql`
      SELECT rating, 1000 + sum(rating_change) AS expected_rating, count(*) AS result_count
      FROM users JOIN match_results ON user_id = users.id
      WHERE users.id = ANY(${players.map(player => player.id)}) GROUP BY users.id`.execute(server.database);
    expect(rows.reduce((sum, row) => sum + row.resultCount, 0)).toBe(12 * 8);
    expect(rows.map(row => row.rating)).toEqual(rows.map(row => row.expectedRating));
  });
});

describe('undoing the final whistle', () => {
  it('restores the rating, the attainment order and the trend', async () => {
    const sides = await createSides();
    const standing = await getStanding(sides.home[0]);
    const recorder = await playMatch(server, { ...sides, score: [1, 0] });
    server.clock.advance(9 * MINUTE_MS);
    await undoFinalWhistle(recorder);

    expect([recorder.match.status, await getStanding(sides.home[0])]).toEqual(['live', standing]);
  });

  it('gives a new attainment order when a later match has changed the rating', async () => {
    const sides = await createSides();
    const firstMatch = await playMatch(server, { ...sides, score: [1, 0] });
    await playMatch(server, { ...sides, score: [1, 0] });
    const { ratingSequence } = await getStanding(sides.home[0]);
    await undoFinalWhistle(firstMatch);

    const standing = await getStanding(sides.home[0]);
    expect(standing.rating).toBe(1011);
    expect(standing.ratingSequence).toBeGreaterThan(ratingSequence);
  });

  it('keeps the ratings from the first whistle as the basis of the next', async () => {
    const sides = await createSides();
    const firstMatch = await playMatch(server, { ...sides, score: [1, 0] });
    await undoFinalWhistle(firstMatch);
    await playMatch(server, { ...sides, score: [1, 0] });
    await firstMatch.record({ kind: 'finish' });

    expect(await getRatings(sides)).toEqual([1024, 976]);
  });

  it('is refused after 10 minutes', async () => {
    const recorder = await playMatch(server, { ...(await createSides()), score: [1, 0] });
    server.clock.advance(11 * MINUTE_MS);

    expect((await undoFinalWhistle(recorder)).body.rejection.error.code).toBe('REOPEN_WINDOW_EXPIRED');
  });

  it.each([
    [47, 'live'],
    [49, 'finished'],
  ])('leaves a timely undo that arrives after %i hours %s', async (hours, status) => {
    const recorder = await playMatch(server, { ...(await createSides()), score: [1, 0] });
    const commands = recorder.buildCommands({ kind: 'undoEvent', targetEventId: recorder.match.events.at(-1).id });
    server.clock.advance(hours * HOUR_MS);

    expect((await recorder.submit(commands)).body.match.status).toBe(status);
  });
});

describe('correcting a result', () => {
  it("changes only that match's rating changes", async () => {
    const sides = await createSides();
    const firstMatch = await playMatch(server, { ...sides, score: [1, 0] });
    await playMatch(server, { ...sides, score: [1, 0] });
    expect(await getRatings(sides)).toEqual([1023, 977]);

    server.clock.advance(HOUR_MS);
    await firstMatch.record(buildResult(0, 1));
    expect(await getRatings(sides)).toEqual([999, 1001]);
  });

  it('keeps the attainment order when the rating change stays the same', async () => {
    const sides = await createSides();
    const recorder = await playMatch(server, { ...sides, score: [1, 0] });
    const standing = await getStanding(sides.home[0]);
    await recorder.record(buildResult(2, 0));

    expect(await getStanding(sides.home[0])).toEqual(standing);
  });

  it('is logged with its author', async () => {
    const recorder = await playMatch(server, { ...(await createSides()), score: [1, 0] });
    const id = await recorder.record(buildResult(2, 0));

    const query = server.database.selectFrom('matchCommands').select(['id', 'userId']).where('isCorrection', '=', true);
    expect(await query.where('matchId', '=', recorder.match.id).execute()).toEqual([
      { id, userId: recorder.player.id },
    ]);
  });

  it('is refused to the recorder after 48 hours', async () => {
    const recorder = await playMatch(server, { ...(await createSides()), score: [1, 0] });
    server.clock.advance(49 * HOUR_MS);

    expect((await recorder.send(buildResult(0, 1))).body.rejection.error.code).toBe('CORRECTION_WINDOW_EXPIRED');
    expect(recorder.match.permissions.canCorrect).toBe(false);
  });
});

describe('changes without the recording device', () => {
  it('recomputes idempotently', async () => {
    const sides = await createSides();
    const { match } = await playMatch(server, { ...sides, score: [1, 0] });
    const standing = await getStanding(sides.home[0]);
    await runInTransaction(async transaction =>
      recomputeMatchResults(transaction, await lockMatch(transaction, match.id), new Date()),
    );

    expect(await getStanding(sides.home[0])).toEqual(standing);
  });

  it('reverses every change when removing a player makes the match unrated', async () => {
    const sides = await createSides();
    const { match } = await playMatch(server, { ...sides, score: [1, 0] });
    await runInTransaction(transaction => anonymizeParticipant(transaction, match.id, sides.away[0].id, new Date()));

    expect(await getRatings(sides)).toEqual([1000, 1000]);
  });

  it('reverses a voided match and closes it to its recorder', async () => {
    const sides = await createSides();
    const recorder = await playMatch(server, { ...sides, score: [1, 0] });
    await runInTransaction(transaction => voidMatch(transaction, recorder.match.id, new Date()));

    expect(await getRatings(sides)).toEqual([1000, 1000]);
    expect((await recorder.send(buildResult(1, 0))).body.rejection.error.code).toBe('MATCH_VOIDED');
  });

  it('restores a voided match by entering its result', async () => {
    const sides = await createSides();
    const { match, player } = await playMatch(server, { ...sides, score: [1, 0] });
    const result = { score: { home: 0, away: 2 }, shootout: null, actorId: player.id, now: new Date() };
    await runInTransaction(transaction => voidMatch(transaction, match.id, new Date()));
    await runInTransaction(transaction => enterMatchResult(transaction, match.id, result));

    expect(await getRatings(sides)).toEqual([988, 1012]);
  });
});
