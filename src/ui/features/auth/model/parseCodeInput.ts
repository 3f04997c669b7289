import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@rondo/football-rules/input';

/** Returns the code in an input's new `text`. Typed or pasted digits that do not fit after `previousCode` replace it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = normalizeSignInCode(text).replace(/\D/g, '');
  const isOverflowing = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflowing ? previousCode.length : 0).slice(0, SIGN_IN_CODE_LENGTH);
}
