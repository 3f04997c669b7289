import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { applyMatchUpdate } from '../../../src/data/outbox/core';
import { lockMatch, updateMatch } from '../../src/routes/matches/repository';
import { setUpTestServer } from '../support/testServer';
import { buildGoal, createPlayers, startMatch, TestRecorder } from './support';

const server = setUpTestServer();

async function startGuestMatch() {
  return startMatch(server, { home: await createPlayers(server, 1), away: [] });
}

async function isWaitingForLock() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(server.context.database);
  return rows.length > 0;
}

describe('a batch of commands', () => {
  it('is applied in order and increments the version once', async () => {
    const recorder = await startGuestMatch();
    const { matchVersion } = recorder.match;
    await recorder.record(buildGoal('home'), buildGoal('away'), { kind: 'endFirstHalf' });

    expect(recorder.match).toMatchObject({
      matchVersion: matchVersion + 1,
      status: 'halftime',
      score: { home: 1, away: 1 },
      events: [{ periodAction: 'kick_off' }, { side: 'home' }, { side: 'away' }, { periodAction: 'half_time' }],
      recorder: { lastClientSeq: 4 },
    });
  });

  it('is stored once when it is sent several times at once', async () => {
    const recorder = await startGuestMatch();
    const commands = recorder.buildCommands(buildGoal('home'));
    const responses = await Promise.all([1, 2, 3].map(() => recorder.submit(commands)));

    expect(responses.map(({ body }) => [body.rejection, body.match.score.home])).toEqual(Array(3).fill([null, 1]));
  });

  it('gets 409 when the recorder changes between its read and its write', async () => {
    const recorder = await startGuestMatch();
    const { pendingResponse } = await server.context.database.transaction().execute(async transaction => {
      const match = await lockMatch(transaction, recorder.match.id);
      await updateMatch(transaction, match, { recorderEpoch: match.recorderEpoch + 1 });
      const response = recorder.send(buildGoal('home'));
      await vi.waitUntil(isWaitingForLock, { timeout: 5000 });
      return { pendingResponse: response };
    });

    expect((await pendingResponse).body.code).toBe('NOT_RECORDER');
    expect((await recorder.refresh()).score).toEqual({ home: 0, away: 0 });
  });

  it('keeps a write that its baseVersion predates', async () => {
    const recorder = await startGuestMatch();
    await recorder.record(buildGoal('home'));
    const { id, matchVersion } = recorder.match;
    await server.database.transaction().execute(async transaction => {
      await updateMatch(transaction, await lockMatch(transaction, id), { events: '[]', homeScore: 0 });
    });
    const { body } = await recorder.submit(recorder.buildCommands(buildGoal('away')), matchVersion);

    expect(body.match.score).toEqual({ home: 0, away: 1 });
  });

  it('adds only its new commands when it overlaps a stored batch', async () => {
    const recorder = await startGuestMatch();
    const commands = recorder.buildCommands(buildGoal('home'), buildGoal('away'));
    await recorder.submit(commands.slice(0, 1));

    expect((await recorder.submit(commands)).body.match.score).toEqual({ home: 1, away: 1 });
  });

  it('keeps its valid prefix and names the rejected command', async () => {
    const recorder = await startGuestMatch();
    const commands = recorder.buildCommands(buildGoal('home'), buildGoal('home', 'unlisted'), buildGoal('away'));
    const { body } = await recorder.submit(commands);

    expect(body.rejection).toMatchObject({ commandId: commands[1].id, error: { code: 'PLAYER_NOT_LISTED' } });
    expect(body.match.score).toEqual({ home: 1, away: 0 });
  });

  it('continues after the rejected command is replaced by a no-op', async () => {
    const recorder = await startGuestMatch();
    const [rejectedCommand, laterCommand] = recorder.buildCommands(buildGoal('home', 'unlisted'), buildGoal('away'));
    await recorder.submit([rejectedCommand, laterCommand]);
    const { body } = await recorder.submit([{ ...rejectedCommand, kind: 'noop' }, laterCommand]);

    expect([body.rejection, body.match.score]).toEqual([null, { home: 0, away: 1 }]);
  });

  it('gets 409 and stores nothing when clientSeq has a gap', async () => {
    const recorder = await startGuestMatch();
    const [firstCommand, , thirdCommand] = recorder.buildCommands(
      buildGoal('home'),
      buildGoal('home'),
      buildGoal('home'),
    );
    const response = await recorder.submit([firstCommand, thirdCommand]);

    expect([response.status, response.body.code]).toEqual([409, 'CLIENT_SEQ_GAP']);
    expect((await recorder.refresh()).score.home).toBe(0);
  });

  it('gets 409 when two of its commands share an id', async () => {
    const recorder = await startGuestMatch();
    const [firstCommand, secondCommand] = recorder.buildCommands(buildGoal('home'), buildGoal('home'));

    expect((await recorder.submit([firstCommand, { ...secondCommand, id: firstCommand.id }])).status).toBe(409);
  });

  it('gets 409 when a new command has the id of a stored one', async () => {
    const recorder = await startGuestMatch();
    const id = await recorder.record(buildGoal('home'));
    const [command] = recorder.buildCommands(buildGoal('home'));

    expect((await recorder.submit([{ ...command, id }])).body.code).toBe('COMMAND_ID_REUSED');
  });

  it('gets 409 from another user, and from another device of the recorder', async () => {
    const { player, match, deviceId } = await startGuestMatch();
    const otherUser = new TestRecorder(server, await server.createPlayer(), match, deviceId);
    const otherDevice = new TestRecorder(server, player, match);

    for (const recorder of [otherUser, otherDevice]) {
      const response = await recorder.send(buildGoal('home'));
      expect([response.status, response.body.code]).toEqual([409, 'NOT_RECORDER']);
    }
  });

  it.each([
    { kind: 'teleport' },
    { elapsedSec: -1 },
    { clientSeq: 2 ** 31 },
    { clientTimestamp: 1e300 },
    { kind: 'enterResult', score: { home: 100, away: 0 }, shootout: null },
  ])('gets 400 for the malformed field %j', async overrides => {
    const recorder = await startGuestMatch();
    const [command] = recorder.buildCommands(buildGoal('home'));

    expect((await recorder.submit([{ ...command, ...overrides }])).status).toBe(400);
  });

  it('is accepted days after it was recorded, with its final whistle undone and repeated', async () => {
    const recorder = await startGuestMatch();
    const [firstWhistle] = recorder.buildCommands({ kind: 'finish' });
    const commands = recorder.buildCommands(
      { kind: 'noop' },
      { kind: 'undoEvent', targetEventId: firstWhistle.id },
      buildGoal('home'),
      { kind: 'finish' },
    );
    server.clock.advance(5 * 24 * 3_600_000);
    const { body } = await recorder.submit([firstWhistle, ...commands.slice(1)]);

    expect([body.rejection, body.match.status, body.match.score.home]).toEqual([null, 'finished', 1]);
  });
});

describe('the response to a batch with a baseVersion', () => {
  it('is an update that leads to the stored match', async () => {
    const recorder = await startGuestMatch();
    const previousMatch = recorder.match;
    const { body } = await recorder.submit(recorder.buildCommands(buildGoal('home')), previousMatch.matchVersion);

    expect(body.match).toBeNull();
    expect(await recorder.refresh()).toEqual(applyMatchUpdate(previousMatch, body.update));
  });

  it.each([
    ['the version is outdated', buildGoal('home'), -1],
    ['the status changes', { kind: 'finish' }, 0],
    ['a line-up changes', { kind: 'changeLineup', side: 'away', lineup: null }, 0],
  ])('is the whole match when %s', async (_, action, versionOffset) => {
    const recorder = await startGuestMatch();
    const { id, matchVersion } = recorder.match;
    const { body } = await recorder.submit(recorder.buildCommands(action), matchVersion + versionOffset);

    expect(body).toMatchObject({ update: null, match: { id } });
  });
});
