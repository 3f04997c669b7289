import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { findUnlistableUserIds } from '../../src/routes/safety/blocks';
import { connectPlayers, createPlayers, listCircleNames, sendMessage } from '../support/social';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const players = {};

beforeEach(async () => {
  [players.blocker, players.blocked] = await createPlayers(server, 'Ana', 'Ben');
  await connectPlayers(players.blocker, players.blocked);
  await sendMessage(await players.blocked.connect(), players.blocker);
  await players.blocker.put(`/blocks/${players.blocked.id}`);
});

describe.each([
  ['blocker', 'blocked'],
  ['blocked', 'blocker'],
])('the %s player', (role, otherRole) => {
  it('cannot send a message', async () => {
    const ack = await sendMessage(await players[role].connect(), players[otherRole]);

    expect(ack.error.code).toBe('PLAYER_UNREACHABLE');
  });

  it('cannot send a connection request', async () => {
    const response = await players[role].post(`/circle/players/${players[otherRole].id}/request`);

    expect(response.body.code).toBe('PLAYER_UNREACHABLE');
  });

  it('cannot list the other in a line-up', async () => {
    const otherId = players[otherRole].id;

    expect(await findUnlistableUserIds(server.database, players[role].id, [otherId])).toEqual(new Set([otherId]));
  });

  it('does not find the other by search', async () => {
    const { body } = await players[role].get(`/players?query=${players[otherRole].displayName}`);

    expect(body.items.map(player => player.id)).not.toContain(players[otherRole].id);
  });

  it('loses the connection', async () => {
    expect(await listCircleNames(players[role], 'connections')).toEqual([]);
  });
});

it('shows the block to the blocker only', async () => {
  expect(await listCircleNames(players.blocker, 'blocked')).toEqual(['Ben']);
  expect((await players.blocked.get(`/circle/players/${players.blocker.id}`)).body.relationship).toBe('none');
});

it('hides the chat from the blocker', async () => {
  expect((await players.blocker.get('/chats')).body.items).toEqual([]);
});

it('allows messages again after unblocking', async () => {
  await players.blocker.delete(`/blocks/${players.blocked.id}`);

  expect((await sendMessage(await players.blocked.connect(), players.blocker)).ok).toBe(true);
});

it('does not let the blocked player lift the block', async () => {
  await players.blocked.delete(`/blocks/${players.blocker.id}`);

  expect(await listCircleNames(players.blocker, 'blocked')).toEqual(['Ben']);
});

it('answers 404 for an unknown player', async () => {
  expect((await players.blocker.put(`/blocks/${randomUUID()}`)).status).toBe(404);
});
