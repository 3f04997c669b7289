export const weeklyGameErrors = {
  CLAIM_LINK_INVALID: 'This link has been used or has expired.',
  CLAIM_LINK_OWN: 'This is your own link. Send it to your guest.',
  CLAIM_NOT_FOUND: 'This request has already been answered or withdrawn.',
  GUEST_NOT_FOUND: 'This guest is no longer in your matches.',
  INVITATION_NOT_FOUND: 'This invitation is no longer open.',
  NOT_MATCH_ORGANISER: 'Only the organiser can do that.',
  PLAYER_COUNT_INVALID: 'Sides can be balanced when {{min}} to {{max}} players have said they’re in.',
  PLAYER_LIMIT_INVALID: 'Choose a limit from {{min}} to {{max}} players.',
  PLAYER_NOT_INVITABLE: 'One of these players can’t be invited.',
  PLAY_AGAIN_FORBIDDEN: 'Only people from this match can set up the next one.',
  SPLIT_OUTDATED: 'Someone just changed their reply. Check the new sides.',
  TOO_MANY_INVITATIONS: 'The list is full at {{maxCount}} players.',
} as const;
