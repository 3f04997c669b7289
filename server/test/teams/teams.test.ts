import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTeam, TEAM_INPUT } from './support';

const server = setUpTestServer();

describe('creating a team', () => {
  it('makes the creator its owner and captain', async () => {
    const { team, owner } = await createTeam(server);

    expect(team).toMatchObject({ ownerId: owner.id, viewerRole: 'captain', members: [{ userId: owner.id }] });
  });

  it('normalizes the name, short name and city as typed', async () => {
    const location = { country: 'de', city: ' münchen ' };

    const { team } = await createTeam(server, { name: '  Isar   Kickers ', shortName: ' ik ', location });

    expect(team).toMatchObject({ name: 'Isar Kickers', shortName: 'IK', city: 'Munich', country: 'DE' });
  });

  it.each([
    ['name', { name: 'A' }],
    ['name', { name: 'A'.repeat(41) }],
    ['shortName', { shortName: 'ABCDE' }],
    ['colours', { colours: ['#E11D48'] }],
    ['colours.0', { colours: ['url(#a)', '#FFFFFF'] }],
  ])('names %s as invalid in %o', async (path, changes) => {
    const player = await server.createPlayer();

    const { status, body } = await player.post('/teams', { ...TEAM_INPUT, ...changes });

    expect([status, body.details.fields[0].path]).toEqual([400, path]);
  });

  it('refuses a 65th owned team', async () => {
    const player = await server.createPlayer();
    await Promise.all(Array.from({ length: 64 }, () => player.post('/teams', TEAM_INPUT)));

    expect((await player.post('/teams', TEAM_INPUT)).body.code).toBe('TOO_MANY_OWNED_TEAMS');
  });
});

describe('editing a team', () => {
  it('is open to a captain who is not the owner', async () => {
    const { path, owner, players, getMemberPath } = await createTeam(server, { playerCount: 1 });
    await owner.patch(getMemberPath(players[0]), { role: 'captain' });

    const { body } = await players[0].put(path, { ...TEAM_INPUT, name: 'Wick Wanderers' });

    expect(body.name).toBe('Wick Wanderers');
  });

  it.each([
    ['PUT', '', TEAM_INPUT],
    ['PUT', '/badge', { badgeUrl: null }],
    ['POST', '/members', { guestName: 'Leo' }],
    ['POST', '/invites', undefined],
    ['DELETE', '/invites', undefined],
  ])('answers %s /teams/:id%s with 403 for a player and for a stranger', async (method, suffix, body) => {
    const { path, players } = await createTeam(server, { playerCount: 1 });

    for (const client of [players[0], await server.createPlayer()]) {
      expect((await client.sendRequest(method, path + suffix, body)).status).toBe(403);
    }
  });

  it('refuses a badge that the captain did not upload', async () => {
    const { path, owner } = await createTeam(server);

    expect((await owner.put(`${path}/badge`, { badgeUrl: `/media/${randomUUID()}` })).body.code).toBe(
      'MEDIA_NOT_FOUND',
    );
  });
});

describe('reading teams', () => {
  it('answers 404 for an unknown team', async () => {
    const player = await server.createPlayer();

    expect((await player.get(`/teams/${randomUUID()}`)).body.code).toBe('TEAM_NOT_FOUND');
  });

  it("shows a stranger only a guest's first name", async () => {
    const { path, owner } = await createTeam(server);
    await owner.post(`${path}/members`, { guestName: 'Leo Martins' });

    const { body } = await (await server.createPlayer()).get(path);

    expect(body.members).toContainEqual(expect.objectContaining({ name: 'Leo', guestName: 'Leo' }));
  });

  it("pages through the user's own teams by name", async () => {
    const player = await server.createPlayer();
    for (const name of ['Clapton', 'Archway', 'Bow']) {
      await player.post('/teams', { ...TEAM_INPUT, name });
    }

    const firstPage = (await player.get('/teams?limit=2')).body;
    const secondPage = (await player.get(`/teams?limit=2&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map(team => team.name)).toEqual(['Archway', 'Bow', 'Clapton']);
  });

  it.each([
    ['Atlético Peñarol', 'PENA atle'],
    ["St. Mary's 1904", 'marys 19'],
    ['Динамо Хакни', 'хак'],
    ['Rock & Roll United', "rock & roll:* | '"],
  ])('finds %s by the query %s', async (name, query) => {
    const { owner } = await createTeam(server, { name });

    const { body } = await owner.get(`/teams/search?query=${encodeURIComponent(query)}`);

    expect(body.items.map(team => team.name)).toEqual([name]);
  });

  it('finds nothing for a query without letters or digits', async () => {
    const { owner } = await createTeam(server);

    expect((await owner.get('/teams/search?query=%25')).body.items).toEqual([]);
  });
});
