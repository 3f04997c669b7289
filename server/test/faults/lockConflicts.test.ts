import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { buildGoal, scheduleMatch, startMatch } from '../matches/support';
import { connectFakeChannel } from '../../dev/youtubeAccounts';
import { STREAM_INPUT } from '../streams/support';
import { createDatabaseFaults } from '../support/databaseFaults';
import { createPlayers, sendMessage } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'error' } });

it('answers 503 to the victim of a deadlock, and stores its retry', async () => {
  const recorder = await startMatch(server, { home: [await server.createPlayer()], away: [] });
  const commands = recorder.buildCommands(buildGoal('home'));
  // PostgreSQL's choice of the victim depends on timing, so a trigger raises the error.
  await sql`
    CREATE FUNCTION raise_deadlock() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE deadlock_detected; END';
    CREATE TRIGGER raise_deadlock BEFORE INSERT ON match_commands EXECUTE FUNCTION raise_deadlock()
  `.execute(server.database);

  const response = await recorder.submit(commands);
  await sql`DROP FUNCTION raise_deadlock CASCADE`.execute(server.database);

  expect(response).toMatchObject({ status: 503, body: { code: 'SERVICE_UNAVAILABLE' } });
  expect((await recorder.submit(commands)).body.match.score).toEqual({ home: 1, away: 0 });
});

it('deletes an account while its message is being stored', async () => {
  const faults = await createDatabaseFaults(server.context.config.DATABASE_URL);
  const [sender, recipient] = await createPlayers(server, 'Rafa', 'Tom');
  const lock = await faults.holdLock('LOCK TABLE chats');
  const acknowledgement = sendMessage(await sender.connect(), recipient);
  await faults.waitForBlockedQuery('chats');
  const deletion = sender.delete('/me');
  await faults.waitForBlockedQuery('pg_advisory_xact_lock');

  await lock.release();

  expect([(await acknowledgement).ok, (await deletion).status]).toEqual([true, 204]);
});

it("detaches a team from a match while its broadcaster's account is being deleted", async () => {
  const faults = await createDatabaseFaults(server.context.config.DATABASE_URL);
  const team = await createTeam(server, { playerCount: 1 });
  const [broadcaster] = team.players;
  await connectFakeChannel(server.context, broadcaster.id);
  const { match, path } = await scheduleMatch(server, broadcaster, { home: { name: 'Reds', teamId: team.id } });
  await broadcaster.post(`${path}/stream`, STREAM_INPUT);
  const lock = await faults.holdLock('LOCK TABLE youtube_authorizations');
  const deletion = broadcaster.delete('/me');
  await faults.waitForBlockedQuery('youtube_authorizations');
  const detachment = team.owner.delete(`${team.path}/matches/${match.id}`);
  await faults.waitForBlockedQuery('"matches"');

  await lock.release();

  expect([(await deletion).status, (await detachment).status]).toEqual([204, 204]);
});
