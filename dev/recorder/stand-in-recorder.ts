import { readFile } from 'node:fs/promises';

import { type DeviceServer, type ListenOptions, startDeviceServer } from './device-server';
import { createEarmarkListener } from './earmark-listener';
import { getSpokenFilePath, SPOKEN_FILES } from './spoken-files';
import { createStandInDevice, createStandInFile } from './stand-in-device';

/** The browser preview calls the recorder from another origin. */
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Cache-Control, Range'],
  ['Access-Control-Expose-Headers', 'Content-Range'],
]);

/** Starts a recorder that holds two spoken files and is always in pairing mode. */
export async function startStandInRecorder(options?: ListenOptions): Promise<DeviceServer> {
  const files = await Promise.all(
    SPOKEN_FILES.map(async ({ name, timestamp }) =>
      createStandInFile(name, timestamp, await readFile(getSpokenFilePath(name))),
    ),
  );
  const handleRequest = createEarmarkListener(createStandInDevice(files));

  return startDeviceServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else {
      handleRequest(request, response);
    }
  }, options);
}
