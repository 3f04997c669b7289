import { VENUE_MAX_LENGTH } from '@rondo/football-rules/match';
import { FIXTURE_OUTCOMES, FIXTURE_RULINGS, FIXTURE_STAGES } from '@rondo/football-rules/tournament';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas';
import { matchFixtureSchema, matchTimeSchema } from '../matches/schemas';
import { clockStateSchema, enteredScoreSchema, matchStatusSchema, scoreSchema } from '../matches/stateSchemas';
import { entrantIdentitySchema, tournamentSettingsSchema } from './schemas';

const fixtureSchema = z
  .object({
    id: idSchema,
    stage: z.enum(FIXTURE_STAGES),
    round: z.int().describe('From 1 in each stage'),
    indexInRound: z
      .int()
      .describe('The winners of knockout fixtures 2n and 2n + 1 meet in fixture n of the next round'),
    group: z.string().nullable(),
    scheduledAt: timestampSchema.nullable(),
    pitch: z.int().nullable(),
    homeEntrantId: idSchema.nullable(),
    awayEntrantId: idSchema.nullable(),
    ruling: z.enum(FIXTURE_RULINGS).nullable(),
    outcome: z.enum(FIXTURE_OUTCOMES).nullable(),
    winnerEntrantId: idSchema.nullable(),
    score: scoreSchema.nullable().describe('Provisional while the outcome is null'),
    shootout: scoreSchema.nullable(),
    match: z
      .object({ id: idSchema, status: matchStatusSchema, clockState: clockStateSchema, halfMinutes: z.int() })
      .nullable()
      .describe('Null until the fixture is opened, and after its match is abandoned'),
    recorder: z.object({ userId: idSchema, displayName: z.string().nullable() }).nullable(),
    canOpen: z.boolean().describe('Whether the viewer can open the fixture as a match or enter its result'),
  })
  .meta({ id: 'Fixture' });

export const fixturePageSchema = createPageSchema('FixturePage', fixtureSchema);
export const bracketSchema = z.object({ fixtures: z.array(fixtureSchema) });

export const fixtureListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'remaining', 'decided']).default('all').describe('Decided fixtures come latest first'),
  entrantId: idSchema.optional(),
});

const openFixtureSchema = matchFixtureSchema
  .extend({
    ...tournamentSettingsSchema.pick({ matchFormat: true, halfMinutes: true }).shape,
    scheduledAt: timestampSchema.nullable(),
    matchId: idSchema.nullable().describe('The scheduled match, once the fixture is opened'),
    matchVersion: z.int().nullable().optional().describe("The version of the fixture's match"),
    home: entrantIdentitySchema,
    away: entrantIdentitySchema,
  })
  .meta({ id: 'OpenFixture' });

export const openFixturesSchema = z.object({ fixtures: z.array(openFixtureSchema) });

export const fixtureMatchDetailsSchema = z.object({
  scheduledAt: matchTimeSchema.optional().describe("Ignored where the tournament's schedule has booked a pitch"),
  venue: createTextSchema({ min: 1, max: VENUE_MAX_LENGTH }).optional(),
});

export const offlineFixtureMatchSchema = fixtureMatchDetailsSchema.extend({
  id: idSchema.describe("The match's id"),
  deviceId: idSchema,
  homeEntrantId: idSchema,
  awayEntrantId: idSchema,
});

const expectedSidesSchema = fixtureSchema
  .pick({ homeEntrantId: true, awayEntrantId: true })
  .optional()
  .describe('The entrants that the user saw. The request is refused if the fixture has others');

export const fixtureMatchSchema = z.object({ matchId: idSchema });
export const fixtureResultSchema = z.object({
  score: enteredScoreSchema,
  shootout: enteredScoreSchema.nullable().default(null),
  sides: expectedSidesSchema,
});
export const fixtureRulingSchema = fixtureSchema.pick({ ruling: true }).extend({ sides: expectedSidesSchema });
export const fixtureRecorderSchema = z.object({ userId: idSchema.nullable().describe('Null for the organiser') });

export type FixtureView = z.infer<typeof fixtureSchema>;
export type FixtureListQuery = z.infer<typeof fixtureListQuerySchema>;
export type OpenFixture = z.infer<typeof openFixtureSchema>;
export type FixtureMatchDetails = z.infer<typeof fixtureMatchDetailsSchema>;
export type OfflineFixtureMatch = z.infer<typeof offlineFixtureMatchSchema>;
export type FixtureResult = z.infer<typeof fixtureResultSchema>;
export type FixtureRulingInput = z.infer<typeof fixtureRulingSchema>;
