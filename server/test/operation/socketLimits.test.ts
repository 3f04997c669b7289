import { MINUTE_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { scheduleMatch } from '../matches/support';
import { sendMessage } from '../support/social';
import { connectSocket, waitForEvent } from '../support/sockets';
import { setUpTestServer, type TestPlayer } from '../support/testServer';
import { SETTINGS } from '../tournaments/support';

afterEach(() => void vi.useRealTimers());

/** Starts the next window of every rate limit. */
function skipMinute() {
  vi.setSystemTime(Date.now() + MINUTE_MS);
}

/** Connects and disconnects, and returns whether the handshake succeeded. */
function canConnect(url: string, { token }: TestPlayer, forwardedFor = '192.0.2.1') {
  return connectSocket(url, token, { 'x-forwarded-for': forwardedFor }).then(
    socket => socket.disconnect().disconnected,
    () => false,
  );
}

describe('handshakes of one address', () => {
  const environment = { SOCKET_HANDSHAKES_PER_MINUTE: '1' };
  const proxiedServer = setUpTestServer({ environment: { ...environment, TRUSTED_PROXIES: '127.0.0.1' } });
  const directServer = setUpTestServer({ environment });

  async function connectFrom(server, ...addresses: string[]) {
    const results = [];
    for (const address of addresses) {
      results.push(await canConnect(server.url, await server.createPlayer(), address));
    }
    return results;
  }

  it('are refused past the limit, while another address behind the proxy connects', async () => {
    expect(await connectFrom(proxiedServer, '192.0.2.2', '192.0.2.2', '192.0.2.3')).toEqual([true, false, true]);
  });

  it('include those of its IPv6 /64 network', async () => {
    expect(await connectFrom(proxiedServer, '2001:db8::1', '2001:db8::2')).toEqual([true, false]);
  });

  it('ignore X-Forwarded-For without a trusted proxy', async () => {
    expect(await connectFrom(directServer, '192.0.2.2', '192.0.2.3')).toEqual([true, false]);
  });

  it('succeed in the next minute for a client that reconnects by itself', async () => {
    await connectFrom(proxiedServer, '192.0.2.4');
    const socket = io(proxiedServer.url, {
      transports: ['websocket'],
      auth: { token: (await proxiedServer.createPlayer()).token },
      extraHeaders: { 'x-forwarded-for': '192.0.2.4' },
      forceNew: true,
    });
    onTestFinished(() => void socket.disconnect());
    await waitForEvent(socket, 'connect_error');

    skipMinute();
    await waitForEvent(socket, 'connect');

    expect(socket.connected).toBe(true);
  });
});

describe('with the default limits', () => {
  const server = setUpTestServer({ environment: { SOCKET_HANDSHAKES_PER_MINUTE: undefined } });

  it('200 players at one address connect at once', async () => {
    const players = await Promise.all(Array.from({ length: 200 }, () => server.createPlayer()));

    const results = await Promise.all(players.map(player => canConnect(server.url, player)));

    expect(results).toEqual(players.map(() => true));
  });

  it('a second handshake on one connection closes it', async () => {
    const player = await server.createPlayer();
    const socket = await player.connect();

    socket.io.engine.write(`0${JSON.stringify({ token: player.token })}`);

    expect(await waitForEvent(socket, 'disconnect')).toBe('transport close');
  });

  describe('a player with 60 handshakes in a minute', () => {
    async function createLimitedPlayer() {
      const player = await server.createPlayer();
      for (let index = 0; index < 60; index += 1) {
        (await player.connect()).disconnect();
      }
      return player;
    }

    it('is told when to retry', async () => {
      const player = await createLimitedPlayer();

      await expect(player.connect()).rejects.toMatchObject({
        data: { code: 'RATE_LIMITED', details: { retryAfterSeconds: expect.any(Number) } },
      });
    });

    it('connects in the next minute', async () => {
      const player = await createLimitedPlayer();

      skipMinute();

      expect(await canConnect(server.url, player)).toBe(true);
    });
  });

  it('a player with 20 open sockets is refused until one closes', async () => {
    const player = await server.createPlayer();
    const [firstSocket] = await Promise.all(Array.from({ length: 20 }, () => player.connect()));
    await expect(player.connect()).rejects.toMatchObject({ data: { code: 'RATE_LIMITED' } });

    firstSocket.disconnect();

    await expect.poll(() => canConnect(server.url, player)).toBe(true);
  });

  describe('a socket in 100 rooms', () => {
    async function fillRooms() {
      const player = await server.createPlayer();
      const socket = await player.connect();
      const { id } = (await player.post('/tournaments', SETTINGS)).body;
      await server.app.realtime.io.sockets.sockets.get(socket.id).join(Array.from({ length: 99 }, () => randomUUID()));
      expect(await socket.emitWithAck('tournament:join', { id })).toMatchObject({ ok: true });
      return { player, socket, tournamentId: id };
    }

    const ROOM_ID_FACTORIES = {
      tournament: async ({ player }) => (await player.post('/tournaments', SETTINGS)).body.id,
      match: async ({ player }) => (await scheduleMatch(server, player)).match.id,
      chat: async ({ socket }) => (await sendMessage(socket, await server.createPlayer())).data.chatId,
    };

    it.each(Object.entries(ROOM_ID_FACTORIES))('cannot join another %s room', async (kind, createRoomId) => {
      const subscriber = await fillRooms();

      const ack = await subscriber.socket.emitWithAck(`${kind}:join`, { id: await createRoomId(subscriber) });

      expect(ack.error).toMatchObject({ code: 'TOO_MANY_ROOMS', details: { retryAfterSeconds: 15 } });
    });

    it('can repeat the join of one of them', async () => {
      const { socket, tournamentId } = await fillRooms();

      expect(await socket.emitWithAck('tournament:join', { id: tournamentId })).toMatchObject({ ok: true });
    });

    it('can join another after leaving one', async () => {
      const { player, socket, tournamentId } = await fillRooms();
      const id = await ROOM_ID_FACTORIES.match({ player });

      await socket.emitWithAck('tournament:leave', { id: tournamentId });

      expect(await socket.emitWithAck('match:join', { id })).toMatchObject({ ok: true });
    });
  });
});
