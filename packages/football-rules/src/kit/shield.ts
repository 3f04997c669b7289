import { selectBySeed } from './kits';

export const SHIELD_PATH = 'M50 3C62 8 75 11 89 12V50C89 73 74 89 50 97C26 89 11 73 11 50V12C25 11 38 8 50 3Z';

// Drawn in the second colour, in a 100 by 100 view box: quarters, chevron, stripes, hoops, sash and halves.
const PATTERN_PATHS = [
  'M50 0H100V48H50ZM0 48H50V100H0Z',
  'M0 52L50 74L100 52V68L50 90L0 68Z',
  'M27 0H41V100H27ZM59 0H73V100H59Z',
  'M0 19H100V30H0ZM0 66H100V77H0Z',
  'M0 0H18L100 80V100H94L0 12Z',
  'M50 0H100V100H50Z',
] as const;

export function getShieldPatternPath(teamName: string): string {
  return selectBySeed(PATTERN_PATHS, teamName);
}
