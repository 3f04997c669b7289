import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { AppContext } from '../src/context';
import { positionSchema } from '../src/http/schemas';
import { findUserByEmail } from '../src/routes/account/repository';
import type { Account } from '../src/routes/account/schemas';
import { createAccount, toAccount } from '../src/routes/account/service';
import { createSession } from '../src/routes/auth/sessionService';

export const testProfileSchema = z.object({
  email: z.string().default(() => `${randomUUID()}@rondo.example`),
  displayName: z.string().default('Alex Morgan'),
  country: z.string().default('GB'),
  city: z.string().default('London'),
  position: positionSchema.default('MID'),
  birthYear: z.int().default(1995),
});

export type TestProfile = z.input<typeof testProfileSchema>;

export interface TestLogin extends Account {
  token: string;
}

/** Signs in without a code, and creates the profile first if the address has none. */
export async function createTestLogin(context: AppContext, testProfile: TestProfile = {}): Promise<TestLogin> {
  const { email, country, city, ...profile } = testProfileSchema.parse(testProfile);
  const user = await findUserByEmail(context.database, email);
  const account = user
    ? toAccount(user)
    : await createAccount(context, email, { ...profile, location: { country, city } });
  const token = await createSession(context.database, { userId: account.id }, context.clock.now());
  return { ...account, token };
}
