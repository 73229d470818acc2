import { spawnSync } from 'node:child_process';

import getPort from 'get-port';
import { expect, test } from 'vitest';

import { PROJECT_DIRECTORY } from './paths';

function runDevelopmentEntry(environment: Record<string, string>) {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment, NODE_NO_WARNINGS: '1' },
    encoding: 'utf8',
  });
  return { status, errorLines: stderr.trim().split('\n') };
}

test('explains a stopped PostgreSQL in one line', async () => {
  const unusedPort = await getPort({ host: '127.0.0.1' });

  const result = runDevelopmentEntry({
    DATABASE_URL: `postgres://127.0.0.1:${unusedPort}/earmark`,
  });

  expect(result).toEqual({
    status: 1,
    errorLines: [expect.stringContaining('Cannot connect to PostgreSQL')],
  });
});

test('explains a missing ffmpeg in one line', () => {
  expect(runDevelopmentEntry({ PATH: PROJECT_DIRECTORY })).toEqual({
    status: 1,
    errorLines: [expect.stringContaining('ffmpeg is not on PATH')],
  });
});
