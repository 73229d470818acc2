import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerDependencies } from './build-server';
import { ConfigurationError } from './configuration';
import { connectDatabase, type Database } from './database/connection';
import { startWorker } from './jobs/start-worker';
import { createSmtpMailer } from './mail/mailer';

export interface RunningServer {
  server: FastifyInstance;
  database: Database;
  /** Finishes open requests, requeues running jobs, and closes the engines and the database. */
  close(): Promise<void>;
}

/** Starts the API and, unless `runsWorker` is false, a worker. The database must be migrated. */
export async function startServer(
  options: Omit<ServerDependencies, 'database' | 'mailer'>,
): Promise<RunningServer> {
  const { configuration, engines, logger } = options;
  const { uploadDirectory, host, port } = configuration;
  const { pool, database } = connectDatabase(configuration.databaseUrl, logger);
  const mailer = createSmtpMailer(configuration.smtpUrl, configuration.mailFrom);
  const server = await buildServer({ ...options, database, mailer });
  await server.ready();
  await server.listen({ host, port }).catch((error: unknown) => {
    const message = `Cannot listen on ${host}:${port} (${String(error)}). Change HOST or PORT.`;
    throw new ConfigurationError(message, { cause: error });
  });
  const worker = configuration.runsWorker
    ? startWorker({ pool, database, uploadDirectory, engines, logger })
    : undefined;

  return {
    server,
    database,
    async close() {
      await Promise.all([server.close(), worker?.stop()]);
      await Promise.all([engines.speech.close(), engines.text.close(), engines.live.close()]);
      await pool.end();
    },
  };
}
