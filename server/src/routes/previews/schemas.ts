import { SIDES } from '@rondo/football-rules/lineup';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas';
import { formSchema } from '../teams/schemas';

const sideSchema = z.enum(SIDES);

const reasonSchema = z
  .object({
    kind: z.enum([
      'recentGoals',
      'recentAssists',
      'recentCleanSheets',
      'recentWins',
      'scoringStreak',
      'cleanSheetStreak',
      'winStreak',
      'headToHeadGoals',
      'ratingGain',
      'nearGoalHunter',
      'nearCleanSheetGuardian',
      'nearStreakMaster',
      'nearEliteRating',
      'matchesPlayed',
      'noHistory',
      'guest',
    ]),
    count: z.int().describe('The figure that the kind names: goals, clean sheets, consecutive matches, points'),
    matchCount: z.int().describe('How many matches the figure covers'),
  })
  .meta({ id: 'SpotlightReason' });

const factSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('headToHead'), homeWinCount: z.int(), drawCount: z.int(), awayWinCount: z.int() }),
    z.object({ kind: z.enum(['lastMeeting', 'averageRating']), home: z.int(), away: z.int() }),
    z.object({
      kind: z.enum(['winStreak', 'unbeatenStreak', 'lossStreak', 'homeWins', 'cleanSheets', 'goalsScored']),
      side: sideSchema,
      count: z.int(),
      matchCount: z.int(),
    }),
    z.object({ kind: z.enum(['firstMeeting', 'littleHistory']) }),
  ])
  .meta({ id: 'PreviewFact' });

const storedSpotlightSchema = z.object({
  side: sideSchema,
  playerId: z.string().describe('A participant id, or a roster member id for a side without a line-up'),
  userId: idSchema.nullable(),
  reason: reasonSchema,
});

export const previewContentSchema = z.object({
  homeWinPct: z.int(),
  drawPct: z.int(),
  awayWinPct: z.int(),
  form: z.object({ home: formSchema, away: formSchema }),
  unannouncedSides: z.array(sideSchema).describe('The sides that had no line-up'),
  spotlights: z.array(storedSpotlightSchema),
  facts: z.array(factSchema),
});

const spotlightSchema = storedSpotlightSchema
  .extend({
    name: z.string().nullable().describe('Null for a deleted account and for an anonymous guest'),
    shirtNumber: z.int().nullable(),
    photoUrl: z.string().nullable(),
    rating: z.int().nullable(),
  })
  .meta({ id: 'Spotlight' });

export const previewSchema = previewContentSchema
  .extend({
    matchId: idSchema,
    spotlights: z.array(spotlightSchema),
    generatedAt: timestampSchema,
    canRegenerateAt: timestampSchema,
    isOutdated: z.boolean().describe('Whether the line-ups, teams or format have changed since generatedAt'),
  })
  .meta({ id: 'Preview' });

export const previewLookupSchema = z.object({ preview: previewSchema.nullable() }).meta({ id: 'PreviewLookup' });

export type SpotlightReason = z.infer<typeof reasonSchema>;
export type PreviewFact = z.infer<typeof factSchema>;
export type StoredSpotlight = z.infer<typeof storedSpotlightSchema>;
export type Spotlight = z.infer<typeof spotlightSchema>;
export type PreviewContent = z.infer<typeof previewContentSchema>;
export type Preview = z.infer<typeof previewSchema>;
