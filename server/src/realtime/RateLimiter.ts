import { MINUTE_MS, SECOND_MS } from '@rondo/football-rules/time';
import { TooManyRequestsError } from '../http/errors';

/** Admits `maxCount` operations in each window of one minute. */
export class RateLimiter {
  private windowStartMs = Date.now();
  private operationCount = 0;

  constructor(private readonly maxCount: number) {}

  /** Counts one operation, and returns whether it is within the limit. */
  admitOperation(): boolean {
    if (Date.now() - this.windowStartMs >= MINUTE_MS) {
      this.windowStartMs = Date.now();
      this.operationCount = 0;
    }
    this.operationCount += 1;
    return this.operationCount <= this.maxCount;
  }

  /** Counts one operation, and throws 429 past the limit. `operationName` is a plural noun for the message. */
  requireAdmission(operationName: string): void {
    if (!this.admitOperation()) {
      throw new TooManyRequestsError(
        'RATE_LIMITED',
        `The limit of ${this.maxCount} ${operationName} a minute is exceeded`,
        { retryAfterSeconds: Math.ceil((this.windowStartMs + MINUTE_MS - Date.now()) / SECOND_MS) },
      );
    }
  }
}
