import { isValidMessageText, MESSAGE_TEXT_LENGTH, normalizeMultilineText } from '@rondo/football-rules/social';
import { z } from 'zod';
import { createPageSchema } from '../../database/pagination';
import { idSchema, timestampSchema } from '../../http/schemas';
import { circlePlayerSchema } from '../circle/schemas';

export const messageSchema = z
  .object({
    id: idSchema,
    chatId: idSchema,
    senderId: idSchema,
    sequence: z.int().describe('Orders the messages of a chat'),
    text: z.string(),
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });

const otherPlayerSchema = circlePlayerSchema.optional().describe('Absent once the account is deleted');

const chatSchema = z
  .object({
    id: idSchema,
    otherUserId: idSchema,
    player: otherPlayerSchema,
    lastMessage: messageSchema,
    unreadCount: z.int(),
  })
  .meta({ id: 'Chat' });

export const chatPageSchema = createPageSchema('ChatPage', chatSchema);

export const threadPageSchema = z
  .object({
    chatId: idSchema.nullable().describe('Null until the first message'),
    player: otherPlayerSchema,
    canSend: z.boolean(),
    items: z.array(messageSchema).describe('Newest first'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'ThreadPage' });

export const outgoingMessageSchema = z.object({
  id: idSchema,
  recipientId: idSchema,
  text: z
    .string()
    .overwrite(normalizeMultilineText)
    .refine(isValidMessageText, `must have ${MESSAGE_TEXT_LENGTH.min} to ${MESSAGE_TEXT_LENGTH.max} characters`),
});

export const readPositionSchema = z.object({ chatId: idSchema, throughSequence: z.int().min(0) });
export const readReceiptSchema = readPositionSchema.extend({ readerId: idSchema, readAt: timestampSchema });

export type Message = z.infer<typeof messageSchema>;
export type Chat = z.infer<typeof chatSchema>;
export type ThreadPage = z.infer<typeof threadPageSchema>;
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;
export type ReadPosition = z.infer<typeof readPositionSchema>;
export type ReadReceipt = z.infer<typeof readReceiptSchema>;
