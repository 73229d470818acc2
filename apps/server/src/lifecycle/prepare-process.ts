import { spawnSync } from 'node:child_process';
import { access, constants, mkdir } from 'node:fs/promises';

import { findInvalidModelFiles } from '../ai/models/verify-models';
import { ConfigurationError, type WorkerConfiguration } from '../configuration';
import { isDatabaseUnavailableError } from '../database/errors';
import { migrateDatabase } from '../database/migrate';

export function assertFfmpegInstalled(): void {
  for (const program of ['ffmpeg', 'ffprobe']) {
    if (spawnSync(program, ['-version']).status !== 0) {
      throw new ConfigurationError(`${program} is not on PATH. Install the ffmpeg package.`);
    }
  }
}

async function assertModelsValid(modelDirectory: string): Promise<void> {
  const invalidFiles = await findInvalidModelFiles(modelDirectory);
  if (invalidFiles.length > 0) {
    throw new ConfigurationError(
      `Run "npm run models:download". Missing or corrupt in ${modelDirectory}: ${invalidFiles.join(', ')}`,
    );
  }
}

async function prepareUploadDirectory(uploadDirectory: string): Promise<void> {
  try {
    await mkdir(uploadDirectory, { recursive: true, mode: 0o700 });
    await access(uploadDirectory, constants.R_OK | constants.W_OK);
  } catch (error) {
    const message = `UPLOAD_DIRECTORY: ${uploadDirectory} is not a writable directory`;
    throw new ConfigurationError(message, { cause: error });
  }
}

/** Rethrows `error`, as a `ConfigurationError` if PostgreSQL is unreachable or refuses the login. */
export function rethrowConnectionError(error: unknown): never {
  if (error instanceof Error && isDatabaseUnavailableError(error)) {
    // An AggregateError, from a host name with several addresses, has no message.
    const reason = error.message || 'connection refused';
    const message = `Cannot connect to PostgreSQL (${reason}). Start it, or correct DATABASE_URL.`;
    throw new ConfigurationError(message, { cause: error });
  }
  throw error;
}

/** Checks what a server or worker needs, and migrates the database. */
export async function prepareProcess(configuration: WorkerConfiguration): Promise<void> {
  assertFfmpegInstalled();
  await assertModelsValid(configuration.modelDirectory);
  await prepareUploadDirectory(configuration.uploadDirectory);
  await migrateDatabase(configuration.databaseUrl).catch(rethrowConnectionError);
}
