import { setTimeout } from 'node:timers/promises';

import getPort from 'get-port';

import { startMetro } from './metro';
import { startStandInRecorder } from './recorder/stand-in-recorder';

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
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) {
    throw new Error(`The page at ${previewUrl} has no script element: ${html}`);
  }
  const response = await fetch(previewUrl + bundlePath);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling the preview failed with status ${response.status}: ${body}`);
  }
}

/** Serves the browser preview and a stand-in recorder on free loopback ports. */
export async function startPreview(options: { apiUrl: string; isProductionMode?: boolean }) {
  const recorder = await startStandInRecorder({});
  const port = await getPort({ host: '127.0.0.1' });
  const metro = startMetro({
    ...options,
    port,
    recorderAddress: recorder.address,
    isReachableOnLan: false,
    isInteractive: false,
    isQuiet: true,
  });
  process.once('exit', () => metro.kill());

  const url = `http://127.0.0.1:${port}`;
  await buildPreviewBundle(url);
  return {
    url,
    async close() {
      metro.kill();
      await recorder.close();
    },
  };
}
