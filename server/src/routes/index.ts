import type { ApiModule } from '../apiModule';
import { accountModule } from './account/routes';
import { authModule } from './auth/routes';
import { citiesModule } from './cities/routes';
import { healthModule } from './health/routes';
import { mediaModule } from './media/routes';

export const API_MODULES: ApiModule[] = [accountModule, authModule, citiesModule, healthModule, mediaModule];
