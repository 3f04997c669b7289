import { PLAYER_POSITIONS } from '@rondo/football-rules/input';
import { z } from 'zod';
import { formatSchema, scoreSchema, sideSchema } from '../../src/routes/matches/stateSchemas';

const playerSchema = z.object({ name: z.string(), shirtNumber: z.int(), position: z.enum(PLAYER_POSITIONS) });
const teamSchema = z.object({ name: z.string(), starters: z.array(playerSchema), bench: z.array(playerSchema) });

const eventTimeSchema = z.object({ side: sideSchema, period: z.int(), minute: z.int(), addedMinute: z.int() });
const eventSchema = z.discriminatedUnion('type', [
  eventTimeSchema.extend({
    type: z.enum(['goal', 'own_goal', 'penalty', 'yellow', 'second_yellow', 'red']),
    playerShirtNumber: z.int(),
  }),
  eventTimeSchema.extend({
    type: z.literal('substitution'),
    offShirtNumber: z.int(),
    onShirtNumber: z.int(),
    halfTime: z.boolean().optional(),
  }),
]);

const matchSchema = z.object({
  id: z.string(),
  format: formatSchema,
  halfMinutes: z.int(),
  extraTime: z.boolean(),
  finalScore: scoreSchema,
  shootoutScore: scoreSchema.nullable(),
  home: teamSchema,
  away: teamSchema,
  events: z.array(eventSchema),
});

export const matchesFileSchema = z.array(matchSchema);

export type SourceMatch = z.infer<typeof matchSchema>;
export type SourceEvent = z.infer<typeof eventSchema>;
