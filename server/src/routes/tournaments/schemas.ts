import { HALF_MINUTES_RANGE } from '@rondo/football-rules/match';
import {
  DELAY_MINUTES_RANGE,
  ENTRANT_NAME_LENGTH,
  FORM_RESULTS,
  GROUPS_COUNT_RANGE,
  LEGS_RANGE,
  PITCH_COUNT_RANGE,
  POINTS_DRAW_RANGE,
  POINTS_WIN_RANGE,
  SLOT_MINUTES_RANGE,
  TEAM_COUNT_RANGE,
  TOURNAMENT_FORMATS,
  TOURNAMENT_NAME_LENGTH,
  TOURNAMENT_STATUSES,
  WITHDRAWAL_POLICIES,
} from '@rondo/football-rules/tournament';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas';
import { matchTimeSchema } from '../matches/schemas';
import { createIntegerSchema, formatSchema } from '../matches/stateSchemas';

const scheduleSchema = z.object({
  startsAt: matchTimeSchema,
  pitchCount: createIntegerSchema(PITCH_COUNT_RANGE),
  slotMinutes: createIntegerSchema(SLOT_MINUTES_RANGE),
});

export const tournamentSettingsSchema = z.object({
  name: createTextSchema(TOURNAMENT_NAME_LENGTH),
  format: z.enum(TOURNAMENT_FORMATS),
  teamCount: createIntegerSchema(TEAM_COUNT_RANGE).describe('Planned in a draft; generating fixtures sets it'),
  groupsCount: createIntegerSchema(GROUPS_COUNT_RANGE).default(1),
  legs: createIntegerSchema(LEGS_RANGE).default(1),
  pointsWin: createIntegerSchema(POINTS_WIN_RANGE).default(3),
  pointsDraw: createIntegerSchema(POINTS_DRAW_RANGE).default(1),
  matchFormat: formatSchema,
  halfMinutes: createIntegerSchema(HALF_MINUTES_RANGE),
  schedule: scheduleSchema.nullable().default(null),
});

export const tournamentNameSchema = tournamentSettingsSchema.pick({ name: true });

export const entrantIdentitySchema = z.object({
  id: idSchema,
  teamId: idSchema.nullable().describe('Null for a name-only team'),
  name: z.string(),
  shortName: z.string().nullable(),
  colours: z.array(z.string()).length(2),
  badgeUrl: z.string().nullable(),
});

const entrantSchema = entrantIdentitySchema
  .extend({
    group: z.string().nullable(),
    withdrawalPolicy: z.enum(WITHDRAWAL_POLICIES).nullable(),
    canDetach: z.boolean().describe('Whether the viewer, as a captain, can take their team out'),
  })
  .meta({ id: 'Entrant' });

const summaryShape = {
  id: idSchema,
  status: z.enum(TOURNAMENT_STATUSES),
  isOrganiser: z.boolean(),
  fixtureCount: z.int().describe('Without byes'),
  decidedFixtureCount: z.int(),
};

const tournamentSummarySchema = tournamentSettingsSchema
  .pick({ name: true, format: true, teamCount: true, matchFormat: true })
  .extend({ ...summaryShape, startsAt: timestampSchema.nullable(), championName: z.string().nullable() })
  .meta({ id: 'TournamentSummary' });

export const tournamentPageSchema = createPageSchema('TournamentPage', tournamentSummarySchema);
export const tournamentListQuerySchema = pageQuerySchema.extend({ scope: z.enum(['mine', 'all']).default('mine') });

export const tournamentSchema = tournamentSettingsSchema
  .extend({
    ...summaryShape,
    organiserId: idSchema.nullable().describe('Null when nobody could succeed a deleted organiser'),
    organiserName: z.string().nullable(),
    hasStarted: z.boolean().describe('Whether a fixture has kicked off or has a ruling'),
    knockoutRoundCount: z.int(),
    championEntrantId: idSchema.nullable(),
    entrants: z.array(entrantSchema).describe('In seeding order'),
  })
  .meta({ id: 'Tournament' });

export const entrantParamsSchema = z.object({ id: idSchema, entrantId: idSchema });

export const newEntrantsSchema = z.object({
  entrants: z
    .array(z.union([z.object({ teamId: idSchema }), z.object({ name: createTextSchema(ENTRANT_NAME_LENGTH) })]))
    .min(1)
    .max(TEAM_COUNT_RANGE.max),
});

export const entrantOrderSchema = z.object({ entrantIds: z.array(idSchema).max(TEAM_COUNT_RANGE.max) });
export const withdrawalSchema = z.object({
  policy: z.enum(WITHDRAWAL_POLICIES).nullable().describe('Null reinstates'),
});
export const delaySchema = z.object({ minutes: createIntegerSchema(DELAY_MINUTES_RANGE) });

const tableRowSchema = z
  .object({
    entrantId: idSchema,
    position: z.int(),
    isTied: z.boolean(),
    isQualifying: z.boolean(),
    played: z.int(),
    won: z.int(),
    drawn: z.int(),
    lost: z.int(),
    goalsFor: z.int(),
    goalsAgainst: z.int(),
    goalDifference: z.int(),
    points: z.int(),
    form: z.array(z.enum(FORM_RESULTS)),
    liveScore: z.object({ goalsFor: z.int(), goalsAgainst: z.int() }).nullable(),
  })
  .meta({ id: 'StandingsRow' });

const tableSchema = z
  .object({
    group: z.string().nullable(),
    isComplete: z.boolean(),
    rows: z.array(tableRowSchema),
    ties: z.array(z.object({ entrantIds: z.array(idSchema), isDecisive: z.boolean() })),
  })
  .meta({ id: 'StandingsTable' });

export const standingsSchema = z.object({ tables: z.array(tableSchema) });

const scorerSchema = z
  .object({
    entrantId: idSchema,
    userId: idSchema.nullable().describe('Null for a guest'),
    name: z.string().nullable().describe('Null for a deleted player'),
    photoUrl: z.string().nullable(),
    goals: z.int(),
    assists: z.int(),
  })
  .meta({ id: 'TournamentScorer' });

export const scorersSchema = z.object({ scorers: z.array(scorerSchema) });

export type TournamentSettings = z.infer<typeof tournamentSettingsSchema>;
export type Tournament = z.infer<typeof tournamentSchema>;
export type TournamentSummary = z.infer<typeof tournamentSummarySchema>;
export type TournamentListQuery = z.infer<typeof tournamentListQuerySchema>;
export type NewEntrant = z.infer<typeof newEntrantsSchema>['entrants'][number];
export type Scorer = z.infer<typeof scorerSchema>;
export type EntrantIdentity = z.infer<typeof entrantIdentitySchema>;
