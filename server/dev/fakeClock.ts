import type { Clock } from '../src/clock';

/** A clock that runs at normal speed from wherever it is set. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
