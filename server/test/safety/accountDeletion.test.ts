import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildGoal, buildResult, getRating, startMatch } from '../matches/support';
import { connectPlayers, createPlayers, sendMessage } from '../support/social';
import { waitForEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

const EMAIL = 'zephyrine.q@rondo.example';

const server = setUpTestServer();
let leaver, friend, opponent, recorder, disconnection;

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

beforeAll(async () => {
  leaver = await server.createPlayer({ displayName: 'Zephyrine Quillfeather', email: EMAIL });
  let secondOpponent;
  [friend, opponent, secondOpponent] = await createPlayers(server, 'Ben', 'Cal', 'Dev');
  await connectPlayers(leaver, friend);
  await leaver.post(`/circle/players/${opponent.id}/request`);

  recorder = await startMatch(server, { home: [leaver, friend], away: [opponent, secondOpponent] });
  await recorder.record(buildGoal('home', leaver.id), buildResult(2, 1));
  await leaver.post(`${recorder.path}/preview`);

  const socket = await leaver.connect();
  const { data: message } = await sendMessage(socket, friend, `It's Zephyrine Quillfeather, ${EMAIL}`);
  await sendMessage(await friend.connect(), leaver, 'Good game');
  await friend.post('/reports', {
    targetType: 'message',
    targetId: message.id,
    reason: 'spam',
    details: 'Zephyrine again',
  });
  await leaver.post('/reports', {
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
  await leaver.delete('/me');
});

describe('after account deletion', () => {
  it.each(['zephyrine', 'quillfeather', EMAIL])('no table holds "%s"', async text => {
    expect(await findTablesContaining(text)).toEqual([]);
  });

  it('the old match has the same score and a nameless scorer', async () => {
    const { body: match } = await friend.get(recorder.path);

    expect(match.score).toEqual({ home: 2, away: 1 });
    expect(match.players).toContainEqual({ userId: leaver.id, displayName: null, photoUrl: null });
  });

  it('the other players keep their ratings', async () => {
    expect(await Promise.all([friend, opponent].map(getRating))).toEqual([1012, 988]);
  });

  it('the token is refused and its socket is disconnected', async () => {
    expect((await leaver.get('/me')).status).toBe(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('the other member of a chat keeps only their own messages', async () => {
    const { body: thread } = await friend.get(`/chats/with/${leaver.id}`);

    expect(thread).toMatchObject({ canSend: false, items: [{ text: 'Good game' }] });
    expect(thread.player).toBeUndefined();
  });

  it('the user’s connection request is gone', async () => {
    expect((await opponent.get('/me/unread-counts')).body.requestCount).toBe(0);
  });

  it('the address can start a new account', async () => {
    expect((await server.createPlayer({ email: EMAIL })).id).not.toBe(leaver.id);
  });
});
