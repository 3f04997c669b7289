import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from './support';

const server = setUpTestServer();

describe('adding a member', () => {
  it('gives a player their preferred position', async () => {
    const { path, owner } = await createTeam(server);
    const player = await server.createPlayer({ position: 'GK' });

    const { body } = await owner.post(`${path}/members`, { userId: player.id });

    expect(body.members[0]).toMatchObject({ userId: player.id, position: 'GK', role: 'player' });
  });

  it('notifies the player', async () => {
    const { players } = await createTeam(server, { playerCount: 1 });

    const notifications = server.database.selectFrom('notifications').select('payload');

    expect(await notifications.where('userId', '=', players[0].id).execute()).toMatchObject([
      { payload: { kind: 'added_to_team' } },
    ]);
  });

  it('refuses a player who is already a member', async () => {
    const { path, owner } = await createTeam(server);

    expect((await owner.post(`${path}/members`, { userId: owner.id })).body.code).toBe('ALREADY_TEAM_MEMBER');
  });

  it('refuses a player who has blocked the captain', async () => {
    const { path, owner } = await createTeam(server);
    const player = await server.createPlayer();
    await server.database.insertInto('blocks').values({ blockerId: player.id, blockedId: owner.id }).execute();

    expect((await owner.post(`${path}/members`, { userId: player.id })).body.code).toBe('TEAM_MEMBER_UNAVAILABLE');
  });

  it('refuses a second guest with the same name', async () => {
    const { path, owner } = await createTeam(server);
    await owner.post(`${path}/members`, { guestName: 'Leo' });

    expect((await owner.post(`${path}/members`, { guestName: ' leo' })).body.code).toBe('GUEST_NAME_TAKEN');
  });

  it('gives a shirt number to only one of two simultaneous requests', async () => {
    const { path, owner } = await createTeam(server);

    const responses = await Promise.all(
      ['Leo', 'Max'].map(guestName => owner.post(`${path}/members`, { guestName, shirtNumber: 9 })),
    );

    expect(responses.map(response => response.body.code).sort()).toEqual(['SHIRT_NUMBER_TAKEN', undefined]);
  });

  it('refuses a 61st member', async () => {
    const { path, owner } = await createTeam(server);
    await Promise.all(
      Array.from({ length: 59 }, (_, index) => owner.post(`${path}/members`, { guestName: `G${index}` })),
    );

    expect((await owner.post(`${path}/members`, { guestName: 'Leo' })).body.code).toBe('ROSTER_FULL');
  });
});

describe('changing a member', () => {
  it('keeps the fields that the request leaves out', async () => {
    const { owner, getMemberPath } = await createTeam(server);
    await owner.patch(getMemberPath(owner), { shirtNumber: 10 });

    const { body } = await owner.patch(getMemberPath(owner), { position: 'DEF' });

    expect(body.members).toMatchObject([{ shirtNumber: 10, position: 'DEF', role: 'captain' }]);
  });

  it('does not let a player make themselves captain', async () => {
    const { players, getMemberPath } = await createTeam(server, { playerCount: 1 });

    expect((await players[0].patch(getMemberPath(players[0]), { role: 'captain' })).status).toBe(403);
  });

  it('does not make a guest captain', async () => {
    const { path, owner } = await createTeam(server);
    const { body } = await owner.post(`${path}/members`, { guestName: 'Leo' });
    const guest = body.members.find(member => member.userId === null);

    expect((await owner.patch(`${path}/members/${guest.id}`, { role: 'captain' })).body.code).toBe(
      'GUEST_CANNOT_CAPTAIN',
    );
  });

  it('does not let another captain demote or remove the owner', async () => {
    const { owner, players, getMemberPath } = await createTeam(server, { playerCount: 1 });
    await owner.patch(getMemberPath(players[0]), { role: 'captain' });

    const demotion = await players[0].patch(getMemberPath(owner), { role: 'player' });
    const removal = await players[0].delete(getMemberPath(owner));

    expect([demotion.body.code, removal.body.code]).toEqual(['TEAM_OWNER_PROTECTED', 'TEAM_OWNER_PROTECTED']);
  });

  it("does not reach another team's member", async () => {
    const { path, owner } = await createTeam(server);
    const { team: otherTeam } = await createTeam(server);

    expect((await owner.patch(`${path}/members/${otherTeam.members[0].id}`, { shirtNumber: 2 })).status).toBe(404);
  });
});

describe('removing a member', () => {
  it('lets a player leave', async () => {
    const { players, getMemberPath } = await createTeam(server, { playerCount: 1 });

    await players[0].delete(getMemberPath(players[0]));

    expect((await players[0].get('/teams')).body.items).toEqual([]);
  });

  it('does not let a player remove a teammate', async () => {
    const { players, getMemberPath } = await createTeam(server, { playerCount: 2 });

    expect((await players[0].delete(getMemberPath(players[1]))).status).toBe(403);
  });

  it('passes ownership to a captain before a longer-serving player', async () => {
    const { owner, players, getMemberPath } = await createTeam(server, { playerCount: 2 });
    await owner.patch(getMemberPath(players[1]), { role: 'captain' });

    expect((await owner.delete(getMemberPath(owner))).body.ownerId).toBe(players[1].id);
  });

  it('makes the longest-serving player owner and captain when no captain remains', async () => {
    const { path, owner, players, getMemberPath } = await createTeam(server, { playerCount: 2 });

    await owner.delete(getMemberPath(owner));

    expect((await players[0].get(path)).body).toMatchObject({ ownerId: players[0].id, viewerRole: 'captain' });
  });

  it('hides a team from search once its last player has left', async () => {
    const { owner, getMemberPath } = await createTeam(server, { name: 'Disbanded' });

    await owner.delete(getMemberPath(owner));

    expect((await owner.get('/teams/search?query=disbanded')).body.items).toEqual([]);
  });
});
