import type { ApiModule } from '../../apiModule';
import { idParamsSchema } from '../../http/schemas';
import { decideClaim } from './decisionService';
import * as schemas from './schemas';
import { createClaimLink, getClaimOffer, listGuests, requestClaim } from './service';

const tags = ['Guests'];
const offerSchema = { tags, params: schemas.tokenParamsSchema, response: { 200: schemas.claimOfferSchema } };

export const guestsModule: ApiModule = {
  registerRoutes(app, context) {
    app.get(
      '/guests',
      { schema: { operationId: 'listGuests', tags, response: { 200: schemas.guestListSchema } } },
      request => listGuests(context, request.userId),
    );

    app.post(
      '/guest-claim-links',
      {
        config: { rateLimit: { max: 30, timeWindow: '1 minute' } },
        schema: {
          operationId: 'createClaimLink',
          tags,
          body: schemas.guestNameSchema,
          response: { 200: schemas.claimLinkSchema },
        },
      },
      async ({ userId, body }) => ({ token: await createClaimLink(context, userId, body.guestName) }),
    );

    app.get('/guest-claim-links/:token', { schema: { ...offerSchema, operationId: 'getClaimOffer' } }, request =>
      getClaimOffer(context, request.params.token, request.userId),
    );

    app.post(
      '/guest-claim-links/:token/claim',
      { schema: { ...offerSchema, operationId: 'requestClaim' } },
      async ({ params, userId }) => {
        await requestClaim(context, params.token, userId);
        return getClaimOffer(context, params.token, userId);
      },
    );

    app.put(
      '/guest-claims/:id',
      {
        schema: {
          operationId: 'decideClaim',
          tags: [...tags, 'Matches', 'Availability'],
          params: idParamsSchema,
          body: schemas.decisionSchema,
          response: { 200: schemas.guestListSchema },
        },
      },
      async ({ params, userId, body }) => {
        await decideClaim(context, params.id, userId, body.isApproved);
        return listGuests(context, userId);
      },
    );
  },
};
