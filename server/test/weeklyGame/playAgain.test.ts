import { beforeEach, describe, expect, it } from 'vitest';
import { playMatch } from '../matches/support';
import { createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { getNextWeek, getStatuses, listNotificationKinds, organiseMatch, reply } from './support';

const server = setUpTestServer();
let olga, ana, ben, cal, lastWeek;

const playAgain = (player, path = lastWeek.path) => player.post(`${path}/next`, { scheduledAt: getNextWeek(server) });
const getNextPath = async (player, path?) => `/matches/${(await playAgain(player, path)).body.matchId}`;
const listNames = side => side.players.map(({ name }) => name);
const toChoice = ({ home, away }) => ({
  home: home.players.map(({ id }) => id),
  away: away.players.map(({ id }) => id),
});

beforeEach(async () => {
  [olga, ana, ben, cal] = await createPlayers(server, 'Olga', 'Ana', 'Ben', 'Cal');
  lastWeek = await playMatch(server, { home: [olga, ana, 'Leo'], away: [ben, cal], score: [2, 1] });
});

describe('Play again', () => {
  it('repeats the format, venue and sides', async () => {
    const { body } = await olga.get(await getNextPath(olga));

    expect(body).toMatchObject({ status: 'scheduled', format: 5, venue: 'Mabley Green', home: { name: 'Reds' } });
  });

  it('invites the players, and counts the organiser and the named guests in', async () => {
    const statuses = await getStatuses(olga, await getNextPath(olga));

    expect(statuses).toEqual({ Olga: 'in', Leo: 'in', Ana: 'invited', Ben: 'invited', Cal: 'invited' });
    expect(await listNotificationKinds(ben)).toContain('match_invitation');
  });

  it('invites a regular who was out last time', async () => {
    const { path } = await organiseMatch(server, olga, [ana]);
    await reply(ana, path, 'out');

    expect(await getStatuses(olga, await getNextPath(olga, path))).toEqual({ Ana: 'invited' });
  });

  it('schedules one match when two players tap at once', async () => {
    const [first, second] = await Promise.all([getNextPath(olga), getNextPath(ben)]);

    expect(first).toBe(second);
  });

  it('leaves out a player who has blocked the organiser', async () => {
    await ben.put(`/blocks/${olga.id}`);

    expect(await getStatuses(olga, await getNextPath(olga))).not.toHaveProperty('Ben');
  });

  it('is refused to someone who took no part', async () => {
    expect((await playAgain(await server.createPlayer())).body.code).toBe('PLAY_AGAIN_FORBIDDEN');
  });
});

describe('Balance sides', () => {
  let path, splits;

  beforeEach(async () => {
    path = await getNextPath(olga);
    await Promise.all([ana, ben, cal].map(player => reply(player, path, 'in')));
    splits = (await olga.get(`${path}/splits`)).body.splits;
  });

  it("separates last week's winners and gives odds that sum to 100", () => {
    const [{ home, odds }] = splits;

    expect(listNames(home).filter(name => ['Olga', 'Ana'].includes(name))).toHaveLength(1);
    expect(odds.homeWinPct + odds.drawPct + odds.awayWinPct).toBe(100);
  });

  it('replaces both line-ups with another split', async () => {
    await olga.put(`${path}/split`, toChoice(splits[0]));

    const { body } = await olga.put(`${path}/split`, toChoice(splits[4]));

    for (const side of ['home', 'away']) {
      const listedIds = body.lineups[side].participants.flatMap(({ userId }) => userId ?? []);
      expect(listedIds.sort()).toEqual(splits[4][side].players.flatMap(({ userId }) => userId ?? []).sort());
    }
  });

  it('refuses a split that lists a player who has since dropped out', async () => {
    await reply(ben, path, 'out');

    expect((await olga.put(`${path}/split`, toChoice(splits[0]))).body.code).toBe('SPLIT_OUTDATED');
  });
});
