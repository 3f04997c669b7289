import { sql } from 'kysely';
import type { z } from 'zod';
import type { AppContext } from '../context';
import type { Database } from '../database/database';

/** A kind of job. It is declared apart from its handler so that services can enqueue it without an import cycle. */
export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  /** A crontab time expression in UTC, for a recurring job. */
  schedule?: string;
  run(context: AppContext, payload: unknown): Promise<void>;
}

export interface EnqueueOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced, and keeps its run time. */
  jobKey?: string;
}

export function defineJob<Payload>(name: string, payloadSchema: z.ZodType<Payload>): Job<Payload> {
  return { name, payloadSchema };
}

/** A handler that throws is retried with exponential backoff, so it must be idempotent. */
export function createJobHandler<Payload>(
  job: Job<Payload>,
  run: (context: AppContext, payload: Payload) => Promise<void>,
): JobHandler {
  return { name: job.name, run: (context, payload) => run(context, job.payloadSchema.parse(payload)) };
}

/** Pass the transaction of the job's cause, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT 1 FROM graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null}, job_key => ${options.jobKey ?? null}, job_key_mode => 'preserve_run_at'
    )`.execute(transaction);
}
