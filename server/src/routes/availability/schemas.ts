import { GUEST_NAME_LENGTH } from '@rondo/football-rules/lineup';
import { INVITATION_STATUSES, MAX_INVITATION_COUNT, REPLIES } from '@rondo/football-rules/weeklyGame';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination';
import { createTextSchema, idParamsSchema, idSchema, positionSchema } from '../../http/schemas';
import { matchSummarySchema, matchTimeSchema } from '../matches/schemas';

const statusSchema = z.enum(INVITATION_STATUSES);

const invitationSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable().describe('Null for a guest'),
    name: z.string(),
    photoUrl: z.string().nullable(),
    position: positionSchema,
    rating: z.int(),
    status: statusSchema,
  })
  .meta({ id: 'Invitation' });

export const availabilitySchema = z
  .object({
    playerLimit: z.int(),
    isOpen: z.boolean().describe("Players in the organiser's city who are looking for a game can join"),
    invitations: z.array(invitationSchema).describe('In the order of their replies'),
  })
  .meta({ id: 'Availability' });

export const playAgainSchema = z.object({ scheduledAt: matchTimeSchema });
export const nextMatchSchema = z.object({ matchId: idSchema, isNew: z.boolean() }).meta({ id: 'NextMatch' });

export const settingsSchema = z.object({ playerLimit: z.int(), isOpen: z.boolean() }).partial();
export const replySchema = z.object({ reply: z.enum(REPLIES) });
export const invitationParamsSchema = idParamsSchema.extend({ invitationId: idSchema });
export const inviteesSchema = z.object({
  userIds: z.array(idSchema).max(MAX_INVITATION_COUNT).default([]),
  guestNames: z.array(createTextSchema(GUEST_NAME_LENGTH)).max(MAX_INVITATION_COUNT).default([]),
});

const splitSideSchema = z.object({ averageRating: z.number(), players: z.array(invitationSchema) });
const splitSchema = z
  .object({
    home: splitSideSchema,
    away: splitSideSchema,
    odds: z.object({ homeWinPct: z.int(), drawPct: z.int(), awayWinPct: z.int() }),
  })
  .meta({ id: 'Split' });
export const splitListSchema = z.object({ splits: z.array(splitSchema).describe('Closest first') });

const invitationIdsSchema = z.array(idSchema).min(1).max(MAX_INVITATION_COUNT);
export const splitChoiceSchema = z.object({ home: invitationIdsSchema, away: invitationIdsSchema });

export const gameListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['invited', 'open']).describe("The viewer's invitations, or the matches with open spots in their city"),
});

const gameSchema = z
  .object({
    match: matchSummarySchema,
    venue: z.string().nullable(),
    organiserName: z.string(),
    playerLimit: z.int(),
    inCount: z.int(),
    ownStatus: statusSchema.nullable(),
  })
  .meta({ id: 'Game' });
export const gamePageSchema = createPageSchema('GamePage', gameSchema);

export const serverEventSchemas = { 'availability:changed': z.object({ id: idSchema }) };

export type Availability = z.infer<typeof availabilitySchema>;
export type NextMatch = z.infer<typeof nextMatchSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Invitees = z.infer<typeof inviteesSchema>;
export type Split = z.infer<typeof splitSchema>;
export type SplitChoice = z.infer<typeof splitChoiceSchema>;
export type Game = z.infer<typeof gameSchema>;
export type GameListQuery = z.infer<typeof gameListQuerySchema>;
