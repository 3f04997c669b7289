import { applyPlayStateUpdate } from '@rondo/football-rules/match';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { collectEvents, waitForEvent } from '../support/sockets';
import { setUpTestServer, startTestServer } from '../support/testServer';
import { buildGoal, buildLineup, createPlayers, scheduleMatch, startMatch } from './support';

const server = setUpTestServer();
let secondServer;

beforeAll(async () => {
  secondServer = await startTestServer({ environment: { DATABASE_URL: server.context.config.DATABASE_URL } });
});
afterAll(() => secondServer.stop());

async function startGuestMatch() {
  return startMatch(server, { home: await createPlayers(server, 1), away: [] });
}

async function joinRoom(matchId, { via = server, player = undefined, kind = 'match' } = {}) {
  const socket = await via.createClient((player ?? (await server.createPlayer())).token).connect();
  await socket.emitWithAck(`${kind}:join`, { id: matchId });
  return socket;
}

async function getViewerCount(recorder) {
  return (await recorder.refresh()).viewerCount;
}

describe('match updates', () => {
  it("rebuild the recorder's state for a viewer on another server", async () => {
    const recorder = await startGuestMatch();
    const initialState = recorder.match;
    const updates = collectEvents(await joinRoom(initialState.id, { via: secondServer }), 'match:updated');
    const firstGoalId = await recorder.record(buildGoal('home'));
    for (const action of [buildGoal('away'), { kind: 'undoEvent', targetEventId: firstGoalId }, { kind: 'finish' }]) {
      await recorder.record(action);
    }

    await expect.poll(() => updates.at(-1)?.matchVersion).toBe(recorder.match.matchVersion);
    expect(recorder.match).toMatchObject(updates.reduce(applyPlayStateUpdate, initialState));
  });

  it('carry only the new event', async () => {
    const recorder = await startGuestMatch();
    await recorder.record(buildGoal('home'), buildGoal('home'));
    const update = waitForEvent(await joinRoom(recorder.match.id, { kind: 'score' }), 'match:updated');
    const id = await recorder.record(buildGoal('away'));

    expect(await update).toMatchObject({ score: { home: 2, away: 1 }, firstEventIndex: 3, events: [{ id }] });
  });

  it('require a refetch after a line-up change, and reveal no name or venue', async () => {
    const recorder = await startGuestMatch();
    const previousState = recorder.match;
    const update = waitForEvent(await joinRoom(recorder.match.id), 'match:updated');
    await recorder.record({ kind: 'changeLineup', side: 'away', lineup: buildLineup(['Leo Martins']) });

    expect(applyPlayStateUpdate(previousState, await update)).toBeNull();
    expect(JSON.stringify(await update)).not.toMatch(/Martins|Mabley/);
  });

  it('catch up after the LISTEN connection is terminated', async () => {
    const recorder = await startGuestMatch();
    const update = waitForEvent(await joinRoom(recorder.match.id), 'match:updated');
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN%'`.execute(server.database);
    await recorder.record(buildGoal('home'));

    expect((await update).score).toEqual({ home: 1, away: 0 });
  });

  it('announce a heartbeat', async () => {
    const recorder = await startGuestMatch();
    const heartbeat = waitForEvent(await joinRoom(recorder.match.id), 'match:heartbeat');
    await recorder.post('heartbeat');

    expect((await heartbeat).lastHeartbeatAt).toBe((await recorder.refresh()).lastHeartbeatAt);
  });

  it('announce a cancellation', async () => {
    const { player, path, match } = await scheduleMatch(server, await server.createPlayer());
    const cancellation = waitForEvent(await joinRoom(match.id), 'match:cancelled');
    await player.delete(path);

    expect(await cancellation).toEqual({ id: match.id });
  });

  it('are refused for a match that does not exist', async () => {
    const socket = await (await server.createPlayer()).connect();

    expect((await socket.emitWithAck('match:join', { id: randomUUID() })).error.code).toBe('MATCH_NOT_FOUND');
  });
});

describe('viewerCount', () => {
  it('counts distinct users over both servers, without the recorder or score subscribers', async () => {
    const recorder = await startGuestMatch();
    const { id } = recorder.match;
    const player = await server.createPlayer();
    const counts = collectEvents(await joinRoom(id, { player: recorder.player }), 'match:viewerCount');
    await joinRoom(id, { kind: 'score' });
    await joinRoom(id, { player });
    await joinRoom(id, { player, via: secondServer });
    await joinRoom(id, { via: secondServer });

    await expect.poll(() => counts.at(-1)?.viewerCount).toBe(2);
    expect(await getViewerCount(recorder)).toBe(2);
  });

  it('falls when viewers leave or disconnect', async () => {
    const recorder = await startGuestMatch();
    const sockets = [await joinRoom(recorder.match.id), await joinRoom(recorder.match.id, { via: secondServer })];
    await expect.poll(() => getViewerCount(recorder)).toBe(2);
    sockets[0].emit('match:leave', { id: recorder.match.id });
    sockets[1].disconnect();

    await expect.poll(() => getViewerCount(recorder)).toBe(0);
  });

  it('falls when a server shuts down', async () => {
    const recorder = await startGuestMatch();
    const thirdServer = await startTestServer({ environment: { DATABASE_URL: server.context.config.DATABASE_URL } });
    await joinRoom(recorder.match.id, { via: thirdServer });
    await expect.poll(() => getViewerCount(recorder)).toBe(1);
    await thirdServer.app.close();

    expect(await getViewerCount(recorder)).toBe(0);
    await thirdServer.database.destroy();
  });

  it('excludes the viewers of a process that stopped renewing them', async () => {
    const recorder = await startGuestMatch();
    const expiredSet = {
      matchId: recorder.match.id,
      processId: randomUUID(),
      userIds: [randomUUID()],
      expiresAt: new Date(0),
    };
    await server.database.insertInto('matchViewerSets').values(expiredSet).execute();
    const count = waitForEvent(await joinRoom(recorder.match.id), 'match:viewerCount');

    expect((await count).viewerCount).toBe(1);
  });
});
