import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { withDatabaseClient } from './connection';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. A lock serializes processes that start at the same time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withDatabaseClient(databaseUrl, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('earmark_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATION_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl });
  });
}
