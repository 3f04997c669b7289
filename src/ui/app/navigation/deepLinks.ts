import type { StackScreenName, TabName } from '../../shared/navigation';

export interface LinkTarget {
  name: TabName | StackScreenName;
  params: Record<string, string>;
}

// A shared link has its path under /app on the server.
const LINK_PREFIX = /^(rondo:\/\/|https?:\/\/[^/]+(\/app(?=\/))?)/i;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const TOKEN = /^[\w-]{8,128}$/;

/** A parameter whose name ends in `Id` must be a UUID. Any other must be a URL-safe token. */
const LINK_PATHS: Record<string, LinkTarget['name']> = {
  matches: 'Matches',
  'matches/new': 'MatchForm',
  'matches/:matchId': 'MatchDetail',
  'matches/:matchId/lineup': 'Lineup',
  'matches/:matchId/console': 'LiveConsole',
  'matches/:matchId/go-live': 'GoLive',
  'matches/:matchId/result': 'EnterResult',
  'matches/:matchId/full-time': 'FullTime',
  'matches/:matchId/balance': 'BalanceSides',
  games: 'OpenGames',
  guests: 'Guests',
  'claims/:token': 'GuestClaim',
  rankings: 'Rankings',
  circle: 'Circle',
  'circle/requests': 'ConnectionRequests',
  players: 'PlayerSearch',
  'players/:userId': 'PlayerProfile',
  chats: 'ChatList',
  'chats/:userId': 'ChatThread',
  notifications: 'Notifications',
  teams: 'Teams',
  'teams/:teamId': 'TeamDetail',
  'teams/:teamId/roster': 'TeamRoster',
  'invites/:token': 'TeamInvite',
  tournaments: 'Tournaments',
  'tournaments/:tournamentId': 'TournamentDetail',
  profile: 'Profile',
  settings: 'Settings',
};

function matchPath(pattern: string, segments: string[]): LinkTarget['params'] | null {
  const patternSegments = pattern.split('/');
  if (patternSegments.length !== segments.length) {
    return null;
  }
  const params: LinkTarget['params'] = {};
  const isMatch = patternSegments.every((patternSegment, index) => {
    const segment = segments[index] ?? '';
    if (!patternSegment.startsWith(':')) {
      return patternSegment === segment.toLowerCase();
    }
    const isId = patternSegment.endsWith('Id');
    params[patternSegment.slice(1)] = isId ? segment.toLowerCase() : segment;
    return (isId ? UUID : TOKEN).test(segment);
  });
  return isMatch ? params : null;
}

/** Returns the screen that `url` names, or null for an unknown path or a malformed id. */
export function parseDeepLink(url: string): LinkTarget | null {
  if (!LINK_PREFIX.test(url)) {
    return null;
  }
  const path = url.replace(LINK_PREFIX, '').replace(/[?#].*$/, '');
  const segments = path.split('/').filter(segment => segment !== '');
  for (const [pattern, name] of Object.entries(LINK_PATHS)) {
    const params = matchPath(pattern, segments);
    if (params) {
      return { name, params };
    }
  }
  return null;
}
