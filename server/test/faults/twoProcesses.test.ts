import { expect, it } from 'vitest';
import { buildGoal, playMatch, startMatch } from '../matches/support';
import { sendMessage } from '../support/social';
import { collectEvents, waitForEvent } from '../support/sockets';
import { createDeployment } from './support/deployment';
import { setUpRelease } from './support/release';
import { watchMatch } from './support/viewer';

const release = setUpRelease();

async function startTwoProcesses() {
  const deployment = await createDeployment(release);
  const [first, second] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  return { deployment, logins: deployment.logins, first, second };
}

it("delivers a recorder's events in order to viewers on both processes", async () => {
  const { deployment, logins, first, second } = await startTwoProcesses();
  const recorder = await startMatch(deployment, { home: [first.createClient(logins[0])], away: [] });
  const localViewer = await watchMatch(first.createClient(logins[1]), recorder.match.id);
  const remoteViewer = await watchMatch(second.createClient(logins[2]), recorder.match.id);

  const eventIds = [recorder.match.events[0].id];
  for (let index = 0; index < 40; index += 1) {
    eventIds.push(await recorder.record(buildGoal(index % 2 ? 'home' : 'away')));
  }

  await expect.poll(() => [localViewer.listEventIds(), remoteViewer.listEventIds()]).toEqual([eventIds, eventIds]);
});

it('stores every command in order when the requests alternate between the processes', async () => {
  const { deployment, logins, first, second } = await startTwoProcesses();
  const recorder = await startMatch(deployment, { home: [first.createClient(logins[0])], away: [] });

  const eventIds = [recorder.match.events[0].id];
  for (const server of [first, first, second, first, second, second, first]) {
    Object.assign(recorder.player, server.createClient(logins[0]));
    eventIds.push(await recorder.record(buildGoal('home')));
  }

  expect((await recorder.refresh()).events.map(event => event.id)).toEqual(eventIds);
});

it('delivers a chat message to a recipient on the other process', async () => {
  const { logins, first, second } = await startTwoProcesses();
  const senderSocket = await first.createClient(logins[0]).connect();
  const recipientSocket = await second.createClient(logins[1]).connect();
  const { chatId } = (await sendMessage(senderSocket, logins[1], 'Rematch?')).data;
  await recipientSocket.emitWithAck('chat:join', { id: chatId });
  const messages = collectEvents(recipientSocket, 'chat:message');

  await sendMessage(senderSocket, logins[1], 'Sunday at ten');

  await expect.poll(() => messages.at(-1)).toMatchObject({ text: 'Sunday at ten' });
});

it('announces a ranking change on the other process, which serves the new rating', async () => {
  const { deployment, logins, first, second } = await startTwoProcesses();
  const winner = second.createClient(logins[0]);
  const socket = await winner.connect();
  await socket.emitWithAck('rankings:join', {});
  const rankingChange = waitForEvent(socket, 'rankings:changed');
  const players = logins.map(first.createClient);

  await playMatch(deployment, { home: players.slice(0, 2), away: players.slice(2), score: [2, 1] });
  await rankingChange;

  expect((await winner.get('/rankings/global')).body.ownEntry.rating).toBe(1012);
});
