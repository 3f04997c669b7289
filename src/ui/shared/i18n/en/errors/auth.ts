export const authErrors = {
  ACCOUNT_SUSPENDED: 'This account has been suspended.',
  BELOW_MINIMUM_AGE: 'You must be 16 or over. Younger players can join matches as guests.',
  BIRTH_YEAR_INVALID: 'Enter the year you were born, such as 1998',
  CITY_NOT_FOUND: 'We couldn’t find a city near you. Type it instead.',
  CODE_ATTEMPTS_EXCEEDED: 'Too many wrong tries. Send a new code.',
  CODE_EXPIRED: 'That code has expired. Send a new one.',
  CODE_INCORRECT: 'That code isn’t right. Check the latest email and try again.',
  CODE_RESEND_TOO_SOON: 'We’ve just sent you a code. Wait half a minute before asking for another.',
  COUNTRY_UNKNOWN: 'Choose a country from the list.',
  PROFILE_EXISTS: 'This email already has a profile.',
  PROFILE_REQUIRED: 'Finish your profile first.',
  SIGN_IN_LOCKED: 'Too many wrong codes for this address. Try again tomorrow.',
} as const;
