import { createLogger } from '../../src/logger';

/** Returns a logger at the most verbose configurable level, and the lines that it has written. */
export function createLogCapture() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: line => void lines.push(line) }) };
}
