import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Keeps the Expo CLI from contacting Expo's services. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface MetroOptions {
  port: number;
  apiUrl: string;
  /** The stand-in recorder's `host:port`. */
  recorderAddress: string;
  isReachableOnLan: boolean;
  isInteractive: boolean;
  /** Serves bundles without React's development checks, as a release build has them. */
  isProductionMode?: boolean;
  /** Discards Metro's standard output; errors are still printed. */
  isQuiet?: boolean;
}

/** Starts Metro on the development entry, for both the development build and the browser preview. */
export function startMetro(options: MetroOptions): ChildProcess {
  const hostFlag = options.isReachableOnLan ? '--lan' : '--localhost';
  const modeFlags = options.isProductionMode ? ['--no-dev'] : [];
  const flags = ['--dev-client', hostFlag, '--port', String(options.port), ...modeFlags];
  return fork(EXPO_CLI_PATH, ['start', ...flags], {
    cwd: join(PROJECT_DIRECTORY, 'dev/mobile'),
    execArgv: [],
    stdio: ['inherit', options.isQuiet ? 'ignore' : 'inherit', 'inherit', 'ipc'],
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      NODE_ENV: options.isProductionMode ? 'production' : 'development',
      EXPO_UNSTABLE_BONJOUR: String(options.isReachableOnLan),
      EXPO_UNSTABLE_HEADLESS: String(!options.isInteractive),
      EXPO_PUBLIC_API_URL: options.apiUrl,
      EXPO_PUBLIC_RECORDER_ADDRESS: options.recorderAddress,
    },
  });
}
