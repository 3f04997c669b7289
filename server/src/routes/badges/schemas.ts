import { BADGE_KINDS } from '@rondo/football-rules/badge';
import { z } from 'zod';
import { timestampSchema } from '../../http/schemas';

export const badgeKindSchema = z.enum(BADGE_KINDS).meta({ id: 'BadgeKind' });

export const badgeSchema = z
  .object({
    kind: badgeKindSchema,
    active: z.boolean(),
    earnedAt: timestampSchema.nullable().describe('When the badge was first earned; it stays after the badge is lost'),
    currentValue: z.int().describe('Recent goals, clean sheets, consecutive wins, rating or global rank'),
    isNew: z.boolean().describe("True on the player's own profile until they have seen the celebration"),
  })
  .meta({ id: 'Badge' });

export type Badge = z.infer<typeof badgeSchema>;
