import {
  ADDED_MINUTES_RANGE,
  HALF_MINUTES_RANGE,
  MAX_ADDED_MINUTE,
  MAX_COMMAND_BATCH_SIZE,
  MAX_ELAPSED_SEC,
} from '@rondo/football-rules/match';
import { z } from 'zod';
import { errorBodySchema } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { matchUpdateSchema } from './realtime/schemas';
import { matchSchema } from './schemas';
import {
  createIntegerSchema,
  enteredScoreSchema,
  eventDetailsSchema,
  lineupSchema,
  lineupsSchema,
  localIdSchema,
  periodSchema,
  sideSchema,
} from './stateSchemas';

const MAX_TIMESTAMP = Date.UTC(2200, 0);
const counterSchema = z.int32().min(1);

const envelopeSchema = z.object({
  id: idSchema,
  clientSeq: counterSchema,
  clientTimestamp: z.number().min(0).max(MAX_TIMESTAMP).describe('Epoch milliseconds'),
  period: periodSchema,
  elapsedSec: z.int().min(0).max(MAX_ELAPSED_SEC),
});

const eventFields = {
  details: eventDetailsSchema,
  occurredAt: z
    .object({
      minute: createIntegerSchema({ min: 1, max: 2 * HALF_MINUTES_RANGE.max }),
      addedMinute: createIntegerSchema({ min: 0, max: MAX_ADDED_MINUTE }),
    })
    .optional(),
};

const matchCommandSchema = z
  .discriminatedUnion('kind', [
    envelopeSchema.extend({
      kind: z.enum(['endFirstHalf', 'startSecondHalf', 'finish', 'abandon', 'pauseClock', 'resumeClock', 'noop']),
    }),
    envelopeSchema.extend({ kind: z.literal('kickOff'), lineups: lineupsSchema }),
    envelopeSchema.extend({ kind: z.literal('setAddedTime'), addedMinutes: createIntegerSchema(ADDED_MINUTES_RANGE) }),
    envelopeSchema.extend({ kind: z.literal('recordEvent'), ...eventFields }),
    envelopeSchema.extend({ kind: z.literal('editEvent'), targetEventId: localIdSchema, ...eventFields }),
    envelopeSchema.extend({ kind: z.literal('undoEvent'), targetEventId: localIdSchema }),
    envelopeSchema.extend({
      kind: z.literal('changeLineup'),
      side: sideSchema,
      lineup: lineupSchema.nullable(),
    }),
    envelopeSchema.extend({ kind: z.literal('recordShootout'), shootout: enteredScoreSchema.nullable() }),
    envelopeSchema.extend({
      kind: z.literal('enterResult'),
      score: enteredScoreSchema,
      shootout: enteredScoreSchema.nullable(),
    }),
  ])
  .meta({ id: 'MatchCommand' });

export const commandBatchSchema = z.object({
  deviceId: idSchema,
  recorderEpoch: counterSchema,
  baseVersion: z.int32().optional().describe('The matchVersion that the client holds, which allows a shorter response'),
  commands: z.array(matchCommandSchema).min(1).max(MAX_COMMAND_BATCH_SIZE),
});

const rejectionSchema = z.object({ commandId: idSchema, error: errorBodySchema });

export const commandBatchResultSchema = z
  .object({
    rejection: rejectionSchema.nullable().describe('The first command that was not stored. Earlier ones are stored.'),
    match: matchSchema.nullable().describe('Null when `update` is set'),
    update: matchUpdateSchema.nullable().describe('The change since `baseVersion`'),
  })
  .meta({ id: 'CommandBatchResult' });

export type CommandBatch = z.infer<typeof commandBatchSchema>;
export type CommandRejection = z.infer<typeof rejectionSchema>;
