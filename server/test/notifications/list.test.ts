import { beforeEach, describe, expect, it } from 'vitest';
import { buildResult, scheduleMatch, buildLineup, startMatch } from '../matches/support';
import { createPlayers, sendMessage } from '../support/social';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let ana, ben;

const listNotifications = async player => (await player.get('/notifications')).body.items;
const getUnreadCounts = async player => (await player.get('/me/unread-counts')).body;

beforeEach(async () => {
  [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
});

describe('notification list', () => {
  it('shows the actor’s current name', async () => {
    await ana.post(`/circle/players/${ben.id}/request`);
    await ana.patch('/me', { displayName: 'Ana Ferreira' });

    expect(await listNotifications(ben)).toMatchObject([
      { kind: 'connection_requested', actor: { displayName: 'Ana Ferreira' } },
    ]);
  });

  it('collapses a sender’s messages into the latest', async () => {
    const socket = await ana.connect();
    await sendMessage(socket, ben, 'One');
    await sendMessage(socket, ben, 'Two');

    expect(await listNotifications(ben)).toMatchObject([{ kind: 'message', messageText: 'Two' }]);
  });

  it('drops a message notification once the chat is read', async () => {
    const { data } = await sendMessage(await ana.connect(), ben);

    await (await ben.connect()).emitWithAck('chat:read', { chatId: data.chatId, throughSequence: data.sequence });

    expect(await getUnreadCounts(ben)).toEqual({ notificationCount: 0, messageCount: 0, requestCount: 0 });
  });

  it('lists the result above the kick-off', async () => {
    const recorder = await startMatch(server, { home: [ana], away: [ben] });
    server.clock.advance(1000);
    await recorder.record(buildResult(2, 1));

    expect((await listNotifications(ben)).filter(notification => notification.match)).toMatchObject([
      { kind: 'result', match: { score: { home: 2, away: 1 } } },
      { kind: 'kick_off' },
    ]);
  });

  it('omits a line-up notification once the match is cancelled', async () => {
    const recorder = await scheduleMatch(server, ana);
    await recorder.record({ kind: 'changeLineup', side: 'home', lineup: buildLineup([ben]) });
    expect(await listNotifications(ben)).toMatchObject([{ kind: 'added_to_lineup' }]);

    await ana.delete(recorder.path);

    expect(await listNotifications(ben)).toEqual([]);
  });

  it('leaves a notification unread that arrived after the list was fetched', async () => {
    await ana.post(`/circle/players/${ben.id}/request`);
    const { body: page } = await ben.get('/notifications');
    server.clock.advance(1000);
    await sendMessage(await ana.connect(), ben);

    await ben.post('/notifications/read', { through: page.listedAt });

    expect(await getUnreadCounts(ben)).toEqual({ notificationCount: 1, messageCount: 1, requestCount: 1 });
  });
});

describe('preferences', () => {
  const setMuted = (player, category, isMuted) => player.patch('/me/notification-preferences', { category, isMuted });

  it('lists a muted category without pushing it', async () => {
    await setMuted(ben, 'messages', true);

    await sendMessage(await ana.connect(), ben);
    await server.runJobs();

    expect(server.gateways.push.listSentPayloads(ben.id)).toEqual([]);
    expect(await listNotifications(ben)).toHaveLength(1);
  });

  it('pushes a category that was unmuted, whatever else is muted', async () => {
    await setMuted(ben, 'badges', true);
    await setMuted(ben, 'messages', true);
    await setMuted(ben, 'messages', false);

    await sendMessage(await ana.connect(), ben);
    await server.runJobs();

    expect(server.gateways.push.listSentPayloads(ben.id)).toHaveLength(1);
  });
});
