import { randomBytes } from 'node:crypto';

import { withDatabaseClient } from '@earmark/server/database/connection';
import type { Client } from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost:5432/earmark';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Returns the URL of the database `name` on the PostgreSQL server of `serverUrl`. */
export function getDatabaseUrl(name: string, serverUrl = DEVELOPMENT_DATABASE_URL): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function hasDatabase(client: Client, name: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withDatabaseClient(getDatabaseUrl('postgres', databaseUrl), async (client) => {
    if (!(await hasDatabase(client, name))) {
      await client.query(`create database ${client.escapeIdentifier(name)}`);
    }
  });
}

/** Creates a database with a random name beside the development one, as a copy of `templateName`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `earmark_temporary_${randomBytes(8).toString('hex')}`;
  const maintenanceUrl = getDatabaseUrl('postgres');
  await withDatabaseClient(maintenanceUrl, (client) =>
    client.query(`create database ${name} template ${client.escapeIdentifier(templateName)}`),
  );
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await withDatabaseClient(maintenanceUrl, (client) =>
        client.query(`drop database if exists ${name} with (force)`),
      );
    },
  };
}
