import type { ApiModule } from '../apiModule';
import { accountModule } from './account/routes';
import { authModule } from './auth/routes';
import { circleModule } from './circle/routes';
import { chatsModule } from './chats/routes';
import { citiesModule } from './cities/routes';
import { healthModule } from './health/routes';
import { matchesModule } from './matches/routes';
import { mediaModule } from './media/routes';
import { notificationsModule } from './notifications/routes';
import { safetyModule } from './safety/routes';
import { teamsModule } from './teams/routes';

export const API_MODULES: ApiModule[] = [
  accountModule,
  authModule,
  chatsModule,
  circleModule,
  citiesModule,
  healthModule,
  matchesModule,
  mediaModule,
  notificationsModule,
  safetyModule,
  teamsModule,
];
