import { errorResponseSchema } from '@earmark/contract/errors';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import packageJson from '../../package.json';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Documents, by content type, the body of a route whose handler streams and parses it. */
    documentedBodies?: Record<string, z.ZodType>;
  }
}

function describeBodies(bodies: Record<string, z.ZodType>) {
  const entries = Object.entries(bodies).map(
    ([contentType, schema]) =>
      [contentType, { schema: z.toJSONSchema(schema, { io: 'input' }) }] as const,
  );
  return { content: Object.fromEntries(entries) };
}

const transformRoute: SwaggerTransform = (input) => {
  const errorResponse = { default: errorResponseSchema.describe('Error') };
  const response = Object.assign(errorResponse, input.schema.response);
  const { schema, url } = jsonSchemaTransform({ ...input, schema: { ...input.schema, response } });
  const bodies = input.route.config?.documentedBodies;
  return { url, schema: bodies ? { ...schema, body: describeBodies(bodies) } : schema };
};

/** Serves, at /docs, an OpenAPI page generated from the schemas of the routes added afterwards. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Earmark API', version: packageJson.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: transformRoute,
  });
  await server.register(swaggerUi, { routePrefix: '/docs' });
}
