import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../database/pagination';
import { idSchema, timestampSchema } from '../../http/schemas';
import { canContact } from '../circle/pairs';
import { findCirclePlayers } from '../circle/players';
import { findChatId, listChatRows, listMessageRows, toMessage } from './repository';
import type { Chat, ThreadPage } from './schemas';

export async function listChats(database: Database, userId: string, { cursor, limit }: PageQuery): Promise<Page<Chat>> {
  const before = decodeCursor(cursor, z.tuple([timestampSchema, idSchema]));
  const page = buildPage(await listChatRows(database, userId, before, limit + 1), limit, row => [
    row.lastMessageAt,
    row.chatId,
  ]);
  const players = await findCirclePlayers(
    database,
    userId,
    page.items.map(row => row.otherUserId),
  );
  const items = page.items.map(row => ({
    id: row.chatId,
    otherUserId: row.otherUserId,
    player: players.get(row.otherUserId),
    lastMessage: toMessage(row),
    unreadCount: row.unreadCount,
  }));
  return { ...page, items };
}

export async function getThread(
  database: Database,
  userId: string,
  otherUserId: string,
  { cursor, limit }: PageQuery,
): Promise<ThreadPage> {
  const beforeSequence = decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const chatId = await findChatId(database, userId, otherUserId);
  const rows = chatId === null ? [] : await listMessageRows(database, chatId, beforeSequence, limit + 1);
  return {
    chatId,
    player: (await findCirclePlayers(database, userId, [otherUserId])).get(otherUserId),
    canSend: await canContact(database, userId, otherUserId),
    ...buildPage(rows.map(toMessage), limit, message => message.sequence),
  };
}
