import { GUEST_NAME_LENGTH } from '@rondo/football-rules/lineup';
import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas';
import { matchSummarySchema } from '../matches/schemas';

const guestSchema = z
  .object({ name: z.string(), matchCount: z.int(), goalCount: z.int(), lastPlayedAt: timestampSchema })
  .meta({ id: 'Guest' });

const claimSchema = z
  .object({
    id: idSchema,
    guestName: z.string(),
    userId: idSchema,
    displayName: z.string(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'GuestClaim' });

export const guestListSchema = z
  .object({ guests: z.array(guestSchema).describe('Most recent first'), claims: z.array(claimSchema) })
  .meta({ id: 'GuestList' });

export const guestNameSchema = z.object({ guestName: createTextSchema(GUEST_NAME_LENGTH) });
export const claimLinkSchema = z.object({ token: z.string() });
export const tokenParamsSchema = z.object({ token: z.string().max(100) });
export const decisionSchema = z.object({ isApproved: z.boolean() });

export const claimOfferSchema = z
  .object({
    guest: guestSchema.describe('With the first name only'),
    recorderName: z.string(),
    recentMatches: z.array(matchSummarySchema),
    status: z.enum(['available', 'requested', 'ownLink']),
  })
  .meta({ id: 'ClaimOffer' });

export type Guest = z.infer<typeof guestSchema>;
export type GuestClaim = z.infer<typeof claimSchema>;
export type GuestList = z.infer<typeof guestListSchema>;
export type ClaimOffer = z.infer<typeof claimOfferSchema>;
