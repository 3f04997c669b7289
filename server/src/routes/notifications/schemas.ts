import { BADGE_KINDS } from '@rondo/football-rules/badge';
import { NOTIFICATION_CATEGORIES } from '@rondo/football-rules/social';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas';
import { circlePlayerSchema } from '../circle/schemas';
import { matchSummarySchema } from '../matches/schemas';
import { teamSummarySchema } from '../teams/summaries';
import { NOTIFICATION_KINDS, type NotificationKind } from './payload';

const notificationSchema = z
  .object({
    id: idSchema,
    kind: z.enum(Object.keys(NOTIFICATION_KINDS) as NotificationKind[]),
    createdAt: timestampSchema,
    isRead: z.boolean(),
    actor: circlePlayerSchema.optional().describe('Absent when there is none, or the account is deleted'),
    match: matchSummarySchema.optional(),
    team: teamSummarySchema.optional(),
    tournament: z.object({ id: idSchema, name: z.string() }).optional(),
    badgeKind: z.enum(BADGE_KINDS).optional(),
    kickOffAt: timestampSchema.optional().describe('Of a cancelled match'),
    messageText: z.string().optional(),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = z
  .object({ items: z.array(notificationSchema), nextCursor: z.string().nullable(), listedAt: timestampSchema })
  .meta({ id: 'NotificationPage' });

export const unreadCountsSchema = z
  .object({ notificationCount: z.int(), messageCount: z.int(), requestCount: z.int() })
  .meta({ id: 'UnreadCounts' });

export const categorySchema = z.enum(NOTIFICATION_CATEGORIES);
export const preferencesSchema = z
  .object({ mutedCategories: z.array(categorySchema) })
  .meta({ id: 'NotificationPreferences' });

export const pushSchema = z
  .object({ deliveryId: idSchema, notification: notificationSchema.optional(), score: matchSummarySchema.optional() })
  .meta({
    id: 'Push',
    description: 'A notification, or the state of a pinned match. The client answers with push:ack',
  });

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;
export type Push = z.infer<typeof pushSchema>;
