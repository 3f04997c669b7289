import { HALF_MINUTES_RANGE, SIDE_NAME_LENGTH, VENUE_MAX_LENGTH } from '@rondo/football-rules/match';
import { TEAM_COLOUR_PATTERN } from '@rondo/football-rules/team';
import { FIXTURE_RULINGS, FIXTURE_STAGES } from '@rondo/football-rules/tournament';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas';
import { streamSchema } from '../streams/schemas';
import {
  clockStateSchema,
  createIntegerSchema,
  formatSchema,
  lineupsSchema,
  matchEventSchema,
  matchStatusSchema,
  scoreSchema,
  sideSchema,
} from './stateSchemas';

const matchSideSchema = z
  .object({
    teamId: idSchema.nullable(),
    name: z.string(),
    shortName: z.string(),
    colours: z.array(z.string()).length(2).nullable(),
    badgeUrl: z.string().nullable(),
  })
  .meta({ id: 'MatchSide' });

export const matchFixtureSchema = z
  .object({
    id: idSchema,
    tournamentId: idSchema,
    tournamentName: z.string(),
    stage: z.enum(FIXTURE_STAGES),
    group: z.string().nullable(),
    pitch: z.int().nullable(),
    homeEntrantId: idSchema.nullable(),
    awayEntrantId: idSchema.nullable(),
    ruling: z.enum(FIXTURE_RULINGS).nullish().describe("The organiser's ruling, which replaces the match's score"),
  })
  .meta({ id: 'MatchFixture' });

const summaryFields = {
  id: idSchema,
  matchVersion: z.int(),
  format: formatSchema,
  halfMinutes: z.int(),
  status: matchStatusSchema,
  scheduledAt: timestampSchema,
  startsAt: timestampSchema.describe('The actual kick-off, or `scheduledAt` until then. Lists sort and filter by it'),
  home: matchSideSchema,
  away: matchSideSchema,
  score: scoreSchema,
  shootout: scoreSchema.nullable(),
  clockState: clockStateSchema,
  rated: z.boolean().describe('Before the final whistle: whether the current line-ups would be rated'),
  viewerCount: z.int(),
  lastHeartbeatAt: z.number().nullable().describe('Epoch milliseconds'),
  fixture: matchFixtureSchema.nullable(),
  stream: streamSchema.nullable().describe("The match's latest stream"),
  ratingChange: z.int().nullable().describe("The viewer's rating change"),
};

export const matchSummarySchema = z
  .object({ ...summaryFields, isRecorder: z.boolean().optional().describe('The viewer is the recorder') })
  .meta({ id: 'MatchSummary' });

const matchPlayerSchema = z
  .object({
    userId: idSchema,
    displayName: z.string().nullable().describe('Null for a deleted account'),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'MatchPlayer' });

const permissionsSchema = z
  .object({
    isRecorder: z.boolean(),
    isRecordingDevice: z.boolean().describe('The server accepts commands from the device that made the request'),
    canEdit: z.boolean().describe('Edit or cancel the scheduled match'),
    editableLineupSides: z.array(sideSchema),
    canTakeOver: z.boolean(),
    canReclaim: z.boolean(),
    canCorrect: z.boolean().describe('Correct the ended match, after taking it over when this is not its device'),
    canStream: z.boolean(),
    canSeePrivateDetails: z.boolean(),
  })
  .meta({ id: 'MatchPermissions' });

export const matchSchema = z
  .object({
    ...summaryFields,
    detailsVersion: z.int(),
    requiresWinner: z.boolean(),
    venue: z.string().nullable(),
    hasAvailability: z.boolean().optional().describe('The match has an invitation list that the viewer can see'),
    lineups: lineupsSchema,
    events: z.array(matchEventSchema),
    players: z.array(matchPlayerSchema),
    recorder: z.object({
      userId: idSchema,
      displayName: z.string().nullable(),
      recorderEpoch: z.int(),
      lastClientSeq: z.int(),
    }),
    permissions: permissionsSchema,
  })
  .meta({ id: 'Match' });

const sideInputSchema = z.object({
  teamId: idSchema.nullable().default(null),
  name: createTextSchema(SIDE_NAME_LENGTH),
  colours: z.array(z.string().regex(TEAM_COLOUR_PATTERN)).length(2).nullable().default(null),
});

// PostgreSQL has no year 0, which ISO 8601 allows.
export const matchTimeSchema = timestampSchema.refine(
  time => time.startsWith('2'),
  'The year must be between 2000 and 2999',
);

export const matchDetailsSchema = z
  .object({
    format: formatSchema,
    halfMinutes: createIntegerSchema(HALF_MINUTES_RANGE),
    scheduledAt: matchTimeSchema,
    venue: createTextSchema({ min: 0, max: VENUE_MAX_LENGTH }).nullable().default(null),
    home: sideInputSchema,
    away: sideInputSchema,
  })
  .refine(({ home, away }) => home.teamId === null || home.teamId !== away.teamId, {
    path: ['away', 'teamId'],
    message: 'away.teamId must differ from home.teamId',
  });

export const deviceSchema = z.object({ deviceId: idSchema });
export const deviceQuerySchema = deviceSchema.partial();
export const createMatchSchema = matchDetailsSchema.safeExtend({ id: idSchema, deviceId: idSchema });

export const MATCH_PHASES = ['upcoming', 'live', 'ended'] as const;

export const matchListQuerySchema = pageQuerySchema.extend({
  scope: z
    .enum(['mine', 'circle', 'allLive'])
    .default('mine')
    .describe("`circle` adds the viewer's connections and teams. `allLive` is everyone's live matches."),
  teamId: idSchema.optional().describe("Lists this team's matches instead of a scope"),
  phase: z.enum(MATCH_PHASES).optional(),
  from: matchTimeSchema.optional().describe('Inclusive'),
  to: matchTimeSchema.optional().describe('Exclusive'),
  order: z.enum(['asc', 'desc']).default('desc').describe('By kick-off time'),
});

export const matchPageSchema = createPageSchema('MatchPage', matchSummarySchema);

export const homeFeedSchema = z
  .object({
    live: z.array(matchSummarySchema),
    upcoming: z.array(matchSummarySchema),
    results: z.array(matchSummarySchema),
  })
  .meta({ id: 'HomeFeed' });

export type MatchSummary = z.infer<typeof matchSummarySchema>;
export type Match = z.infer<typeof matchSchema>;
export type MatchPlayer = z.infer<typeof matchPlayerSchema>;
export type MatchPermissions = z.infer<typeof permissionsSchema>;
export type MatchDetails = z.infer<typeof matchDetailsSchema>;
export type MatchPhase = (typeof MATCH_PHASES)[number];
export type MatchListQuery = z.infer<typeof matchListQuerySchema>;
export type HomeFeed = z.infer<typeof homeFeedSchema>;
