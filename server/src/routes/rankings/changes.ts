import { z } from 'zod';
import type { Database } from '../../database/database';
import { defineJob, enqueueJob } from '../../jobs/jobs';
import { publishMessage, type Topic } from '../../realtime/topics';

export const RANKINGS_CHANGED_TOPIC: Topic<null> = { name: 'rankingsChanged' };
export const REFRESH_RANKINGS_JOB = defineJob('refresh_rankings', z.object({}));

/** Tells open rankings to refetch when `transaction` commits, and enqueues the compaction of its deltas. */
export async function publishRankingChange(transaction: Database): Promise<void> {
  await publishMessage(transaction, RANKINGS_CHANGED_TOPIC, null);
  // A shared jobKey would make concurrent finishes wait for each other on the job's row.
  await enqueueJob(transaction, REFRESH_RANKINGS_JOB, {});
}
