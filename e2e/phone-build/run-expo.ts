import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../../dev/metro';
import { PROJECT_DIRECTORY } from '../../dev/paths';

/** Runs the Expo CLI on the production app and returns its standard output. */
export async function runExpo(
  cliArguments: string[],
  apiUrl = 'https://api.earmark.test',
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: join(PROJECT_DIRECTORY, 'apps/mobile'),
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    maxBuffer: 64 * 1024 ** 2,
  });
  return stdout;
}
