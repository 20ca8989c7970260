import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../package.json' with { type: 'json' };
import { API_PREFIX } from './api';
import { problemSchema } from './problem';

const problemReply = {
  description: 'A refusal',
  content: { 'application/problem+json': { schema: problemSchema } },
};

/** Adds to each operation what its route's `config` says, and the replies that all of them share. */
const describeOperation: SwaggerTransform = (operation) => {
  const { access, idempotencyKey } = operation.route.config ?? {};
  if (!access) return { url: operation.url, schema: { hide: true } };

  const { response, description } = operation.schema as { response?: object; description?: string };
  const key = z.string().max(255).describe('Random, and the same on every try');
  const callers = access === 'public' ? ['anyone'] : access;
  const schema = {
    ...operation.schema,
    description: [description, `Callers: ${callers.join(', ')}.`].filter(Boolean).join('\n\n'),
    security:
      access === 'public' ? [] : [{ bearer: [] }, ...(access.includes('visitor') ? [{}] : [])],
    response: { ...response, default: problemReply },
    ...(idempotencyKey && {
      headers: z.object({
        'Idempotency-Key': idempotencyKey === 'required' ? key : key.optional(),
      }),
    }),
  };
  return jsonSchemaTransform({ ...operation, schema } as Parameters<typeof jsonSchemaTransform>[0]);
};

/** Builds the OpenAPI document from the schemas of the routes that are added after this call. */
export async function collectOperations(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Car Insurance Account API', version: manifest.version },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeOperation,
    transformObject: jsonSchemaTransformObject,
  });
}

export async function serveReference(pages: FastifyInstance) {
  pages.get(`${API_PREFIX}/openapi.json`, () => pages.swagger());
  await pages.register(swaggerUi, { routePrefix: '/api/docs', uiConfig: { docExpansion: 'none' } });
}
