import {
  EMAIL_MAX_LENGTH,
  normalizeEmail,
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '@rondo/football-rules/input';
import { z } from 'zod';
import { accountSchema } from '../account/schemas';

const emailSchema = z.string().overwrite(normalizeEmail).max(EMAIL_MAX_LENGTH).check(z.email());
const codeSchema = z.string().overwrite(normalizeSignInCode).length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export const codeRequestSchema = z.object({ email: emailSchema });
export const signInRequestSchema = z.object({ email: emailSchema, code: codeSchema });

export const signInResultSchema = z
  .object({
    token: z.string(),
    account: accountSchema.nullable().describe('Null until the profile is created with POST /me'),
  })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.infer<typeof signInResultSchema>;
