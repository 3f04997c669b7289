import { SCORE_PIN_DURATION_MS } from '@rondo/football-rules/social';
import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createSocketPushGateway } from '../../src/gateways/pushGateway';
import { buildGoal, startMatch } from '../matches/support';
import { createPlayers, sendMessage } from '../support/social';
import { collectEvents } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let ana, ben, token;

/** Connects as the app does at launch. `pushes` already holds the stored ones when this returns. */
async function launchApp(player) {
  const socket = await player.connect();
  const pushes = collectEvents(socket, 'push');
  await socket.emitWithAck('push:join', { id: token });
  return { socket, pushes };
}

async function sendMessageToBen(text: string) {
  const { data } = await sendMessage(await ana.connect(), ben, text);
  await server.runJobs();
  return data;
}

beforeAll(() => {
  server.gateways.push = createSocketPushGateway(server.database, server.clock);
});

beforeEach(async () => {
  [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
  token = randomUUID();
});

describe('notification delivery', () => {
  it('reaches a connected app at once', async () => {
    const { pushes } = await launchApp(ben);

    await sendMessageToBen('Rematch?');

    await expect
      .poll(() => pushes)
      .toMatchObject([{ notification: { actor: { displayName: 'Ana' }, messageText: 'Rematch?' } }]);
  });

  it('reaches a closed app at its next launch', async () => {
    (await launchApp(ben)).socket.disconnect();
    await sendMessageToBen('Rematch?');

    expect((await launchApp(ben)).pushes).toMatchObject([{ notification: { messageText: 'Rematch?' } }]);
  });

  it('repeats until it is acknowledged', async () => {
    (await launchApp(ben)).socket.disconnect();
    await sendMessageToBen('Rematch?');
    await launchApp(ben);

    const { socket, pushes } = await launchApp(ben);
    await socket.emitWithAck('push:ack', { deliveryId: pushes[0].deliveryId });

    expect((await launchApp(ben)).pushes).toEqual([]);
  });

  it('is discarded once the message is read on another phone', async () => {
    (await launchApp(ben)).socket.disconnect();
    const message = await sendMessageToBen('Rematch?');

    await (await ben.connect()).emitWithAck('chat:read', { chatId: message.chatId, throughSequence: message.sequence });

    expect((await launchApp(ben)).pushes).toEqual([]);
  });

  it('does not reach the next user of the installation', async () => {
    (await launchApp(ben)).socket.disconnect();
    await sendMessageToBen('Private');

    expect((await launchApp(await server.createPlayer())).pushes).toEqual([]);
  });
});

describe('pinned score', () => {
  async function pinLiveMatch() {
    const recorder = await startMatch(server, { home: [ana], away: [] });
    const app = await launchApp(ben);
    await app.socket.emitWithAck('pin:join', { id: recorder.match.id });
    const record = async action => {
      const eventId = await recorder.record(action);
      await server.runJobs();
      return eventId;
    };
    return { ...app, record, matchId: recorder.match.id };
  }

  it('is pushed after a goal and after its undo', async () => {
    const { pushes, record } = await pinLiveMatch();

    const goalId = await record(buildGoal('home'));
    await expect.poll(() => pushes.at(-1)?.score.score).toEqual({ home: 1, away: 0 });
    await record({ kind: 'undoEvent', targetEventId: goalId });

    await expect.poll(() => pushes.at(-1).score.score).toEqual({ home: 0, away: 0 });
  });

  it('keeps only the latest update for a disconnected phone', async () => {
    const { socket, record } = await pinLiveMatch();
    socket.disconnect();

    await record(buildGoal('home'));
    await record(buildGoal('away'));

    expect((await launchApp(ben)).pushes).toMatchObject([{ score: { score: { home: 1, away: 1 } } }]);
  });

  it('stops after unpinning', async () => {
    const { socket, record, matchId } = await pinLiveMatch();
    await socket.emitWithAck('pin:leave', { id: matchId });

    await record(buildGoal('home'));

    expect((await launchApp(ben)).pushes).toEqual([]);
  });

  it('stops after three hours', async () => {
    const { record } = await pinLiveMatch();
    server.clock.advance(SCORE_PIN_DURATION_MS);

    await record(buildGoal('home'));

    expect((await launchApp(ben)).pushes).toEqual([]);
  });
});
