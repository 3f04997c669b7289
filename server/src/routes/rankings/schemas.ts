import { z } from 'zod';
import { pageQuerySchema } from '../../database/pagination';
import { idSchema, positionSchema } from '../../http/schemas';

export const rankingQuerySchema = pageQuerySchema.extend({
  start: z
    .enum(['top', 'me'])
    .default('top')
    .describe('Where a page without a cursor starts: at rank 1, or a few rows above the signed-in player'),
});

const rankingEntrySchema = z
  .object({
    rank: z.int(),
    userId: idSchema,
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    position: positionSchema,
    teamName: z.string().nullable(),
    rating: z.int(),
    trend: z.int().describe('The latest rating change'),
  })
  .meta({ id: 'RankingEntry' });

export const rankingPageSchema = z
  .object({
    items: z.array(rankingEntrySchema),
    previousCursor: z.string().nullable(),
    nextCursor: z.string().nullable(),
    scopeName: z.string().nullable().describe('The name of the country or city'),
    playerCount: z.int(),
    ownEntry: rankingEntrySchema,
    pointsBehind: z.int().nullable().describe('The gap to the player one rank above; null at rank 1'),
  })
  .meta({ id: 'RankingPage' });

export const ranksSchema = z
  .object({ global: z.int(), country: z.int(), city: z.int(), friends: z.int() })
  .meta({ id: 'PlayerRanks' });

export type RankingQuery = z.infer<typeof rankingQuerySchema>;
export type RankingEntry = z.infer<typeof rankingEntrySchema>;
export type RankingPage = z.infer<typeof rankingPageSchema>;
export type Ranks = z.infer<typeof ranksSchema>;
