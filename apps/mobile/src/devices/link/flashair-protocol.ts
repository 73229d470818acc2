import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { DeviceProtocol } from '@/platform/device-link';

import { isDeviceError } from '../device-error';
import {
  type DeviceRequest,
  parseReply,
  PROBE_TIMEOUT_MS,
  readText,
  sendDeviceRequest,
} from './device-request';
import { type DirectoryListing, parseDirectoryListing } from './flashair-listing';
import { downloadRange } from './ranged-download';

const LIST_OPERATION = 'op=100';
const FIRMWARE_OPERATION = 'op=108';
const CARD_ID_OPERATION = 'op=120';
const CAPACITY_OPERATION = 'op=140';
const ROOT_PATH = '';
/** Ends the traversal of a corrupt file system whose directories form a cycle. */
const MAX_DIRECTORY_COUNT = 2000;

const cardIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[\da-f]{16,40}$/);
const firmwareSchema = z
  .string()
  .trim()
  .regex(/^[ -~]{1,64}$/);
const countSchema = z
  .string()
  .regex(/^\d{1,12}$/)
  .transform(Number);
/** Parses `freeSectors/totalSectors,sectorBytes`. */
const capacitySchema = z
  .string()
  .transform((text) => text.trim().split(/[/,]/))
  .pipe(z.tuple([countSchema, countSchema, countSchema]))
  .transform(([freeSectorCount, sectorCount, sectorSizeBytes]) => ({
    storageUsedMb: Math.round((Math.max(0, sectorCount - freeSectorCount) * sectorSizeBytes) / 1e6),
    storageTotalMb: Math.round((sectorCount * sectorSizeBytes) / 1e6),
  }));

type CardRequest = Omit<DeviceRequest, 'path'>;

function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Implements the `command.cgi` reference of FlashAir Wi-Fi SD cards. */
export function createFlashAirProtocol(): DeviceProtocol {
  // A card serves one request at a time and has several addresses, so all addresses share a lock.
  const mutex = new Mutex();
  const sendCardRequest: typeof sendDeviceRequest = (request, readResponse) =>
    mutex.runExclusive(() => sendDeviceRequest(request, readResponse));

  function sendCommand(request: CardRequest, query: string): Promise<string> {
    return sendCardRequest({ ...request, path: `/command.cgi?${query}` }, readText);
  }

  async function listDirectory(request: CardRequest, path: string): Promise<DirectoryListing> {
    try {
      const text = await sendCommand(request, `${LIST_OPERATION}&DIR=${encodePath(path) || '/'}`);
      return parseDirectoryListing(text, path);
    } catch (error) {
      if (path === ROOT_PATH || !isDeviceError(error, 'invalidResponse')) {
        throw error;
      }
      return { files: [], directoryPaths: [], unreadableEntryCount: 1 };
    }
  }

  return {
    async getInfo({ address }, signal) {
      const request = { address, signal, timeoutMs: PROBE_TIMEOUT_MS };
      return {
        protocol: 'flashAir',
        address,
        model: 'FlashAir SD card',
        batteryPct: null,
        serial: parseReply(cardIdSchema, await sendCommand(request, CARD_ID_OPERATION)),
        firmware: parseReply(firmwareSchema, await sendCommand(request, FIRMWARE_OPERATION)),
        ...parseReply(capacitySchema, await sendCommand({ address, signal }, CAPACITY_OPERATION)),
      };
    },

    pairDevice: () => Promise.resolve(null),
    unpairDevice: () => Promise.resolve(),

    async listFiles({ address }, signal) {
      const listings: DirectoryListing[] = [];
      const directoryPaths = new Set([ROOT_PATH]);
      for (const path of directoryPaths) {
        if (listings.length === MAX_DIRECTORY_COUNT) {
          break;
        }
        const listing = await listDirectory({ address, signal }, path);
        listings.push(listing);
        listing.directoryPaths.forEach((childPath) => directoryPaths.add(childPath));
      }
      const unvisitedCount = directoryPaths.size - listings.length;
      return {
        files: listings.flatMap((listing) => listing.files),
        unreadableEntryCount: listings.reduce(
          (count, listing) => count + listing.unreadableEntryCount,
          unvisitedCount,
        ),
      };
    },

    async readFile({ address }, file, options, signal) {
      const path = `/${encodePath(file.name)}`;
      await downloadRange(
        (headers, readResponse) =>
          sendCardRequest({ address, path, headers, signal }, readResponse),
        file.sizeBytes,
        options,
      );
    },
  };
}
