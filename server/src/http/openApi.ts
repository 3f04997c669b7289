import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { ApiApp } from './apiApp';
import { errorBodySchema } from './errors';

const describeRoute: SwaggerTransform = document => {
  const schema = {
    ...document.schema,
    security: document.route.config?.access === 'public' ? [] : undefined,
    response: { ...(document.schema.response as object), '4xx': errorBodySchema },
  };
  return jsonSchemaTransform({ ...document, schema });
};

/** Collects the route schemas for `app.swagger()`. The document is generated at build time and is not served. */
export async function registerOpenApi(app: ApiApp): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: { title: 'Rondo API', version: '0.1.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ sessionToken: [] }],
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
}
