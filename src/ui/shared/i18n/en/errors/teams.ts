export const teamsErrors = {
  TEAM_NOT_FOUND: 'This team doesn’t exist.',
  NOT_TEAM_CAPTAIN: 'Only the team’s captains can do that.',
  TOO_MANY_OWNED_TEAMS: 'You can own up to {{maxCount}} teams. Leave one to create another.',
  ROSTER_FULL: 'The roster is full. A team can have {{maxCount}} players.',
  TEAM_MEMBER_NOT_FOUND: 'This player is no longer in the team.',
  TEAM_MEMBER_UNAVAILABLE: 'This player can’t join the team.',
  ALREADY_TEAM_MEMBER: 'This player is already in the team.',
  SHIRT_NUMBER_TAKEN: 'Someone already wears {{shirtNumber}}.',
  GUEST_NAME_TAKEN: 'The team already has a guest with this name. Add a surname or an initial.',
  GUEST_CANNOT_CAPTAIN: 'A guest can’t be captain.',
  TEAM_OWNER_PROTECTED: 'The team’s owner stays a captain until they leave.',
  TEAM_INVITE_INVALID: 'This invite link no longer works. Ask the captain for a new one.',
} as const;
