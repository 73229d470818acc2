import { afterEach, expect, test, vi } from 'vitest';

import { getDatabaseUrl } from '../../../../dev/server/databases';
import { ConfigurationError } from '../configuration';
import { migrateDatabase } from '../database/migrate';
import { assertFfmpegInstalled, rethrowConnectionError } from './prepare-process';

afterEach(() => vi.unstubAllEnvs());

test('reports missing ffmpeg in one line', () => {
  vi.stubEnv('PATH', import.meta.dirname);

  expect(assertFfmpegInstalled).toThrow(
    new ConfigurationError('ffmpeg is not on PATH. Install the ffmpeg package.'),
  );
});

test('reports a missing database in one line', async () => {
  const migration = migrateDatabase(getDatabaseUrl('earmark_missing'));

  await expect(migration.catch(rethrowConnectionError)).rejects.toThrow(
    /^Cannot connect to PostgreSQL.*DATABASE_URL\.$/,
  );
});
