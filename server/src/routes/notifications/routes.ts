import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import { pageQuerySchema } from '../../database/pagination';
import type { ApiApp } from '../../http/apiApp';
import { noContentSchema, timestampSchema } from '../../http/schemas';
import { jobHandlers } from './jobs';
import { getPreferences, setCategoryMuted } from './preferences';
import { categorySchema, notificationPageSchema, preferencesSchema, pushSchema, unreadCountsSchema } from './schemas';
import { getUnreadCounts, listNotifications, markNotificationsRead } from './service';
import { registerSocketHandlers } from './sockets';

const preferencesRouteSchema = { tags: ['NotificationPreferences'], response: { 200: preferencesSchema } };

function registerRoutes(app: ApiApp, context: AppContext): void {
  const { database } = context;

  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        tags: ['Notifications'],
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    request => listNotifications(context, request.userId, request.query),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        operationId: 'markNotificationsRead',
        tags: ['UnreadCounts'],
        body: z.object({ through: timestampSchema.describe('The listedAt of the page that the user saw') }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await markNotificationsRead(context, request.userId, new Date(request.body.through));
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/me/unread-counts',
    { schema: { operationId: 'getUnreadCounts', tags: ['UnreadCounts'], response: { 200: unreadCountsSchema } } },
    request => getUnreadCounts(database, request.userId),
  );

  app.get(
    '/me/notification-preferences',
    { schema: { ...preferencesRouteSchema, operationId: 'getNotificationPreferences' } },
    request => getPreferences(database, request.userId),
  );

  app.patch(
    '/me/notification-preferences',
    {
      schema: {
        ...preferencesRouteSchema,
        operationId: 'setNotificationPreference',
        body: z.object({ category: categorySchema, isMuted: z.boolean() }),
      },
    },
    async ({ userId, body }) => {
      await setCategoryMuted(database, userId, body.category, body.isMuted);
      return getPreferences(database, userId);
    },
  );
}

export const notificationsModule: ApiModule = {
  registerRoutes,
  registerSocketHandlers,
  serverEventSchemas: { push: pushSchema, 'notifications:changed': z.null() },
  jobHandlers,
};
