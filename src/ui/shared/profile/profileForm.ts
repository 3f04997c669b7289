import {
  DISPLAY_NAME_LENGTH,
  normalizeSingleLineText,
  PLAYER_POSITIONS,
  validateBirthYear,
} from '@rondo/football-rules/input';
import { z } from 'zod';
import { getErrorMessage, i18n } from '../i18n';

/** A typed city has no `cityId`. */
export interface CityChoice {
  country: string;
  city: string;
  cityId: number | null;
}

const cityChoiceSchema = z.object({ country: z.string(), city: z.string(), cityId: z.number().nullable() });

/** The output is the request body of `POST /me` and `PATCH /me`. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- The form's types are inferred from the result.
export function createProfileSchema(currentYear: number) {
  return z.object({
    displayName: z
      .string()
      .overwrite(normalizeSingleLineText)
      .min(DISPLAY_NAME_LENGTH.min, i18n.t('auth:fields.displayNameRequired'))
      .max(DISPLAY_NAME_LENGTH.max, i18n.t('auth:fields.tooLong', { count: DISPLAY_NAME_LENGTH.max })),
    location: cityChoiceSchema.refine(({ city }) => city !== '', i18n.t('auth:fields.cityRequired')),
    position: z
      .enum(PLAYER_POSITIONS)
      .nullable()
      .pipe(z.enum(PLAYER_POSITIONS, i18n.t('auth:fields.positionRequired'))),
    birthYear: z
      .string()
      .transform(text => Number(text.normalize('NFKC')))
      .superRefine((birthYear, context) => {
        const code = validateBirthYear(birthYear, currentYear);
        if (code) {
          context.addIssue(getErrorMessage({ code }));
        }
      }),
  });
}

export type ProfileFormValues = z.input<ReturnType<typeof createProfileSchema>>;
export type ProfileBody = z.output<ReturnType<typeof createProfileSchema>>;
