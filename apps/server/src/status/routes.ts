import { type Capabilities, capabilitiesSchema } from '@earmark/contract/capabilities';
import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Database } from '../database/connection';

const tags = ['Status'];

interface StatusRouteOptions {
  database: Database;
  capabilities: Capabilities;
}

export const statusRoutes: FastifyPluginAsyncZod<StatusRouteOptions> = async (
  server,
  { database, capabilities },
) => {
  // The server verifies the models before it listens, so only the database is left to check.
  server.get(
    '/health',
    {
      schema: {
        tags,
        summary: 'Check that the server is ready',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );

  server.get(
    '/capabilities',
    {
      schema: {
        tags,
        summary: 'List the languages of the installed models',
        response: { 200: capabilitiesSchema },
      },
    },
    () => capabilities,
  );
};
