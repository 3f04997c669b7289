import { beforeEach, describe, expect, it } from 'vitest';
import { buildLineup, buildMatchBody } from '../matches/support';
import { createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { getNextWeek, getStatuses, listNotificationKinds, moveToNewCity, organiseMatch, reply } from './support';

const server = setUpTestServer();
let olga, ana, ben, cal, match, path;

beforeEach(async () => {
  [olga, ana, ben, cal] = await createPlayers(server, 'Olga', 'Ana', 'Ben', 'Cal');
  match = await organiseMatch(server, olga, [olga, ana, ben], 2);
  path = match.path;
});

async function fillMatch() {
  await reply(ana, path, 'in');
  await reply(ben, path, 'in');
}

describe('replies', () => {
  it('admits exactly one of two simultaneous replies for the last spot', async () => {
    for (let attempt = 0; attempt < 10; attempt++) {
      await Promise.all([reply(ana, path, 'in'), reply(ben, path, 'in')]);

      const { Ana, Ben } = await getStatuses(olga, path);
      expect([Ana, Ben].sort()).toEqual(['in', 'waiting']);
      await reply(ana, path, 'out');
      await reply(ben, path, 'out');
    }
  });

  it('promotes and notifies the player who has waited longest, even after they repeat their reply', async () => {
    await fillMatch();
    await olga.post(`${path}/invitations`, { guestNames: ['Leo'] });
    await reply(ben, path, 'in');

    await reply(ana, path, 'out');

    expect(await getStatuses(olga, path)).toEqual({ Olga: 'in', Ana: 'out', Ben: 'in', Leo: 'waiting' });
    expect(await listNotificationKinds(ben)).toContain('spot_confirmed');
  });

  it('tells the organiser when a player who was in drops out', async () => {
    await reply(ana, path, 'in');
    await reply(ana, path, 'out');

    expect(await listNotificationKinds(olga)).toEqual(['player_dropped_out']);
  });

  it('refuses a player who is not invited, and hides the list and venue from them', async () => {
    expect((await reply(cal, path, 'in')).body.code).toBe('INVITATION_NOT_FOUND');
    expect((await cal.get(`${path}/availability`)).status).toBe(404);
    expect((await cal.get(path)).body).toMatchObject({ venue: null, hasAvailability: false });
  });

  it('lists the invitation with its venue for the invited player', async () => {
    const { items } = (await ana.get('/games?scope=invited')).body;

    expect(items).toMatchObject([{ venue: 'Mabley Green', organiserName: 'Olga', inCount: 1, ownStatus: 'invited' }]);
  });

  it('refuses a reply after kick-off', async () => {
    await match.record({ kind: 'kickOff', lineups: { home: null, away: null } });

    expect((await reply(ana, path, 'in')).body.code).toBe('MATCH_STATUS_INVALID');
  });

  it('removes "I didn\'t play" after the player\'s own In, but not after one that the organiser gave', async () => {
    const { invitations } = (await reply(ana, path, 'in')).body;
    await olga.put(`${path}/invitations/${invitations.find(({ name }) => name === 'Ben').id}`, { reply: 'in' });

    await match.record({ kind: 'kickOff', lineups: { home: buildLineup([ana]), away: buildLineup([ben]) } });

    expect((await ana.get(`${path}/dispute`)).body.canDispute).toBe(false);
    expect((await ben.get(`${path}/dispute`)).body.canDispute).toBe(true);
  });
});

describe('the organiser', () => {
  it('admits waiting players by raising the limit', async () => {
    await fillMatch();

    await olga.patch(`${path}/availability`, { playerLimit: 3 });

    expect((await getStatuses(olga, path)).Ben).toBe('in');
  });

  it('cannot lower the limit below the number who are in', async () => {
    await olga.patch(`${path}/availability`, { playerLimit: 3 });
    await fillMatch();

    expect((await olga.patch(`${path}/availability`, { playerLimit: 2 })).body.code).toBe('PLAYER_LIMIT_INVALID');
  });

  it('adds a guest once, however the name is typed', async () => {
    await olga.post(`${path}/invitations`, { guestNames: ['Zoë'] });
    await olga.post(`${path}/invitations`, { guestNames: [' zoe '] });

    expect(Object.keys(await getStatuses(olga, path))).toEqual(['Olga', 'Ana', 'Ben', 'Zoë']);
  });

  it('notifies the list by moving the match', async () => {
    await olga.put(path, buildMatchBody({ scheduledAt: match.match.scheduledAt, venue: 'Victoria Park' }));

    expect(await listNotificationKinds(ana)).toContain('match_moved');
  });

  it('notifies the list by cancelling the match', async () => {
    await olga.delete(path);

    const { items } = (await ana.get('/notifications')).body;
    expect(items).toMatchObject([{ kind: 'match_cancelled', kickOffAt: match.match.scheduledAt }]);
  });

  it('is the only one who can change the list', async () => {
    const [{ id }] = (await ana.get(`${path}/availability`)).body.invitations;

    const responses = await Promise.all([
      ana.patch(`${path}/availability`, { isOpen: true }),
      ana.post(`${path}/invitations`, { userIds: [cal.id] }),
      ana.put(`${path}/invitations/${id}`, { reply: 'out' }),
      ana.delete(`${path}/invitations/${id}`),
      ana.get(`${path}/splits`),
      ana.put(`${path}/split`, { home: [id], away: [id] }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 403]);
  });
});

describe('a change from 5v5 to 3v3, which holds 12 players', () => {
  async function changeFormat(guestCount: number) {
    const guestNames = Array.from({ length: guestCount }, (_, index) => `Guest ${index}`);
    const game = await organiseMatch(server, olga, [olga, ...guestNames], 20);
    await olga.put(game.path, buildMatchBody({ format: 3, scheduledAt: game.match.scheduledAt }));
    return game.path;
  }
  const getPlayerLimit = async (gamePath: string) => (await olga.get(`${gamePath}/availability`)).body.playerLimit;

  it('lowers a limit of 20 to 12', async () => {
    expect(await getPlayerLimit(await changeFormat(0))).toBe(12);
  });

  it('keeps the spots of 14 players who are in', async () => {
    expect(await getPlayerLimit(await changeFormat(13))).toBe(14);
  });

  it('caps that limit at 12 for the match that Play again schedules', async () => {
    const gamePath = await changeFormat(13);

    const { matchId } = (await olga.post(`${gamePath}/next`, { scheduledAt: getNextWeek(server) })).body;

    expect(await getPlayerLimit(`/matches/${matchId}`)).toBe(12);
  });

  it('lets the organiser lower that limit when one of them drops out', async () => {
    const gamePath = await changeFormat(13);
    await reply(olga, gamePath, 'out');

    await olga.patch(`${gamePath}/availability`, { playerLimit: 13 });

    expect(await getPlayerLimit(gamePath)).toBe(13);
  });
});

describe('open spots', () => {
  const listOpenIds = async player => (await player.get('/games?scope=open')).body.items.map(game => game.match.id);

  beforeEach(async () => {
    await moveToNewCity([olga, cal]);
    await olga.patch(`${path}/availability`, { isOpen: true });
  });

  it('announces the match and its venue to a player in the city who is looking for a game', async () => {
    expect(await listOpenIds(cal)).toEqual([match.match.id]);
    expect(await listNotificationKinds(cal)).toEqual(['spot_opened']);
    expect((await cal.get(path)).body.venue).toBe('Mabley Green');
  });

  it('lets that player take a spot', async () => {
    await reply(cal, path, 'in');

    expect((await getStatuses(olga, path)).Cal).toBe('in');
  });

  it('stops listing a full match', async () => {
    await reply(ana, path, 'in');

    expect(await listOpenIds(cal)).toEqual([]);
  });

  it.each([
    ['is not looking for a game', () => cal.patch('/me', { lookingForGame: false })],
    ['lives elsewhere', () => moveToNewCity([cal])],
    ['is blocked by the organiser', () => olga.put(`/blocks/${cal.id}`)],
  ])('is closed to a player who %s', async (_, exclude) => {
    await exclude();

    expect(await listOpenIds(cal)).toEqual([]);
    expect((await reply(cal, path, 'in')).status).toBe(404);
  });
});

describe('blocks and deleted accounts', () => {
  it.each([
    ['blocks the organiser', () => ana.put(`/blocks/${olga.id}`)],
    ['deletes their account', () => ana.delete('/me')],
  ])('passes on the spot of a player who %s', async (_, leave) => {
    await fillMatch();

    await leave();

    expect(await getStatuses(olga, path)).toEqual({ Olga: 'in', Ben: 'in' });
  });

  it('refuses to invite a player who has blocked the organiser', async () => {
    await cal.put(`/blocks/${olga.id}`);

    expect((await olga.post(`${path}/invitations`, { userIds: [cal.id] })).body.code).toBe('PLAYER_NOT_INVITABLE');
  });

  it("deletes the list with its organiser's account", async () => {
    await olga.delete('/me');

    expect((await ana.get('/games?scope=invited')).body.items).toEqual([]);
  });
});
