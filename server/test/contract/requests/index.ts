import { ACCOUNT_REQUESTS } from './accounts';
import type { RequestBuilders } from './builders';
import { MATCH_REQUESTS } from './matches';
import { PUBLIC_LINK_REQUESTS } from './publicLinks';
import { SOCIAL_REQUESTS } from './social';
import { TEAM_REQUESTS } from './teams';
import { TOURNAMENT_REQUESTS } from './tournaments';
import { WEEKLY_GAME_REQUESTS } from './weeklyGame';

export { SOCKET_EVENT_REQUESTS } from './socketEvents';

export const ROUTE_REQUESTS: RequestBuilders = {
  ...ACCOUNT_REQUESTS,
  ...MATCH_REQUESTS,
  ...PUBLIC_LINK_REQUESTS,
  ...SOCIAL_REQUESTS,
  ...TEAM_REQUESTS,
  ...TOURNAMENT_REQUESTS,
  ...WEEKLY_GAME_REQUESTS,
};
