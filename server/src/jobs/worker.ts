import { parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import { setTimeout } from 'node:timers/promises';
import type { AppContext } from '../context';
import { API_MODULES } from '../routes';
import { createWorkerLogger } from './workerLogger';

export interface Worker {
  /** Resolves when the jobs in progress have finished. */
  stop(): Promise<void>;
}

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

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

function startRunner(context: AppContext): Promise<Runner> {
  const cronItems = JOB_HANDLERS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...buildRunnerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a failure to store a job's outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until stopped. A runner exits when a database outage interrupts a job or its cron, so it is restarted. */
export function startWorker(context: AppContext): Worker {
  const stopRequest = new AbortController();

  async function runUntilExit(): Promise<void> {
    const runner = await startRunner(context);
    const stopRunner = (): void =>
      void runner.stop().catch((err: unknown) => context.logger.debug({ err }, 'Job runner had already stopped'));
    if (stopRequest.signal.aborted) {
      stopRunner();
    }
    stopRequest.signal.addEventListener('abort', stopRunner);
    await runner.promise.finally(() => stopRequest.signal.removeEventListener('abort', stopRunner));
  }

  async function runUntilStopped(): Promise<void> {
    while (!stopRequest.signal.aborted) {
      await runUntilExit().catch((err: unknown) => context.logger.warn({ err }, 'Job runner failed'));
      if (!stopRequest.signal.aborted) {
        context.logger.warn('Job runner exited and will be restarted');
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopRequest.abort();
      return completion;
    },
  };
}

/** Runs every job that is due, then returns. */
export function runDueJobs(context: AppContext): Promise<void> {
  return runOnce(buildRunnerOptions(context));
}
