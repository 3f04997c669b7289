export const lineupErrors = {
  FORMATION_INVALID: 'That formation doesn’t fit this format. Choose another.',
  STARTER_COUNT_MISMATCH: '{{expectedCount}} starters required',
  GOALKEEPER_REQUIRED: 'Put a player in goal.',
  SLOT_INVALID: 'Give every starter a position on the pitch.',
  BENCH_TOO_LARGE: 'The bench holds {{maxCount}} players at most.',
  PLAYER_DUPLICATED: 'A player is listed twice.',
  PLAYER_ON_BOTH_SIDES: 'A player can’t play for both sides.',
} as const;
