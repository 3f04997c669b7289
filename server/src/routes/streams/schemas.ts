import {
  STREAM_PRIVACIES,
  STREAM_STATUSES,
  STREAM_TITLE_LENGTH,
  STREAM_TITLE_PATTERN,
} from '@rondo/football-rules/stream';
import { z } from 'zod';
import { STREAM_ERROR_CODES } from '../../gateways/streamGateway';
import { createTextSchema, idSchema } from '../../http/schemas';

const oauthValueSchema = z.string().min(1).max(1024);

export const youtubeAccountSchema = z
  .object({
    isAvailable: z.boolean().describe('False when the server has no Google credentials'),
    channelTitle: z.string().nullable().describe('Null when no channel is connected'),
    problem: z.enum(STREAM_ERROR_CODES).nullable().describe('Why the channel cannot stream now'),
  })
  .meta({ id: 'YouTubeAccount' });

export const authorizationSchema = z.object({ authorizationUrl: z.string() });
export const authorizationResultSchema = z.object({ state: oauthValueSchema, code: oauthValueSchema });

export const streamSchema = z
  .object({ id: idSchema, broadcasterId: idSchema, status: z.enum(STREAM_STATUSES), watchUrl: z.string().nullable() })
  .meta({ id: 'StreamSession' });

export const ingestSchema = z
  .object({ stream: streamSchema, ingestUrl: z.string().describe('Contains the stream key') })
  .meta({ id: 'StreamIngest' });

export const startStreamSchema = z.object({
  title: createTextSchema(STREAM_TITLE_LENGTH).regex(STREAM_TITLE_PATTERN, 'must not contain < or >'),
  privacy: z.enum(STREAM_PRIVACIES).default('unlisted'),
});

export type YouTubeAccount = z.infer<typeof youtubeAccountSchema>;
export type AuthorizationResult = z.infer<typeof authorizationResultSchema>;
export type Stream = z.infer<typeof streamSchema>;
export type StreamIngest = z.infer<typeof ingestSchema>;
export type StartStreamInput = z.infer<typeof startStreamSchema>;
