import { HOUR_MS, MINUTE_MS } from '../time';

export const HALF_MINUTES_RANGE = { min: 5, max: 45 } as const;
export const ADDED_MINUTES_RANGE = { min: 0, max: 30 } as const;
/** Applies to an entered result and to shoot-out totals. */
export const GOAL_COUNT_RANGE = { min: 0, max: 99 } as const;
export const SIDE_NAME_LENGTH = { min: 1, max: 40 } as const;
export const VENUE_MAX_LENGTH = 120;

/** Includes undone events. */
export const MAX_EVENT_COUNT = 500;
export const MAX_COMMAND_BATCH_SIZE = 100;
/** A clock that is left running stops at these values. */
export const MAX_ELAPSED_SEC = 24 * 60 * 60;
export const MAX_ADDED_MINUTE = 99;

/** Maximum interval between the timestamps of the final whistle and of its undo. */
export const REOPEN_WINDOW_MS = 10 * MINUTE_MS;
/** Measured from the time at which the server received the final whistle. */
export const CORRECTION_WINDOW_MS = 48 * HOUR_MS;
export const HEARTBEAT_INTERVAL_MS = 30_000;
export const HEARTBEAT_TIMEOUT_MS = 3 * MINUTE_MS;
/** A live match leaves the live lists after this long without a heartbeat. */
export const LIVE_LISTING_TIMEOUT_MS = 3 * HOUR_MS;
