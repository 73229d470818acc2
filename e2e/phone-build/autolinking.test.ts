import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { PROJECT_DIRECTORY } from '../../dev/paths';

const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

async function runAutolinking(workspace: string, command: string, platform: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'],
    { cwd: join(PROJECT_DIRECTORY, workspace) },
  );
  return JSON.parse(stdout);
}

async function listNativeModules(workspace: string, platform: string): Promise<string[]> {
  const { modules } = await runAutolinking(workspace, 'resolve', platform);
  const { dependencies } = await runAutolinking(workspace, 'react-native-config', platform);
  const expoModuleNames = modules.map(({ packageName }: { packageName: string }) => packageName);
  return [...expoModuleNames, ...Object.keys(dependencies)].sort();
}

test.each(['ios', 'android'])(
  'the %s development build links the same native modules as the release build',
  async (platform) => {
    const releaseModules = await listNativeModules('apps/mobile', platform);

    expect(releaseModules).toContain('expo-audio');
    expect(await listNativeModules('dev/mobile', platform)).toEqual(releaseModules);
  },
);
