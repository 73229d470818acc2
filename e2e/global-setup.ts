import { setTimeout } from 'node:timers/promises';

import getPort from 'get-port';
import type { TestProject } from 'vitest/node';

import { SHOULD_SKIP_SHARED_DATA_TESTS } from '../apps/server/src/test/shared-data';
import { startMetro } from '../dev/metro';
import { SHARED_MODEL_DIRECTORY } from '../dev/paths';
import { startStandInRecorder } from '../dev/recorder/stand-in-recorder';
import { startServerProcess } from '../dev/server/server-process';

const METRO_START_TIMEOUT_MS = 120_000;

async function fetchWhenListening(url: string): Promise<Response> {
  const deadlineMs = Date.now() + METRO_START_TIMEOUT_MS;
  for (;;) {
    try {
      return await fetch(url);
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
      await setTimeout(500);
    }
  }
}

/** Builds the bundle once, so that no test's timeout has to cover a cold build. */
async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const html = await (await fetchWhenListening(previewUrl)).text();
  const response = await fetch(previewUrl + /<script src="([^"]+)"/.exec(html)?.[1]);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling the preview failed with status ${response.status}: ${body}`);
  }
}

/** Starts what `npm run dev` starts, with real models, on free ports and a temporary database. */
export default async function startServers(project: TestProject) {
  if (SHOULD_SKIP_SHARED_DATA_TESTS) {
    return undefined;
  }
  const server = await startServerProcess({ modelDirectory: SHARED_MODEL_DIRECTORY });
  const recorder = await startStandInRecorder({});
  const port = await getPort({ host: '127.0.0.1' });
  const metro = startMetro({
    port,
    apiUrl: server.url,
    recorderAddress: recorder.address,
    isReachableOnLan: false,
    isInteractive: false,
  });
  process.once('exit', () => metro.kill());

  const previewUrl = `http://127.0.0.1:${port}`;
  await buildPreviewBundle(previewUrl);
  project.provide('apiUrl', server.url);
  project.provide('previewUrl', previewUrl);

  return async () => {
    metro.kill();
    await recorder.close();
    await server.close();
  };
}
