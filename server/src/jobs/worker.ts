import { parseCronItems, run, runOnce, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { AppContext } from '../context';
import { API_MODULES } from '../routes';
import { runHeartbeat } from './poolHeartbeat';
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

/** The runner's heartbeat continues until `exitSignal` aborts. */
function startRunner(context: AppContext, exitSignal: AbortSignal): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => void runHeartbeat(context, workerPool.id, exitSignal));
  const cronItems = JOB_HANDLERS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...buildRunnerOptions(context),
    events,
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a failure to store a job's outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until stopped. A runner exits when a database outage interrupts a job or its cron, so it is restarted. */
export function startWorker(context: AppContext): Worker {
  const stopRequest = new AbortController();

  async function runUntilExit(exitSignal: AbortSignal): Promise<void> {
    const runner = await startRunner(context, exitSignal);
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
      const runnerExit = new AbortController();
      await runUntilExit(runnerExit.signal).catch((err: unknown) => context.logger.warn({ err }, 'Job runner failed'));
      runnerExit.abort();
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
