import { applyMatchCommand, createMatchCommand, createMatchState } from '@rondo/football-rules/match';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { actionFactory } from '../../../packages/football-rules/src/match/testing/arbitraries';
import { setUpTestServer } from '../support/testServer';
import { buildLineup, buildMatchBody, createPlayers } from './support';
import { FAULTS, UnreliablePhone } from './unreliablePhone';

const SCHEDULE_COUNT = Number(process.env.OUTBOX_SCHEDULE_COUNT ?? 25);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 2000;

const server = setUpTestServer();

const step = fc.record({
  createAction: actionFactory,
  delaySec: fc.nat(180),
  afterwards: fc.constantFrom('continue', 'continue', 'sync', 'sync', 'restart', 'deliverDuplicates'),
});
const faults = fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 3 }), { maxLength: 60, size: 'max' });

function pickState({ status, clockState, lineups, events, shootout }) {
  return { status, clockState, lineups, events, shootout };
}

/** Returns the state that the user's accepted taps produce when no network is involved, and the taps' command ids. */
async function recordMatch(phone: UnreliablePhone, players, { id, deviceId: _, ...body }, steps) {
  let expectedState = createMatchState({ ...body, requiresWinner: false });
  const draft = { ...expectedState, id, matchVersion: 0, recorder: { recorderEpoch: 1, lastClientSeq: 0 } };
  const commandIds = [];

  async function issueCommand(action) {
    const result = await phone.outbox.issueCommand(draft, action);
    if (result.ok) {
      commandIds.push(result.commandId);
      const envelope = { id: result.commandId, clientSeq: commandIds.length, clientTimestamp: phone.now };
      expectedState = applyMatchCommand(expectedState, createMatchCommand(expectedState, action, envelope)).state;
    }
  }

  await phone.restart();
  await phone.outbox.createMatch(draft, body);
  await issueCommand({
    kind: 'kickOff',
    lineups: { home: buildLineup(players.slice(0, 7)), away: buildLineup(players.slice(7)) },
  });
  for (const { createAction, delaySec, afterwards } of steps) {
    phone.now += delaySec * 1000;
    await issueCommand(createAction(phone.getDisplayedMatch(id)));
    if (afterwards === 'sync') {
      await phone.outbox.sync();
    } else if (afterwards === 'restart') {
      await phone.restart();
    } else if (afterwards === 'deliverDuplicates') {
      phone.deliverDelayedRequests();
    }
  }
  await phone.drainAndStop();
  return { expectedState, commandIds };
}

it(
  "ends with the phone's state on the server, whatever is dropped, duplicated or restarted",
  async () => {
    const players = await createPlayers(server, 12);
    const schedules = fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      faults,
      async (steps, faultList) => {
        const phone = new UnreliablePhone(players[0], [...faultList]);
        const body = buildMatchBody({ halfMinutes: 45 });
        const { expectedState, commandIds } = await recordMatch(phone, players, body, steps);

        const { body: serverMatch } = await players[0].get(`/matches/${body.id}`);
        const { rows: storedCommands } = await sql`
        SELECT id FROM match_commands WHERE match_id = ${body.id} ORDER BY (command ->> 'clientSeq')::integer
      `.execute(server.database);
        expect(phone.getQueue(body.id)).toMatchObject({ entries: [], rejection: null });
        expect(storedCommands.map(command => command.id)).toEqual(commandIds);
        expect(pickState(serverMatch)).toEqual(pickState(expectedState));
        expect(pickState(phone.getDisplayedMatch(body.id))).toEqual(pickState(expectedState));
      },
    );
    await fc.assert(schedules, { seed: 20260503, numRuns: SCHEDULE_COUNT, endOnFailure: true });

    const { rows: users } = await sql`
      SELECT rating, 1000 + coalesce(sum(rating_change), 0) AS expected_rating
      FROM users LEFT JOIN match_results ON user_id = users.id GROUP BY users.id`.execute(server.database);
    expect(users.map(user => user.rating)).toEqual(users.map(user => user.expectedRating));
  },
  TIMEOUT_MS,
);
