import { DISPLAY_NAME_LENGTH } from '@rondo/football-rules/input';
import { z } from 'zod';
import { createTextSchema, idSchema, positionSchema, timestampSchema } from '../../http/schemas';
import { cityChoiceSchema } from '../cities/schemas';

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    country: z.string(),
    city: z.string(),
    cityId: z.int().nullable().describe('The GeoNames id, for a known city'),
    position: positionSchema,
    birthYear: z.int(),
    lookingForGame: z.boolean(),
    rating: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Account', description: "The signed-in player's own profile, private fields included" });

const profileSchema = z.object({
  displayName: createTextSchema(DISPLAY_NAME_LENGTH),
  location: cityChoiceSchema,
  position: positionSchema,
  birthYear: z.int(),
});

export const createAccountSchema = profileSchema.extend({ acceptsTerms: z.literal(true) });
export const updateAccountSchema = profileSchema.extend({ lookingForGame: z.boolean() }).partial();

export type Account = z.infer<typeof accountSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type AccountChanges = z.infer<typeof updateAccountSchema>;
