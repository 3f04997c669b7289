import { HOUR_MS } from '../time';

/** The groups of notifications that a user can turn off. */
export const NOTIFICATION_CATEGORIES = [
  'messages',
  'connections',
  'selections',
  'kickOffs',
  'results',
  'badges',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const SCORE_PIN_DURATION_MS = 3 * HOUR_MS;
