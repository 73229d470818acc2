import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { rethrowConnectionError } from '@earmark/server/lifecycle/prepare-process';

import {
  type DevelopmentServer,
  type DevelopmentServerOptions,
  startDevelopmentServer,
} from './development-server';
import { cloneTemplateDatabase } from './template-database';

/** Starts a development server on a new database and upload directory, which `close` removes. */
export async function startTemporaryServer(
  options: DevelopmentServerOptions = {},
): Promise<DevelopmentServer> {
  const database = await cloneTemplateDatabase().catch(rethrowConnectionError);
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'earmark-uploads-'));
  async function removeStorage(): Promise<void> {
    await database.drop();
    await rm(uploadDirectory, { recursive: true, force: true });
  }

  try {
    const server = await startDevelopmentServer({
      databaseUrl: database.url,
      uploadDirectory,
      ...options,
    });
    return { ...server, close: () => server.close().finally(removeStorage) };
  } catch (error) {
    await removeStorage();
    throw error;
  }
}
