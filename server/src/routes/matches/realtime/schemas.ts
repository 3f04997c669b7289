import { z } from 'zod';
import { idSchema } from '../../../http/schemas';
import { clockStateSchema, matchEventSchema, matchStatusSchema, scoreSchema } from '../stateSchemas';

// No event carries a name or the venue, so one serialised payload serves every viewer.

export const matchUpdateSchema = z
  .object({
    id: idSchema,
    matchVersion: z.int(),
    previousVersion: z.int().describe('The version that `events` applies to'),
    detailsVersion: z.int().describe('A value that differs from the stored match requires a refetch'),
    status: matchStatusSchema,
    score: scoreSchema,
    shootout: scoreSchema.nullable(),
    clockState: clockStateSchema,
    firstEventIndex: z.int(),
    events: z.array(matchEventSchema).describe('Replaces the events from `firstEventIndex` onwards'),
    lastClientSeq: z.int(),
    lastHeartbeatAt: z.number().nullable(),
  })
  .meta({ id: 'MatchUpdate' });

export const serverEventSchemas = {
  'match:updated': matchUpdateSchema,
  'match:cancelled': z.object({ id: idSchema }),
  'match:heartbeat': z.object({ id: idSchema, lastHeartbeatAt: z.number() }),
  'match:viewerCount': z.object({ id: idSchema, viewerCount: z.int() }),
};

export type MatchUpdate = z.infer<typeof matchUpdateSchema>;
