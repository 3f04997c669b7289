import { normalizeSingleLineText } from '../input';

export const TEAM_NAME_LENGTH = { min: 2, max: 40 } as const;
export const TEAM_SHORT_NAME_LENGTH = { min: 1, max: 4 } as const;
export const TEAM_COLOUR_PATTERN = /^#[0-9a-fA-F]{6}$/;
export const MAX_ROSTER_SIZE = 60;
export const MAX_OWNED_TEAM_COUNT = 64;
export const TEAM_INVITE_VALIDITY_DAYS = 14;
export const TEAM_FORM_MATCH_COUNT = 5;
/** Top scorers count this many of a team's latest matches. */
export const TOP_SCORER_MATCH_COUNT = 100;

export const TEAM_ROLES = ['captain', 'player'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

const SUGGESTED_SHORT_NAME_LENGTH = 3;
const CLUB_WORDS = new Set(['AC', 'AFC', 'CF', 'FC', 'SC', 'SV', 'THE']);

export function normalizeShortName(shortName: string): string {
  return normalizeSingleLineText(shortName).replace(/ /g, '').toUpperCase();
}

/** Returns the first three letters of the name, ignoring words such as "FC": "FC Hackney Wick" gives "HAC". */
export function suggestShortName(teamName: string): string {
  const words = normalizeSingleLineText(teamName)
    .toUpperCase()
    .split(' ')
    .map(word => word.replace(/[^\p{L}\p{N}]/gu, ''));
  const letters = words.filter(word => !CLUB_WORDS.has(word)).join('') || words.join('');
  return [...letters].reduce(
    (shortName, letter) => (shortName.length < SUGGESTED_SHORT_NAME_LENGTH ? shortName + letter : shortName),
    '',
  );
}
