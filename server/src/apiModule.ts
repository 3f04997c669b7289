import type { z } from 'zod';
import type { AppContext } from './context';
import type { ApiApp } from './http/apiApp';
import type { JobHandler } from './jobs/jobs';
import type { Realtime } from './realtime/realtime';

/** What one resource directory contributes to the server. */
export interface ApiModule {
  registerRoutes?(app: ApiApp, context: AppContext): void | Promise<void>;
  registerSocketHandlers?(realtime: Realtime, context: AppContext): void;
  /** The payload of each event that the module emits, by event name. It becomes the app's `ServerEvents` type. */
  serverEventSchemas?: Record<string, z.ZodType>;
  jobHandlers?: JobHandler[];
}
