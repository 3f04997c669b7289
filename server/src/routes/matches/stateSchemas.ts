import { GUEST_NAME_LENGTH, MATCH_FORMATS, SHIRT_NUMBER_RANGE, SIDES } from '@rondo/football-rules/lineup';
import {
  CARD_COLOURS,
  GOAL_COUNT_RANGE,
  GOAL_TAGS,
  MATCH_STATUSES,
  PENALTY_RESULTS,
  PERIOD_ACTIONS,
} from '@rondo/football-rules/match';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas';

// The rules validate a line-up and name the problem. This only bounds the work that they are given.
const MAX_PARTICIPANT_COUNT = 50;

export function createIntegerSchema(range: { min: number; max: number }): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

export const formatSchema = z.literal(MATCH_FORMATS);
export const sideSchema = z.enum(SIDES);
export const matchStatusSchema = z.enum(MATCH_STATUSES);
export const periodSchema = z.literal([1, 2]);
/** A participant id or an event id. */
export const localIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const scoreSchema = z.object({ home: z.int(), away: z.int() });
export const enteredScoreSchema = z.object({
  home: createIntegerSchema(GOAL_COUNT_RANGE),
  away: createIntegerSchema(GOAL_COUNT_RANGE),
});

export const clockStateSchema = z
  .object({
    period: periodSchema,
    startedAt: z.number().nullable().describe('Epoch milliseconds; null while the clock is stopped'),
    elapsedSec: z.int(),
    addedMinutes: z.int(),
  })
  .meta({ id: 'ClockState' });

const participantSchema = z.object({
  participantId: localIdSchema,
  userId: idSchema.nullable(),
  guestName: createTextSchema(GUEST_NAME_LENGTH).nullable(),
  shirtNumber: createIntegerSchema(SHIRT_NUMBER_RANGE).nullable(),
  starter: z.boolean(),
  slot: z.int().nullable(),
  claimed: z.boolean().optional().describe('The user played as a guest and is not rated. Ignored in requests'),
});

export const lineupSchema = z
  .object({ formation: z.string().max(20), participants: z.array(participantSchema).max(MAX_PARTICIPANT_COUNT) })
  .meta({ id: 'Lineup' });

export const lineupsSchema = z.object({
  home: lineupSchema.nullable(),
  away: lineupSchema.nullable(),
});

const playerIdSchema = localIdSchema.nullable();

const goalSchema = z.object({
  type: z.literal('goal'),
  side: sideSchema,
  playerId: playerIdSchema,
  assistId: playerIdSchema,
  tags: z.array(z.enum(GOAL_TAGS)).max(GOAL_TAGS.length),
  golazo: z.boolean(),
});
const penaltySchema = z.object({
  type: z.literal('penalty'),
  side: sideSchema,
  playerId: playerIdSchema,
  penaltyResult: z.enum(PENALTY_RESULTS),
});
const cardSchema = z.object({
  type: z.literal('card'),
  side: sideSchema,
  playerId: playerIdSchema,
  cardColour: z.enum(CARD_COLOURS),
});
const subSchema = z.object({ type: z.literal('sub'), side: sideSchema, offId: playerIdSchema, onId: playerIdSchema });

export const eventDetailsSchema = z
  .discriminatedUnion('type', [goalSchema, penaltySchema, cardSchema, subSchema])
  .meta({ id: 'EventDetails' });

const eventMetadata = {
  id: z.string(),
  logIndex: z.int(),
  createdAt: z.number().describe('Epoch milliseconds'),
  minute: z.int().nullable(),
  addedMinute: z.int(),
  undone: z.boolean(),
};

export const matchEventSchema = z
  .discriminatedUnion('type', [
    goalSchema.extend(eventMetadata),
    penaltySchema.extend(eventMetadata),
    cardSchema.extend(eventMetadata),
    subSchema.extend(eventMetadata),
    z.object({
      type: z.literal('period'),
      periodAction: z.enum(PERIOD_ACTIONS),
      clockBefore: clockStateSchema,
      ...eventMetadata,
    }),
  ])
  .meta({ id: 'MatchEvent' });
