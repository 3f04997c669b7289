import { CITY_NAME_LENGTH, DISPLAY_NAME_LENGTH } from '@rondo/football-rules/input';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination';
import { positionSchema } from '../../http/schemas';
import { countryCodeSchema } from '../cities/schemas';
import { playerSummarySchema } from '../players/schemas';

const relationshipSchema = z
  .enum(['self', 'none', 'request_sent', 'request_received', 'connected', 'blocked'])
  .meta({ id: 'Relationship', description: 'From the viewer’s side. Being blocked or declined is not revealed' });

export const circlePlayerSchema = playerSummarySchema
  .extend({ relationship: relationshipSchema })
  .meta({ id: 'CirclePlayer' });

export const circlePlayerPageSchema = createPageSchema('CirclePlayerPage', circlePlayerSchema);

export const rivalSchema = z
  .object({ player: circlePlayerSchema, winCount: z.int(), drawCount: z.int(), lossCount: z.int() })
  .meta({ id: 'Rival', description: 'An opponent, with the viewer’s record against them' });

export const circleQuerySchema = pageQuerySchema.extend({
  group: z.enum(['connections', 'requests_received', 'requests_sent', 'teammates', 'nearby', 'blocked']),
});

export const playerSearchSchema = pageQuerySchema.extend({
  query: z.string().max(DISPLAY_NAME_LENGTH.max).optional().describe('The start of any words of the name'),
  city: z.string().trim().max(CITY_NAME_LENGTH.max).optional(),
  cityId: z.coerce.number().int().optional(),
  country: countryCodeSchema.optional().describe('The country of `city`; the viewer’s by default'),
  position: positionSchema.optional(),
  lookingForGame: z.enum(['true']).optional(),
});

export type Relationship = z.infer<typeof relationshipSchema>;
export type CirclePlayer = z.infer<typeof circlePlayerSchema>;
export type Rival = z.infer<typeof rivalSchema>;
export type CircleQuery = z.infer<typeof circleQuerySchema>;
export type PlayerSearch = z.infer<typeof playerSearchSchema>;
