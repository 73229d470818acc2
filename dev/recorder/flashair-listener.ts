import type { RequestListener } from 'node:http';

import { sendFile } from './file-response';
import type { StandInDevice, StandInFile } from './stand-in-device';

const SECTOR_SIZE_BYTES = 512;
const DIRECTORY_ATTRIBUTE = 16;
const ARCHIVE_ATTRIBUTE = 32;

function formatFatFields(timestamp: string | null): string {
  if (timestamp === null) {
    return '0,0';
  }
  const date = new Date(`${timestamp}Z`);
  return [
    ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate(),
    (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5) | (date.getUTCSeconds() >> 1),
  ].join(',');
}

function formatListing(files: StandInFile[], requestedPath: string): string {
  const directoryPath = requestedPath.replace(/\/$/, '');
  const lines = new Set(['WLANSD_FILELIST']);
  for (const file of files.filter(({ name }) => `/${name}`.startsWith(`${directoryPath}/`))) {
    const [name = '', ...descendantNames] = file.name.slice(directoryPath.length).split('/');
    const fields =
      descendantNames.length > 0
        ? `0,${DIRECTORY_ATTRIBUTE},0,0`
        : `${file.sizeBytes},${ARCHIVE_ATTRIBUTE},${formatFatFields(file.timestamp)}`;
    lines.add(`${directoryPath},${name},${fields}`);
  }
  return [...lines, ''].join('\r\n');
}

function countSectors(sizeMb: number): number {
  return Math.round((sizeMb * 1e6) / SECTOR_SIZE_BYTES);
}

function runCommand(device: StandInDevice, parameters: URLSearchParams): string | undefined {
  const { storageUsedMb, storageTotalMb } = device;
  switch (parameters.get('op')) {
    case '100':
      return formatListing(device.files, parameters.get('DIR') ?? '/');
    case '108':
      return device.firmware;
    case '120':
      return device.serial;
    case '140':
      return `${countSectors(storageTotalMb - storageUsedMb)}/${countSectors(storageTotalMb)},${SECTOR_SIZE_BYTES}`;
    default:
      return undefined;
  }
}

/** Serves `device` as a FlashAir card. It ignores `Range`, which the card's reference omits. */
export function createFlashAirListener(device: StandInDevice): RequestListener {
  return (request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    if (url.pathname === '/command.cgi') {
      const reply = runCommand(device, url.searchParams);
      response
        .writeHead(reply === undefined ? 400 : 200, { 'Content-Type': 'text/plain' })
        .end(reply);
      return;
    }
    const path = decodeURIComponent(url.pathname);
    sendFile(
      response,
      device.files.find(({ name }) => `/${name}` === path),
    );
  };
}
