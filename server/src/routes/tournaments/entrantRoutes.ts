import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { addEntrants, detachEntrant, orderTie, removeEntrant, seedEntrants, setWithdrawal } from './entrantService';
import { CHANGE_SCHEMA, getTarget, replyWhenDone } from './routeHelpers';
import { entrantOrderSchema, entrantParamsSchema, newEntrantsSchema, withdrawalSchema } from './schemas';

const ENTRANT_CHANGE_SCHEMA = { ...CHANGE_SCHEMA, params: entrantParamsSchema };

export function registerEntrantRoutes(app: ApiApp, context: AppContext): void {
  app.post(
    '/tournaments/:id/entrants',
    { schema: { ...CHANGE_SCHEMA, operationId: 'addEntrants', body: newEntrantsSchema } },
    (request, reply) => replyWhenDone(reply, addEntrants(context, getTarget(request), request.body.entrants)),
  );

  app.delete(
    '/tournaments/:id/entrants/:entrantId',
    { schema: { ...ENTRANT_CHANGE_SCHEMA, operationId: 'removeEntrant' } },
    (request, reply) => replyWhenDone(reply, removeEntrant(context, getTarget(request))),
  );

  app.put(
    '/tournaments/:id/entrants/:entrantId/withdrawal',
    { schema: { ...ENTRANT_CHANGE_SCHEMA, operationId: 'setEntrantWithdrawal', body: withdrawalSchema } },
    (request, reply) => replyWhenDone(reply, setWithdrawal(context, getTarget(request), request.body.policy)),
  );

  app.post(
    '/tournaments/:id/entrants/:entrantId/detach',
    { schema: { ...ENTRANT_CHANGE_SCHEMA, operationId: 'detachEntrant' } },
    (request, reply) => replyWhenDone(reply, detachEntrant(context, getTarget(request))),
  );

  app.put(
    '/tournaments/:id/seeding',
    { schema: { ...CHANGE_SCHEMA, operationId: 'seedEntrants', body: entrantOrderSchema } },
    (request, reply) => replyWhenDone(reply, seedEntrants(context, getTarget(request), request.body.entrantIds)),
  );

  app.put(
    '/tournaments/:id/tie-order',
    { schema: { ...CHANGE_SCHEMA, operationId: 'orderTie', body: entrantOrderSchema } },
    (request, reply) => replyWhenDone(reply, orderTie(context, getTarget(request), request.body.entrantIds)),
  );
}
