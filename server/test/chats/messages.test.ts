import { MINUTE_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createPlayers, sendMessage } from '../support/social';
import { collectEvents, waitForEvent } from '../support/sockets';
import { setUpTestServer, startTestServer } from '../support/testServer';

const server = setUpTestServer();
let ana, ben, anaSocket;

const getThread = async (player, other, query = '') => (await player.get(`/chats/with/${other.id}${query}`)).body;

async function connectToSecondProcess(player) {
  const secondServer = await startTestServer({ environment: { DATABASE_URL: server.context.config.DATABASE_URL } });
  onTestFinished(() => secondServer.stop());
  return secondServer.createClient(player.token).connect();
}

beforeEach(async () => {
  [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
  anaSocket = await ana.connect();
});

describe('sending', () => {
  it('gives an unconnected recipient the thread and a push', async () => {
    await sendMessage(anaSocket, ben, 'Know a keeper?');
    await server.runJobs();

    expect((await ben.get('/chats')).body.items).toMatchObject([
      { player: { displayName: 'Ana' }, lastMessage: { text: 'Know a keeper?' }, unreadCount: 1 },
    ]);
    expect(server.gateways.push.listSentPayloads(ben.id)).toHaveLength(1);
  });

  it('stores one message and sends one push when the socket drops before the ack and the client retries', async () => {
    const messageId = randomUUID();
    const stored = waitForEvent(await ben.connect(), 'chats:changed');
    anaSocket.emit('chat:send', { id: messageId, recipientId: ben.id, text: 'Rematch?' });
    await stored;
    anaSocket.disconnect();

    const ack = await sendMessage(await ana.connect(), ben, 'Rematch?', messageId);
    await server.runJobs();

    expect(ack).toMatchObject({ ok: true, data: { id: messageId } });
    expect((await getThread(ben, ana)).items).toHaveLength(1);
    expect(server.gateways.push.listSentPayloads(ben.id)).toHaveLength(1);
  });

  it('does not return another sender’s message for a reused id', async () => {
    const { data } = await sendMessage(anaSocket, ben, 'Private');
    const cal = await server.createPlayer();

    const ack = await sendMessage(await cal.connect(), ben, 'Hello', data.id);

    expect(ack).toMatchObject({ ok: false, error: { code: 'MESSAGE_ID_TAKEN' } });
  });

  it('creates one chat when both players write first at the same time', async () => {
    const benSocket = await ben.connect();

    const [first, second] = await Promise.all([sendMessage(anaSocket, ben), sendMessage(benSocket, ana)]);

    expect(first.data.chatId).toBe(second.data.chatId);
  });

  it.each([
    ['blank', ' \n ', false],
    ['2,000 emoji', '🥅'.repeat(2000), true],
    ['2,001 letters', 'a'.repeat(2001), false],
    ['pasted with a NUL', 'a\0b', true],
  ])('answers text that is %s with ok: %s', async (_description, text, expected) => {
    expect((await sendMessage(anaSocket, ben, text)).ok).toBe(expected);
  });
});

describe('rate limit', () => {
  it('refuses the 31st message in a minute, counted across processes', async () => {
    const sockets = [anaSocket, await connectToSecondProcess(ana)];

    const acks = await Promise.all(Array.from({ length: 31 }, (_, index) => sendMessage(sockets[index % 2], ben)));

    expect(acks.filter(ack => !ack.ok)).toMatchObject([{ error: { code: 'MESSAGE_RATE_LIMITED' } }]);
  });

  it('accepts messages again after a minute', async () => {
    await Promise.all(Array.from({ length: 30 }, () => sendMessage(anaSocket, ben)));

    server.clock.advance(MINUTE_MS);

    expect((await sendMessage(anaSocket, ben)).ok).toBe(true);
  });
});

describe('room', () => {
  it('delivers a message to a member on another process', async () => {
    const { data } = await sendMessage(anaSocket, ben);
    const benSocket = await connectToSecondProcess(ben);
    await benSocket.emitWithAck('chat:join', { id: data.chatId });
    const messages = collectEvents(benSocket, 'chat:message');

    await sendMessage(anaSocket, ben, 'Tuesday?');

    await expect.poll(() => messages.at(-1)).toMatchObject({ senderId: ana.id, text: 'Tuesday?' });
  });

  it.each(['chat:join', 'chat:read'])('refuses %s from a non-member', async event => {
    const { data } = await sendMessage(anaSocket, ben);
    const outsiderSocket = await (await server.createPlayer()).connect();

    const ack = await outsiderSocket.emitWithAck(event, { id: data.chatId, chatId: data.chatId, throughSequence: 1 });

    expect(ack).toMatchObject({ ok: false, error: { code: 'FORBIDDEN' } });
  });
});

describe('read state', () => {
  it('marks only the messages that the reader has seen', async () => {
    const { data: seen } = await sendMessage(anaSocket, ben, 'One');
    await sendMessage(anaSocket, ben, 'Two');

    await (await ben.connect()).emitWithAck('chat:read', { chatId: seen.chatId, throughSequence: seen.sequence });

    expect((await getThread(ana, ben)).items).toMatchObject([
      { text: 'Two', readAt: null },
      { text: 'One', readAt: expect.any(String) },
    ]);
  });

  it('tells the sender', async () => {
    const { data } = await sendMessage(anaSocket, ben);
    await anaSocket.emitWithAck('chat:join', { id: data.chatId });
    const receipt = waitForEvent(anaSocket, 'chat:read');

    await (await ben.connect()).emitWithAck('chat:read', { chatId: data.chatId, throughSequence: data.sequence });

    expect(await receipt).toMatchObject({ readerId: ben.id, throughSequence: data.sequence });
  });
});

describe('history', () => {
  it('pages a thread from the newest message', async () => {
    for (const text of ['One', 'Two', 'Three']) {
      await sendMessage(anaSocket, ben, text);
    }

    const firstPage = await getThread(ben, ana, '?limit=2');
    const secondPage = await getThread(ben, ana, `?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(message => message.text)).toEqual(['Three', 'Two', 'One']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('pages chats by their latest message', async () => {
    const [cal] = await createPlayers(server, 'Cal');
    for (const recipient of [ben, cal, ben]) {
      server.clock.advance(1000);
      await sendMessage(anaSocket, recipient);
    }

    const { body: firstPage } = await ana.get('/chats?limit=1');
    const { body: secondPage } = await ana.get(`/chats?limit=1&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map(chat => chat.player.displayName)).toEqual(['Ben', 'Cal']);
  });
});
