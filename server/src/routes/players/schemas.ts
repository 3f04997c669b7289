import { z } from 'zod';
import { createPageSchema } from '../../database/pagination';
import { idSchema, positionSchema, timestampSchema } from '../../http/schemas';
import { badgeKindSchema, badgeSchema } from '../badges/schemas';
import { ratingBreakdownSchema } from '../matches/results/schemas';
import { matchSummarySchema } from '../matches/schemas';
import { ranksSchema } from '../rankings/schemas';

const outcomeSchema = z.enum(['win', 'draw', 'loss']);

export const playerSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  position: positionSchema,
  city: z.string(),
  rating: z.int(),
  lookingForGame: z.boolean(),
});

export const playerProfileSchema = playerSummarySchema
  .extend({
    team: z.object({ id: idSchema, name: z.string() }).nullable(),
    trend: z.int().describe('The latest rating change'),
    ranks: ranksSchema,
    form: z.array(outcomeSchema).describe('The last five outcomes, oldest first'),
    badges: z.array(badgeSchema),
  })
  .meta({ id: 'PlayerProfile' });

const playerMatchSchema = z
  .object({
    match: matchSummarySchema,
    outcome: outcomeSchema,
    goals: z.int(),
    assists: z.int(),
    cleanSheet: z.boolean(),
    breakdown: ratingBreakdownSchema.nullable().describe('Null for an unrated match'),
  })
  .meta({ id: 'PlayerMatch' });

export const playerMatchPageSchema = createPageSchema('PlayerMatchPage', playerMatchSchema);

const assistPartnerSchema = z
  .object({ userId: idSchema, displayName: z.string(), photoUrl: z.string().nullable(), goalCount: z.int() })
  .meta({ id: 'AssistPartner' });

const ratingPointSchema = z
  .object({ playedAt: timestampSchema, rating: z.int().describe('After the match'), change: z.int() })
  .meta({ id: 'RatingPoint' });

export const playerInsightsSchema = z
  .object({
    matchCount: z.int(),
    winCount: z.int(),
    drawCount: z.int(),
    lossCount: z.int(),
    goals: z.int(),
    assists: z.int(),
    cleanSheets: z.int(),
    golazos: z.int(),
    ratingHistory: z.array(ratingPointSchema).describe('The last 20 rated matches, oldest first'),
    recentGoals: z.array(z.int()).describe('The goals in each of the last 12 matches, oldest first'),
    bestAssistPartner: assistPartnerSchema.nullable(),
  })
  .meta({ id: 'PlayerInsights' });

export const matchProgressSchema = z
  .object({
    ranks: z
      .object({ before: ranksSchema, after: ranksSchema })
      .nullable()
      .describe("Null when the match is unrated, or a later match has changed the player's rating"),
    earnedBadgeKinds: z.array(badgeKindSchema),
  })
  .meta({ id: 'MatchProgress' });

export type PlayerProfile = z.infer<typeof playerProfileSchema>;
export type PlayerMatch = z.infer<typeof playerMatchSchema>;
export type PlayerInsights = z.infer<typeof playerInsightsSchema>;
export type AssistPartner = z.infer<typeof assistPartnerSchema>;
export type MatchProgress = z.infer<typeof matchProgressSchema>;
