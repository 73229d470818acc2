import { ConfigurationError } from '@earmark/server/configuration';
import {
  assertFfmpegInstalled,
  rethrowConnectionError,
} from '@earmark/server/lifecycle/prepare-process';
import which from 'which';

import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './server/databases';

const CHROMIUM_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromiumPath(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_CANDIDATES;
  const chromiumPath = candidates
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath) {
    throw new ConfigurationError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export async function assertServerPrerequisites(): Promise<void> {
  assertFfmpegInstalled();
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL).catch(rethrowConnectionError);
}
