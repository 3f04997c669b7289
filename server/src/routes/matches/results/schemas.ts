import { z } from 'zod';
import { idSchema } from '../../../http/schemas';
import { sideSchema } from '../stateSchemas';

export const ratingBreakdownSchema = z
  .object({
    resultPoints: z.int(),
    goalPoints: z.int(),
    assistPoints: z.int(),
    cleanSheetPoints: z.int(),
    capPoints: z.int(),
    change: z.int(),
  })
  .meta({ id: 'RatingBreakdown' });

const playerResultSchema = z
  .object({
    userId: idSchema,
    side: sideSchema,
    goals: z.int(),
    assists: z.int(),
    cleanSheet: z.boolean(),
    ratingBefore: z.int(),
    ratingAfter: z.int(),
    breakdown: ratingBreakdownSchema.nullable().describe('Null when the match is unrated'),
  })
  .meta({ id: 'MatchPlayerResult' });

export const fullTimeSummarySchema = z
  .object({
    players: z.array(playerResultSchema).describe('Highest rating change first. Empty unless the match is finished.'),
    viewer: playerResultSchema.nullable(),
  })
  .meta({ id: 'FullTimeSummary' });

export type MatchPlayerResult = z.infer<typeof playerResultSchema>;
export type FullTimeSummary = z.infer<typeof fullTimeSummarySchema>;
