import { DAY_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from './support';

const server = setUpTestServer();

async function createInvite(captain, teamPath) {
  const { pathname } = new URL((await captain.post(`${teamPath}/invites`)).body.url);
  return { linkPath: pathname, invitePath: pathname.replace('/app/invites/', '/team-invites/') };
}

async function acceptAsNewPlayer(invitePath) {
  return (await server.createPlayer()).post(`${invitePath}/accept`);
}

describe('an invite link', () => {
  it('gives a signed-out visitor a page that opens the app', async () => {
    const { path, owner } = await createTeam(server);
    const { linkPath } = await createInvite(owner, path);

    expect((await server.createClient().get(linkPath)).body).toContain(linkPath.replace('/app/', 'rondo://'));
  });

  it('describes the team before joining', async () => {
    const { path, owner } = await createTeam(server);
    const { invitePath } = await createInvite(owner, path);

    const { body } = await (await server.createPlayer()).get(invitePath);

    expect(body).toMatchObject({ team: { name: 'Hackney Wick' }, inviterName: owner.displayName, isMember: false });
  });

  it('admits several players', async () => {
    const { path, owner } = await createTeam(server);
    const { invitePath } = await createInvite(owner, path);

    await acceptAsNewPlayer(invitePath);

    expect((await acceptAsNewPlayer(invitePath)).body.members).toHaveLength(3);
  });

  it('changes nothing for a member', async () => {
    const { path, owner } = await createTeam(server);
    const { invitePath } = await createInvite(owner, path);

    expect((await owner.post(`${invitePath}/accept`)).body.members).toMatchObject([{ role: 'captain' }]);
  });

  it('expires after 14 days', async () => {
    const { path, owner } = await createTeam(server);
    const { invitePath } = await createInvite(owner, path);

    server.clock.advance(14 * DAY_MS);

    expect((await acceptAsNewPlayer(invitePath)).body.code).toBe('TEAM_INVITE_INVALID');
  });

  it('stops working when a captain revokes it', async () => {
    const { path, owner } = await createTeam(server);
    const { invitePath } = await createInvite(owner, path);

    await owner.delete(`${path}/invites`);

    expect((await acceptAsNewPlayer(invitePath)).body.code).toBe('TEAM_INVITE_INVALID');
  });

  it('stops working when its inviter is no longer a captain', async () => {
    const { path, owner, players, getMemberPath } = await createTeam(server, { playerCount: 1 });
    await owner.patch(getMemberPath(players[0]), { role: 'captain' });
    const { invitePath } = await createInvite(players[0], path);

    await owner.patch(getMemberPath(players[0]), { role: 'player' });

    expect((await acceptAsNewPlayer(invitePath)).body.code).toBe('TEAM_INVITE_INVALID');
  });
});
