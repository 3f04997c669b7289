import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { connectFakeChannel } from '../../dev/youtubeAccounts';
import { buildGoal, buildLineup, buildResult, getRating, scheduleMatch, startMatch } from '../matches/support';
import { STREAM_INPUT } from '../streams/support';
import { connectPlayers, createPlayers, sendMessage } from '../support/social';
import { waitForEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';
import { TEAM_INPUT } from '../teams/support';
import { SETTINGS } from '../tournaments/support';

const EMAIL = 'zephyrine.q@rondo.example';

const server = setUpTestServer();
let deletedPlayer, friend, opponent, recorder, disconnection, team, tournament, nextMatch;

/** Returns the tables, in every schema, that have a row containing `text`. */
async function findTablesContaining(text: string) {
  const { rows: tables } = await sql`
    SELECT schemaname, tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
  `.execute(server.database);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql.raw(`"${schemaname}"."${tablename}"`);
    const { rows } = await sql`SELECT 1 FROM ${table} AS stored WHERE stored::text ILIKE ${`%${text}%`}`.execute(
      server.database,
    );
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

/** A team with `friend` in it, a tournament that it has entered, and a streamed match with a preview. */
async function createOwnedData() {
  team = (await deletedPlayer.post('/teams', TEAM_INPUT)).body;
  await deletedPlayer.post(`/teams/${team.id}/members`, { userId: friend.id });
  tournament = (await deletedPlayer.post('/tournaments', SETTINGS)).body;
  await deletedPlayer.post(`/tournaments/${tournament.id}/entrants`, { entrants: [{ teamId: team.id }] });
  nextMatch = await scheduleMatch(server, deletedPlayer);
  await nextMatch.record({ kind: 'changeLineup', side: 'home', lineup: buildLineup([deletedPlayer]) });
  await deletedPlayer.post(`${nextMatch.path}/preview`);
  await connectFakeChannel(server.context, deletedPlayer.id);
  await deletedPlayer.post(`${nextMatch.path}/stream`, STREAM_INPUT);
}

beforeAll(async () => {
  deletedPlayer = await server.createPlayer({ displayName: 'Zephyrine Quillfeather', email: EMAIL });
  let secondOpponent;
  [friend, opponent, secondOpponent] = await createPlayers(server, 'Ben', 'Cal', 'Dev');
  await connectPlayers(deletedPlayer, friend);
  await deletedPlayer.post(`/circle/players/${opponent.id}/request`);

  recorder = await startMatch(server, { home: [deletedPlayer, friend], away: [opponent, secondOpponent] });
  await recorder.record(buildGoal('home', deletedPlayer.id), buildResult(2, 1));
  await createOwnedData();

  const socket = await deletedPlayer.connect();
  const { data: message } = await sendMessage(socket, friend, `It's Zephyrine Quillfeather, ${EMAIL}`);
  await sendMessage(await friend.connect(), deletedPlayer, 'Good game');
  await friend.post('/reports', {
    targetType: 'message',
    targetId: message.id,
    reason: 'spam',
    details: 'Zephyrine again',
  });
  await deletedPlayer.post('/reports', {
    targetType: 'user',
    targetId: opponent.id,
    reason: 'abuse',
    details: `Reply to ${EMAIL}`,
  });
  await server.createClient().post('/auth/codes', { email: EMAIL });
  expect(await findTablesContaining('zephyrine')).toEqual(
    expect.arrayContaining(['users', 'messages', 'reports', 'sign_in_codes']),
  );

  disconnection = waitForEvent(socket, 'disconnect');
  await deletedPlayer.delete('/me');
});

describe('after account deletion', () => {
  it.each(['zephyrine', 'quillfeather', EMAIL])('no table holds "%s"', async text => {
    expect(await findTablesContaining(text)).toEqual([]);
  });

  it('the old match has the same score and a nameless scorer', async () => {
    const { body: match } = await friend.get(recorder.path);

    expect(match.score).toEqual({ home: 2, away: 1 });
    expect(match.players).toContainEqual({ userId: deletedPlayer.id, displayName: null, photoUrl: null });
  });

  it('the other players keep their ratings', async () => {
    expect(await Promise.all([friend, opponent].map(getRating))).toEqual([1012, 988]);
  });

  it('the token is refused and its socket is disconnected', async () => {
    expect((await deletedPlayer.get('/me')).status).toBe(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('the other member of a chat keeps only their own messages', async () => {
    const { body: thread } = await friend.get(`/chats/with/${deletedPlayer.id}`);

    expect(thread).toMatchObject({ canSend: false, items: [{ text: 'Good game' }] });
    expect(thread.player).toBeUndefined();
  });

  it('the user’s connection request is gone', async () => {
    expect((await opponent.get('/me/unread-counts')).body.requestCount).toBe(0);
  });

  it('the team passes to its remaining member', async () => {
    expect((await friend.get(`/teams/${team.id}`)).body).toMatchObject({ ownerId: friend.id, viewerRole: 'captain' });
  });

  it('the tournament passes to a member of one of its teams', async () => {
    expect((await friend.get(`/tournaments/${tournament.id}`)).body.isOrganiser).toBe(true);
  });

  it('a preview has a nameless spotlight', async () => {
    const { preview } = (await friend.get(`${nextMatch.path}/preview`)).body;

    expect(preview.spotlights).toContainEqual(expect.objectContaining({ userId: deletedPlayer.id, name: null }));
  });

  it('the stream has ended', async () => {
    expect((await friend.get(nextMatch.path)).body.stream.status).toBe('ended');
  });

  it('no table holds the YouTube grant once the jobs have run', async () => {
    await server.runJobs();

    expect(await findTablesContaining('encryptedRefreshToken')).toEqual([]);
    expect(await server.database.selectFrom('youtubeAccounts').selectAll().execute()).toEqual([]);
  });

  it('the address can start a new account', async () => {
    expect((await server.createPlayer({ email: EMAIL })).id).not.toBe(deletedPlayer.id);
  });
});
