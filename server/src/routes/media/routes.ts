import multipart from '@fastify/multipart';
import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { AppContext } from '../../context';
import type { ApiApp } from '../../http/apiApp';
import { NotFoundError } from '../../http/errors';
import { idParamsSchema } from '../../http/schemas';
import { accountSchema } from '../account/schemas';
import { STORED_IMAGE_TYPE } from './imageEncoding';
import { findMediaContent } from './repository';
import { deleteUnusedMedia, setProfilePhoto, storeImage } from './service';
import { readUploadedFile } from './uploadedFile';

const UPLOADS_PER_HOUR = 60;
// Image requests carry no token, so everyone behind one IP address shares this limit.
const DOWNLOADS_PER_MINUTE = 6000;

const uploadedMediaSchema = z
  .object({ url: z.string().describe("Relative to the API's origin") })
  .meta({ id: 'UploadedMedia' });

async function registerRoutes(app: ApiApp, context: AppContext): Promise<void> {
  await app.register(multipart);

  app.post(
    '/media',
    {
      config: { rateLimit: { max: UPLOADS_PER_HOUR, timeWindow: '1 hour' } },
      schema: {
        operationId: 'uploadMedia',
        tags: ['Media'],
        description: 'Takes one JPEG, PNG or WebP file as multipart/form-data.',
        response: { 200: uploadedMediaSchema },
      },
    },
    async request => ({ url: await storeImage(context, request.userId, await readUploadedFile(request)) }),
  );

  app.get(
    '/media/:id',
    {
      config: { access: 'public', rateLimit: { max: DOWNLOADS_PER_MINUTE } },
      schema: { hide: true, params: idParamsSchema },
    },
    async (request, reply) => {
      const content = await findMediaContent(context.database, request.params.id);
      if (!content) {
        throw new NotFoundError('NOT_FOUND', `Media ${request.params.id} does not exist`);
      }
      return reply
        .type(STORED_IMAGE_TYPE)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(content);
    },
  );

  app.put(
    '/me/photo',
    {
      schema: {
        operationId: 'setProfilePhoto',
        tags: ['Account'],
        body: z.object({ photoUrl: z.string().max(100).nullable() }),
        response: { 200: accountSchema },
      },
    },
    request => setProfilePhoto(context, request.userId, request.body.photoUrl),
  );
}

export const mediaModule: ApiModule = {
  registerRoutes,
  jobHandlers: [{ name: 'delete_unused_media', schedule: '20 3 * * *', run: deleteUnusedMedia }],
};
