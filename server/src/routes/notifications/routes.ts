import type { ApiModule } from '../../apiModule';
import { jobHandlers } from './jobs';

export const notificationsModule: ApiModule = { jobHandlers };
