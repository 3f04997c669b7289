import { MINUTE_MS } from '@rondo/football-rules/time';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { idParamsSchema } from '../../http/schemas';
import { previewLookupSchema, previewSchema } from './schemas';
import { generatePreview, getPreview } from './service';

const schema = { tags: ['Previews'], params: idParamsSchema };

// Each generation replays up to 1,000 matches.
const GENERATION_RATE_LIMIT = { max: 30, timeWindow: MINUTE_MS };

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/matches/:id/preview',
    { schema: { ...schema, operationId: 'getPreview', response: { 200: previewLookupSchema } } },
    async request => ({ preview: await getPreview(context, request.userId, request.params.id) }),
  );

  app.post(
    '/matches/:id/preview',
    {
      config: { rateLimit: GENERATION_RATE_LIMIT },
      schema: { ...schema, operationId: 'generatePreview', response: { 200: previewSchema } },
    },
    request => generatePreview(context, request.userId, request.params.id),
  );
}

export const previewsModule: ApiModule = { registerRoutes };
