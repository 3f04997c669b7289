export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;
export const EMAIL_MAX_LENGTH = 254;
export const DISPLAY_NAME_LENGTH = { min: 1, max: 40 } as const;
export const CITY_NAME_LENGTH = { min: 1, max: 80 } as const;
const MINIMUM_AGE = 16;
const MAXIMUM_AGE = 110;

export const PLAYER_POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;
export type PlayerPosition = (typeof PLAYER_POSITIONS)[number];

export type BirthYearErrorCode = 'BIRTH_YEAR_INVALID' | 'BELOW_MINIMUM_AGE';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Removes the spaces and dashes of a pasted code, and converts full-width digits. */
export function normalizeSignInCode(code: string): string {
  return code.normalize('NFKC').replace(/[\s-]/g, '');
}

export function validateBirthYear(birthYear: number, currentYear: number): BirthYearErrorCode | null {
  const age = currentYear - birthYear;
  if (!Number.isInteger(birthYear) || age < 0 || age > MAXIMUM_AGE) {
    return 'BIRTH_YEAR_INVALID';
  }
  return age < MINIMUM_AGE ? 'BELOW_MINIMUM_AGE' : null;
}
