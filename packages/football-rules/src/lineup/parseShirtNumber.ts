import { SHIRT_NUMBER_RANGE } from './types';

/** Parses "7", "07" and "#7". Returns null for blank text, and `invalid` for anything else outside the range. */
export function parseShirtNumber(text: string): number | null | 'invalid' {
  const digits = text.normalize('NFKC').replace('#', '').trim();
  if (digits === '') {
    return null;
  }
  const shirtNumber = Number(digits);
  const isInRange = shirtNumber >= SHIRT_NUMBER_RANGE.min && shirtNumber <= SHIRT_NUMBER_RANGE.max;
  return /^\d+$/.test(digits) && isInRange ? shirtNumber : 'invalid';
}
