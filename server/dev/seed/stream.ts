import { addMilliseconds, HOUR_MS } from '@rondo/football-rules/time';
import { updateLastActiveAt } from '../../src/routes/streams/sessionRepository';
import { recordHeartbeat, startStream } from '../../src/routes/streams/streamService';
import type { DevContext } from '../devContext';
import { connectFakeChannel } from '../youtubeAccounts';

/** The recorder of the live friendly streams it. */
export async function seedStream(context: DevContext): Promise<void> {
  const { id, recorderId, homeName, awayName } = await context.database
    .selectFrom('matches')
    .select(['id', 'recorderId', 'homeName', 'awayName'])
    .where('status', '=', 'live')
    .where('tournamentFixtureId', 'is', null)
    .executeTakeFirstOrThrow();
  await connectFakeChannel(context, recorderId);
  const { stream } = await startStream(context, recorderId, id, {
    title: `${homeName} v ${awayName}`,
    privacy: 'unlisted',
  });
  await recordHeartbeat(context, recorderId, stream.id);
  // No phone sends further heartbeats, so the stream would otherwise be closed as abandoned.
  await updateLastActiveAt(context.database, stream.id, addMilliseconds(context.clock.now(), 3 * HOUR_MS));
}
