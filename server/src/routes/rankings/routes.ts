import { RANKING_SCOPES } from '@rondo/football-rules/ranking';
import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { awardTopBadges } from '../badges/service';
import { REFRESH_RANKINGS_JOB } from './changes';
import { compactRankingCounts } from './compaction';
import { rankingPageSchema, rankingQuerySchema } from './schemas';
import { getRankingPage } from './service';
import { registerSocketHandlers, serverEventSchemas } from './sockets';

function registerRoutes(app: ApiApp, context: AppContext): void {
  app.get(
    '/rankings/:scope',
    {
      schema: {
        operationId: 'getRanking',
        tags: ['Rankings'],
        params: z.object({ scope: z.enum(RANKING_SCOPES) }),
        querystring: rankingQuerySchema,
        response: { 200: rankingPageSchema },
      },
    },
    request => getRankingPage(context.database, request.userId, request.params.scope, request.query),
  );
}

async function refreshRankings(context: AppContext): Promise<void> {
  await compactRankingCounts(context.database);
  await awardTopBadges(context);
}

export const rankingsModule: ApiModule = {
  registerRoutes,
  registerSocketHandlers,
  serverEventSchemas,
  // Results enqueue the job. The schedule covers sign-ups, moves, suspensions and deletions.
  jobHandlers: [{ name: REFRESH_RANKINGS_JOB.name, schedule: '* * * * *', run: refreshRankings }],
};
