import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import { pageQuerySchema } from '../../database/pagination';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema } from '../../http/schemas';
import { joinRoom } from '../../realtime/joinRoom';
import type { Realtime } from '../../realtime/realtime';
import { getThread, listChats } from './history';
import { findMessage, toMessage } from './repository';
import {
  chatPageSchema,
  messageSchema,
  outgoingMessageSchema,
  readPositionSchema,
  readReceiptSchema,
  threadPageSchema,
} from './schemas';
import { getChatRoom, markChatRead, MESSAGE_STORED_TOPIC, requireChatMember, sendMessage } from './service';

function registerRoutes(app: ApiApp, { database }: AppContext): void {
  app.get(
    '/chats',
    {
      schema: {
        operationId: 'listChats',
        tags: ['Chats'],
        querystring: pageQuerySchema,
        response: { 200: chatPageSchema },
      },
    },
    request => listChats(database, request.userId, request.query),
  );

  app.get(
    '/chats/with/:id',
    {
      schema: {
        operationId: 'getThread',
        tags: ['Thread'],
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: threadPageSchema },
      },
    },
    request => getThread(database, request.userId, request.params.id, request.query),
  );
}

function registerSocketHandlers({ io, events, changes }: Realtime, context: AppContext): void {
  events.addHandler('chat:join', idParamsSchema, async (socket, { id }) => {
    await requireChatMember(context.database, id, socket.data.userId);
    await joinRoom(socket, getChatRoom(id));
  });
  events.addHandler('chat:leave', idParamsSchema, (socket, { id }) => socket.leave(getChatRoom(id)));
  events.addHandler('chat:send', outgoingMessageSchema, (socket, message) =>
    sendMessage(context, socket.data.userId, message),
  );
  events.addHandler('chat:read', readPositionSchema, (socket, position) =>
    markChatRead(context, socket.data.userId, position),
  );

  changes.subscribe(MESSAGE_STORED_TOPIC, async ({ chatId, messageId }) => {
    const room = getChatRoom(chatId);
    const message = io.sockets.adapter.rooms.has(room) ? await findMessage(context.database, messageId) : undefined;
    if (message) {
      io.to(room).emit('chat:message', toMessage(message));
    }
  });
}

export const chatsModule: ApiModule = {
  registerRoutes,
  registerSocketHandlers,
  serverEventSchemas: { 'chat:message': messageSchema, 'chat:read': readReceiptSchema, 'chats:changed': z.null() },
};
