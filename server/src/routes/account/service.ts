import { normalizeSearchText, validateBirthYear } from '@rondo/football-rules/input';
import type { AppContext } from '../../context';
import { BadRequestError, ConflictError, UnauthorizedError } from '../../http/errors';
import { assignSignUpSessions } from '../auth/sessionRepository';
import { getCityId, resolveCity } from '../cities/service';
import { getUser, insertUser, updateUser, type UserRow } from './repository';
import type { Account, AccountChanges, Profile } from './schemas';

export function toAccount(user: UserRow): Account {
  if (user.email === null || user.birthYear === null) {
    throw new UnauthorizedError('UNAUTHENTICATED', `User ${user.id} is deleted`);
  }
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    photoUrl: user.photoUrl,
    country: user.country,
    city: user.cityName,
    cityId: getCityId(user.cityKey),
    position: user.position,
    birthYear: user.birthYear,
    lookingForGame: user.lookingForGame,
    rating: user.rating,
    createdAt: user.createdAt.toISOString(),
  };
}

function assertValidBirthYear(birthYear: number, now: Date): void {
  const errorCode = validateBirthYear(birthYear, now.getUTCFullYear());
  if (errorCode) {
    throw new BadRequestError(errorCode, `birthYear ${birthYear} is outside the allowed range`);
  }
}

function toNameColumns(displayName: string): Pick<UserRow, 'displayName' | 'searchName'> {
  return { displayName, searchName: normalizeSearchText(displayName) };
}

export async function getAccount(context: AppContext, userId: string): Promise<Account> {
  return toAccount(await getUser(context.database, userId));
}

/** Creates the profile of a verified address, and signs in every session that verified it. */
export async function createAccount(context: AppContext, email: string, profile: Profile): Promise<Account> {
  const now = context.clock.now();
  assertValidBirthYear(profile.birthYear, now);
  const city = await resolveCity(profile.location);

  return context.database.transaction().execute(async transaction => {
    const user = await insertUser(transaction, {
      email,
      ...toNameColumns(profile.displayName),
      ...city,
      position: profile.position,
      birthYear: profile.birthYear,
      termsAcceptedAt: now,
      createdAt: now,
    });
    if (!user) {
      throw new ConflictError('PROFILE_EXISTS', 'email already has a profile');
    }
    await assignSignUpSessions(transaction, email, user.id);
    return toAccount(user);
  });
}

export async function updateAccount(context: AppContext, userId: string, changes: AccountChanges): Promise<Account> {
  const { displayName, location, ...columns } = changes;
  if (columns.birthYear !== undefined) {
    assertValidBirthYear(columns.birthYear, context.clock.now());
  }
  if (Object.keys(changes).length > 0) {
    await updateUser(context.database, userId, {
      ...columns,
      ...(displayName && toNameColumns(displayName)),
      ...(location && (await resolveCity(location))),
    });
  }
  return getAccount(context, userId);
}
