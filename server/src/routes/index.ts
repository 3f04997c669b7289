import type { ApiModule } from '../apiModule';
import { accountModule } from './account/routes';
import { authModule } from './auth/routes';
import { availabilityModule } from './availability/routes';
import { badgesModule } from './badges/routes';
import { chatsModule } from './chats/routes';
import { circleModule } from './circle/routes';
import { citiesModule } from './cities/routes';
import { guestsModule } from './guests/routes';
import { healthModule } from './health/routes';
import { matchesModule } from './matches/routes';
import { mediaModule } from './media/routes';
import { notificationsModule } from './notifications/routes';
import { pagesModule } from './pages/routes';
import { playersModule } from './players/routes';
import { previewsModule } from './previews/routes';
import { publicLinksModule } from './publicLinks/routes';
import { rankingsModule } from './rankings/routes';
import { safetyModule } from './safety/routes';
import { streamsModule } from './streams/routes';
import { teamsModule } from './teams/routes';
import { tournamentsModule } from './tournaments/routes';

export const API_MODULES: ApiModule[] = [
  accountModule,
  authModule,
  availabilityModule,
  badgesModule,
  chatsModule,
  circleModule,
  citiesModule,
  guestsModule,
  healthModule,
  matchesModule,
  mediaModule,
  notificationsModule,
  pagesModule,
  playersModule,
  previewsModule,
  publicLinksModule,
  rankingsModule,
  safetyModule,
  streamsModule,
  teamsModule,
  tournamentsModule,
];
