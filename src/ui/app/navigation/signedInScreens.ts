import { chatScreens } from '../../features/chat/chatScreens';
import { circleScreens } from '../../features/circle/circleScreens';
import { consoleScreens } from '../../features/console/consoleScreens';
import { fullTimeScreens } from '../../features/fullTime/fullTimeScreens';
import { goLiveScreens } from '../../features/goLive/goLiveScreens';
import { homeScreens } from '../../features/home/homeScreens';
import { lineupScreens } from '../../features/lineup/lineupScreens';
import { matchDetailScreens } from '../../features/matchDetail/matchDetailScreens';
import { matchFormScreens } from '../../features/matchForm/matchFormScreens';
import { matchesScreens } from '../../features/matches/matchesScreens';
import { notificationsScreens } from '../../features/notifications/notificationsScreens';
import { profileScreens } from '../../features/profile/profileScreens';
import { rankingsScreens } from '../../features/rankings/rankingsScreens';
import { settingsScreens } from '../../features/settings/settingsScreens';
import { teamsScreens } from '../../features/teams/teamsScreens';
import { tournamentsScreens } from '../../features/tournaments/tournamentsScreens';
import { weeklyGameScreens } from '../../features/weeklyGame/weeklyGameScreens';
import type { FeatureScreens } from '../../shared/navigation';

/** The tabs and stack screens of a signed-in user. */
export const SIGNED_IN_SCREENS: FeatureScreens = {
  ...chatScreens,
  ...circleScreens,
  ...consoleScreens,
  ...fullTimeScreens,
  ...goLiveScreens,
  ...homeScreens,
  ...lineupScreens,
  ...matchDetailScreens,
  ...matchFormScreens,
  ...matchesScreens,
  ...notificationsScreens,
  ...profileScreens,
  ...rankingsScreens,
  ...settingsScreens,
  ...teamsScreens,
  ...tournamentsScreens,
  ...weeklyGameScreens,
};
