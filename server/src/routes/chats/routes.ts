import type { ApiModule } from '../../apiModule';

export const chatsModule: ApiModule = {};
