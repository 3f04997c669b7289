import { describe, expect, it } from 'vitest';
import { createPlayers, scheduleMatch, startMatch } from '../matches/support';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { startTournament } from '../tournaments/support';
import { createPublicLink } from './support';

const server = setUpTestServer();
const getStatus = async (path: string) => (await server.createClient().get(path)).status;

async function shareMatch() {
  const player = await server.createPlayer();
  const { path } = await scheduleMatch(server, player);
  return { player, path, link: await createPublicLink(player, path) };
}

describe("a match's public link", () => {
  it('is the same for players who ask at once', async () => {
    const [home, away] = await createPlayers(server, 2);
    const { path } = await startMatch(server, { home: [home], away: [away] });

    const links = await Promise.all([createPublicLink(home, path), createPublicLink(away, path)]);

    expect(links[0]).toEqual(links[1]);
  });

  it.each(['PUT', 'DELETE'])('refuses %s from an outsider', async method => {
    const { path } = await shareMatch();

    const { body } = await (await server.createPlayer()).sendRequest(method, `/public-links${path}`);

    expect(body.code).toBe('PUBLIC_LINK_FORBIDDEN');
  });

  it('gives a 404 page as soon as it is revoked', async () => {
    const { player, path, link } = await shareMatch();
    expect(await getStatus(link.pagePath)).toBe(200);

    await player.delete(`/public-links${path}`);

    const { status, body } = await server.createClient().get(link.pagePath);
    expect(status).toBe(404);
    expect(body).toContain('<h1>This link doesn’t work any more</h1>');
  });

  it('stays revoked when the match is shared again', async () => {
    const { player, path, link } = await shareMatch();
    await player.delete(`/public-links${path}`);

    await createPublicLink(player, path);

    expect(await Promise.all(Object.values(link).map(getStatus))).toEqual([404, 404, 404]);
  });

  it('ends when the match is cancelled', async () => {
    const { player, path, link } = await shareMatch();

    await player.delete(path);

    expect(await getStatus(link.pagePath)).toBe(404);
  });

  it("ends when its creator's account is deleted", async () => {
    const [home, away] = await createPlayers(server, 2);
    const { path } = await startMatch(server, { home: [home], away: [away] });
    const link = await createPublicLink(away, path);

    await away.delete('/me');

    expect(await getStatus(link.pagePath)).toBe(404);
  });
});

describe("a tournament's public link", () => {
  it('can be created but not revoked by a member of an entrant', async () => {
    const team = await createTeam(server);
    const { path } = await startTournament(server, [{ id: team.path.split('/').at(-1) }, 'B', 'C', 'D']);

    expect((await team.owner.put(`/public-links${path}`)).body.canRevoke).toBe(false);
    expect((await team.owner.delete(`/public-links${path}`)).status).toBe(403);
  });

  it('cannot be created by an outsider', async () => {
    const { path } = await startTournament(server, [...'ABCD']);

    expect((await (await server.createPlayer()).put(`/public-links${path}`)).status).toBe(403);
  });
});
