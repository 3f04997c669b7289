import { DAY_MS } from '@rondo/football-rules/time';
import { runDueJobs } from '../../src/jobs/worker';
import type { DevContext } from '../devContext';
import { seedCircle } from './circle';
import { seedMatches } from './matches';
import { seedSquads } from './players';
import { seedRankings } from './rankings';
import { seedStream } from './stream';
import { seedTeams } from './teams';
import { seedTournaments } from './tournaments';
import { seedWeeklyGame } from './weeklyGame';

const LEAGUE_AGE_MS = 150 * DAY_MS;

/** Builds a local league through the real services. Each step may move the clock; it is reset afterwards. */
export async function seedEmptyDatabase(context: DevContext): Promise<void> {
  const existingUser = await context.database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) {
    return;
  }
  context.clock.advance(-LEAGUE_AGE_MS);
  const teams = await seedTeams(context, await seedSquads(context));
  await seedMatches(context, teams);
  await seedRankings(context, teams);
  await seedTournaments(context, teams);
  await seedWeeklyGame(context, teams);
  await seedCircle(context, teams);

  context.clock.reset();
  await seedStream(context);
  await runDueJobs(context);
}
