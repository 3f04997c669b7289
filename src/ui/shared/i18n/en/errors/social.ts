export const socialErrors = {
  PLAYER_UNREACHABLE: 'You can’t contact this player.',
  REQUEST_WITHDRAWN: 'That request was withdrawn.',
  TOO_MANY_OPEN_REQUESTS: 'You have {{limit}} requests waiting. Withdraw some first.',
  MESSAGE_RATE_LIMITED: 'You’re sending very fast. Wait a minute.',
  REPORT_LIMIT_REACHED: 'You’ve sent a lot of reports today. Try again tomorrow.',
  DISPUTE_UNAVAILABLE: 'You can no longer take yourself out of this match.',
  MESSAGE_ID_TAKEN: 'That message couldn’t be sent. Write it again.',
  PUBLIC_LINK_FORBIDDEN: 'Only the people who organise this can change its public link.',
} as const;
