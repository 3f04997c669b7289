import type { Page } from './rendering';

// The texts are constant: these pages read nothing from the database, so they reveal nothing, not even that a target exists.
const LANDING_TEXTS = {
  matches: ['ball', 'Follow this match on Rondo', 'See the live score, every goal and the line-ups.'],
  tournaments: ['trophy', 'Follow this tournament on Rondo', 'See the fixtures, live table and bracket.'],
  teams: ['team', 'See this team on Rondo', 'See the squad, results and next matches.'],
  players: ['player', 'See this player on Rondo', 'See their rating, ranking, goals and badges.'],
  invites: ['team', 'You’re invited to join a team', 'Open the invite in Rondo to see the team and join it.'],
  claims: ['history', 'Claim your matches on Rondo', 'Make the games and goals you played as a guest your own.'],
} as const;

export type LinkKind = keyof typeof LANDING_TEXTS;
export const LINK_KINDS = Object.keys(LANDING_TEXTS) as LinkKind[];

/** `key` is an id or a token. */
export function getLandingPage(kind: LinkKind, key: string): Page {
  const [icon, title, description] = LANDING_TEXTS[kind];
  return { template: 'notice', title, description, appPath: `${kind}/${key}`, data: { icon } };
}
