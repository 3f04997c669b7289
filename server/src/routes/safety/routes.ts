import type { ApiModule } from '../../apiModule';

export const safetyModule: ApiModule = {};
