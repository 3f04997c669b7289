import { DAY_MS } from '../../src/clock';
import { runDueJobs } from '../../src/jobs/worker';
import type { DevContext } from '../devContext';
import { seedSquads } from './players';
import { seedTeams } from './teams';

const LEAGUE_AGE_MS = 150 * DAY_MS;

/** Builds a local league through the real services. Each step may move the clock; it is reset afterwards. */
export async function seedEmptyDatabase(context: DevContext): Promise<void> {
  const existingUser = await context.database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) {
    return;
  }
  context.clock.advance(-LEAGUE_AGE_MS);
  await seedTeams(context, await seedSquads(context));

  context.clock.reset();
  await runDueJobs(context);
}
