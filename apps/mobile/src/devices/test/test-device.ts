import type { IncomingMessage, RequestListener } from 'node:http';

import type { DeviceEndpoint } from '@/platform/device-link';
import { registerCleanup } from '@/test/cleanups';

import { startDeviceServer } from '../../../../../dev/recorder/device-server';
import { createEarmarkListener } from '../../../../../dev/recorder/earmark-listener';
import { createFlashAirListener } from '../../../../../dev/recorder/flashair-listener';
import { createNoiseFile, createNumberedFiles } from '../../../../../dev/recorder/noise-file';
import { createStandInDevice, type StandInFile } from '../../../../../dev/recorder/stand-in-device';

export type ProtocolName = DeviceEndpoint['protocol'];

export const PROTOCOL_NAMES: ProtocolName[] = ['earmark', 'flashAir'];
export const FILE_SIZE_BYTES = 160_044;
const FLASHAIR_CARD_ID = '02544d535730384708c00b78700d2010';

/** Returns a ten-second WAV file whose content differs from that of a test device's own files. */
export function createTestFile(name: string, overrides: Partial<StandInFile> = {}): StandInFile {
  const file = { name, sizeBytes: FILE_SIZE_BYTES, timestamp: '2025-06-02T08:00:00', ...overrides };
  return { ...createNoiseFile(file, 9999), ...overrides };
}

export function getFileContent(file: StandInFile): Buffer {
  return Buffer.from(file.readRange(0, file.sizeBytes));
}

/** Starts a device on loopback; by default it holds REC001.WAV and REC002.WAV. */
export async function startTestDevice(
  protocol: ProtocolName = 'earmark',
  device = createStandInDevice(createNumberedFiles(2, FILE_SIZE_BYTES)),
) {
  if (protocol === 'flashAir') {
    device.serial = FLASHAIR_CARD_ID;
  }
  const createListener = protocol === 'earmark' ? createEarmarkListener : createFlashAirListener;
  const defaultListener = createListener(device);
  const listenersByUrlPart = new Map<string, RequestListener>();
  const requests: IncomingMessage[] = [];
  let sendRemainder: () => void;

  const server = await startDeviceServer((request, response) => {
    requests.push(request);
    const override = [...listenersByUrlPart].find(([urlPart]) => request.url.includes(urlPart));
    (override?.[1] ?? defaultListener)(request, response);
  });
  registerCleanup(server.close);

  function overrideRequests(urlPart: string, listener: RequestListener) {
    listenersByUrlPart.set(urlPart, listener);
  }

  return {
    device,
    address: server.address,
    port: server.port,
    requests,
    overrideRequests,
    overrideReply: (urlPart: string, body: unknown) =>
      overrideRequests(urlPart, (_request, response) => response.end(JSON.stringify(body))),
    dropRequests: (urlPart = '') =>
      overrideRequests(urlPart, (request) => request.socket.destroy()),
    /** Sends half of a file, and the rest on `resumeDownload`; resolves once the half is sent. */
    stallDownload: (namePrefix: string) =>
      new Promise((resolve) => {
        const content = getFileContent(
          device.files.find(({ name }) => name.startsWith(namePrefix)),
        );
        overrideRequests(namePrefix, (_request, response) => {
          response.write(content.subarray(0, content.length / 2), resolve);
          sendRemainder = () => response.end(content.subarray(content.length / 2));
        });
      }),
    resumeDownload: () => sendRemainder(),
    clearOverrides: () => listenersByUrlPart.clear(),
  };
}
