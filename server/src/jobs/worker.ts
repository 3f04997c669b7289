import { parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { AppContext } from '../context';
import { API_MODULES } from '../routes';
import { createWorkerLogger } from './workerLogger';

const WORKER_CONCURRENCY = 4;

const JOB_HANDLERS = API_MODULES.flatMap(apiModule => apiModule.jobHandlers ?? []);

function buildRunnerOptions(context: AppContext): RunnerOptions {
  return {
    connectionString: context.config.DATABASE_URL,
    maxPoolSize: WORKER_CONCURRENCY,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOB_HANDLERS.map(handler => [handler.name, (payload: unknown) => handler.run(context, payload)]),
    ),
  };
}

export function startWorker(context: AppContext): Promise<Runner> {
  const cronItems = JOB_HANDLERS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...buildRunnerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs every job that is due, then returns. */
export function runDueJobs(context: AppContext): Promise<void> {
  return runOnce(buildRunnerOptions(context));
}
