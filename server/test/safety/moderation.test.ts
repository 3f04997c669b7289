import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { runModerationCommand } from '../../src/moderation/command';
import { getRating, playMatch } from '../matches/support';
import { createPlayers, sendMessage } from '../support/social';
import { waitForEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';

const server = setUpTestServer();
let ana, ben;

const runCommand = (...args: string[]) => runModerationCommand(server.database, args, server.clock.now());

async function reportMessage(text: string) {
  const { data: message } = await sendMessage(await ben.connect(), ana, text);
  await ana.post('/reports', { targetType: 'message', targetId: message.id, reason: 'abuse' });
  return message;
}

beforeEach(async () => {
  [ana, ben] = await createPlayers(server, 'Ana', 'Ben');
});

describe('operator command', () => {
  it('lists a report with its content and author', async () => {
    const message = await reportMessage('Rude\nwords');

    const reports = (await runCommand('reports')).split('\n').map(line => JSON.parse(line));

    expect(reports.at(-1)).toMatchObject({ targetId: message.id, content: 'Rude\nwords', authorId: ben.id });
  });

  it('removes a message and closes its report', async () => {
    const message = await reportMessage('Rude');

    await runCommand('remove-message', message.id);

    expect((await ana.get(`/chats/with/${ben.id}`)).body.items).toEqual([]);
    expect(await runCommand('reports')).not.toContain(message.id);
  });

  it('signs a suspended user out and disconnects them', async () => {
    const disconnection = waitForEvent(await ben.connect(), 'disconnect');

    await runCommand('suspend-user', ben.id);

    expect(await disconnection).toBe('io server disconnect');
    expect((await ben.get('/me')).status).toBe(401);
  });

  it('makes a reinstated user reachable again', async () => {
    await runCommand('suspend-user', ben.id);

    await runCommand('reinstate-user', ben.id);

    expect((await sendMessage(await ana.connect(), ben)).ok).toBe(true);
  });

  it('clears a profile’s name', async () => {
    await runCommand('clear-profile', ben.id);

    expect((await ben.get('/me')).body.displayName).toBe(`Player ${ben.id.slice(0, 4)}`);
  });

  it('clears a team’s name', async () => {
    const team = await createTeam(server, { name: 'Rude Rovers' });

    await runCommand('clear-team', team.id);

    expect(JSON.stringify((await ana.get(`/teams/${team.id}`)).body)).toContain(
      `Team ${team.id.slice(0, 4).toUpperCase()}`,
    );
  });

  it('clears the typed text of a match and keeps its score', async () => {
    const recorder = await playMatch(server, { home: [ana, 'Rude Guest'], away: [ben], score: [2, 1] });

    await runCommand('clear-match', recorder.match.id);

    expect(JSON.stringify(await recorder.refresh())).not.toMatch(/Rude|Reds|Mabley/);
    expect(recorder.match.score).toEqual({ home: 2, away: 1 });
  });

  it('voids a match and reverses its ratings', async () => {
    const [cal, dev] = await createPlayers(server, 'Cal', 'Dev');
    const recorder = await playMatch(server, { home: [ana, cal], away: [ben, dev], score: [2, 1] });

    await runCommand('void-match', recorder.match.id);

    expect(await Promise.all([ana, ben].map(getRating))).toEqual([1000, 1000]);
    expect((await recorder.refresh()).status).toBe('abandoned');
  });

  it('names an id that does not exist', async () => {
    const userId = randomUUID();

    await expect(runCommand('suspend-user', userId)).rejects.toThrow(`User ${userId} does not exist`);
  });

  it.each([[[]], [['suspend-user']], [['suspend-user', 'ben']], [['constructor', randomUUID()]]])(
    'prints the usage for invalid arguments %#',
    async args => {
      await expect(runCommand(...args)).rejects.toThrow('Usage:');
    },
  );
});
