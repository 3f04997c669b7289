import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from '../logger';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Forwards the message only: graphile-worker's metadata contains job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
