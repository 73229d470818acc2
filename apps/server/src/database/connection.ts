import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, defaults, Pool } from 'pg';
import type { Logger } from 'pino';

import { isDatabaseUnavailableError } from './errors';

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 20_000;

// node-postgres takes its default user from $USER, which services and containers leave unset.
if (!defaults.user) {
  defaults.user = getOperatingSystemUser();
}

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

interface DatabaseConnection {
  pool: Pool;
  database: Database;
}

/** Returns undefined in a container whose user id has no passwd entry. */
function getOperatingSystemUser(): string | undefined {
  try {
    return userInfo().username;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_SYSTEM_ERROR') {
      return undefined;
    }
    throw error;
  }
}

/**
 * Drizzle's own pooled transaction leaks its connection if BEGIN fails, and reuses one whose
 * ROLLBACK timed out. Either would keep the server from recovering after a database outage.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  return async (operation, config) => {
    const client = await pool.connect();
    let isConnectionBroken = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(operation, config);
    } catch (error) {
      isConnectionBroken = isDatabaseUnavailableError(error);
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  };
}

/** Returns a pool that connects on first use and replaces lost connections. */
export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An error event without a listener, on an idle or a checked-out client, would end the process.
  const logConnectionError = (error: Error) => {
    if (!pool.ending) {
      logger.warn({ err: error }, 'PostgreSQL connection lost');
    }
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = drizzle(pool, DRIZZLE_OPTIONS);
  database.transaction = createTransactionRunner(pool);
  return { pool, database };
}

/** Runs `operation` on a connection of its own, without a query timeout, and then closes it. */
export async function withDatabaseClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
