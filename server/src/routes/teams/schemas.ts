import { GUEST_NAME_LENGTH, SHIRT_NUMBER_RANGE } from '@rondo/football-rules/lineup';
import {
  normalizeShortName,
  TEAM_COLOUR_PATTERN,
  TEAM_NAME_LENGTH,
  TEAM_ROLES,
  TEAM_SHORT_NAME_LENGTH,
} from '@rondo/football-rules/team';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination';
import { createTextSchema, idSchema, positionSchema, timestampSchema } from '../../http/schemas';
import { cityChoiceSchema } from '../cities/schemas';
import { teamSummarySchema } from './summaries';

const roleSchema = z.enum(TEAM_ROLES).meta({ id: 'TeamRole' });
const shirtNumberSchema = z.int().min(SHIRT_NUMBER_RANGE.min).max(SHIRT_NUMBER_RANGE.max).nullable();

export const teamInputSchema = z.object({
  name: createTextSchema(TEAM_NAME_LENGTH),
  shortName: z.string().overwrite(normalizeShortName).min(TEAM_SHORT_NAME_LENGTH.min).max(TEAM_SHORT_NAME_LENGTH.max),
  colours: z.array(z.string().regex(TEAM_COLOUR_PATTERN).toUpperCase()).length(2),
  location: cityChoiceSchema,
});

export const teamBadgeSchema = z.object({ badgeUrl: z.string().max(200).nullable() });

const memberSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable(),
    guestName: z.string().nullable(),
    name: z.string().describe("The player's or guest's name; outside the team, only a guest's first name"),
    photoUrl: z.string().nullable(),
    rating: z.int().nullable(),
    position: positionSchema,
    shirtNumber: shirtNumberSchema,
    role: roleSchema,
  })
  .meta({ id: 'TeamMember' });

const lastLineupSchema = z.object({
  formation: z.string(),
  entries: z.array(z.object({ memberId: idSchema, slot: z.int().nullable() })),
});

export const teamSchema = teamSummarySchema
  .extend({
    country: z.string(),
    cityId: z.int().nullable(),
    ownerId: idSchema.nullable().describe('Null for a read-only team, which has no registered member'),
    viewerRole: roleSchema.nullable(),
    members: z.array(memberSchema),
    lastLineup: lastLineupSchema.nullable(),
  })
  .meta({ id: 'Team' });

export const formSchema = z.array(z.enum(['win', 'draw', 'loss'])).describe('The latest outcomes, oldest first');

export const teamStatisticsSchema = z
  .object({
    matchCount: z.int(),
    winCount: z.int(),
    drawCount: z.int(),
    lossCount: z.int(),
    goalsFor: z.int(),
    goalsAgainst: z.int(),
    form: formSchema,
    topScorers: z.array(z.object({ memberId: idSchema, goals: z.int(), assists: z.int(), matchCount: z.int() })),
  })
  .meta({ id: 'TeamStatistics' });

export const ownTeamPageSchema = createPageSchema(
  'OwnTeamPage',
  teamSummarySchema.extend({ viewerRole: roleSchema, memberCount: z.int() }).meta({ id: 'OwnTeam' }),
);

export const teamSearchSchema = pageQuerySchema.extend({ query: z.string().max(TEAM_NAME_LENGTH.max) });
export const teamSearchPageSchema = createPageSchema('TeamSearchPage', teamSummarySchema);

export const memberParamsSchema = z.object({ id: idSchema, memberId: idSchema });

const memberDetailsSchema = z.object({ position: positionSchema, shirtNumber: shirtNumberSchema }).partial();
const guestNameSchema = createTextSchema(GUEST_NAME_LENGTH);

export const newMemberSchema = z.union([
  memberDetailsSchema.extend({ userId: idSchema }).strict(),
  memberDetailsSchema.extend({ guestName: guestNameSchema }).strict(),
]);

export const memberChangesSchema = memberDetailsSchema.extend({
  role: roleSchema.optional(),
  guestName: guestNameSchema.optional(),
});

export const inviteParamsSchema = z.object({ token: z.string().regex(/^[\w-]{1,100}$/) });
export const inviteLinkSchema = z
  .object({ url: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'TeamInviteLink' });
export const inviteSchema = z
  .object({ team: teamSummarySchema, inviterName: z.string(), memberCount: z.int(), isMember: z.boolean() })
  .meta({ id: 'TeamInvite' });

export type TeamInput = z.infer<typeof teamInputSchema>;
export type Team = z.infer<typeof teamSchema>;
export type TeamMember = z.infer<typeof memberSchema>;
export type TeamStatistics = z.infer<typeof teamStatisticsSchema>;
export type OwnTeamPage = z.infer<typeof ownTeamPageSchema>;
export type TeamSearch = z.infer<typeof teamSearchSchema>;
export type NewMember = z.infer<typeof newMemberSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
export type InviteLink = z.infer<typeof inviteLinkSchema>;
export type Invite = z.infer<typeof inviteSchema>;
