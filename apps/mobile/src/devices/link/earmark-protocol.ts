import { normalizeSingleLine } from '@earmark/contract/text-fields';
import { z, type ZodType } from 'zod';

import type { DeviceConnection, DeviceProtocol } from '@/platform/device-link';

import { DeviceError } from '../device-error';
import {
  type DeviceRequest,
  type DeviceResponse,
  parseReply,
  PROBE_TIMEOUT_MS,
  readText,
  sendDeviceRequest,
} from './device-request';
import { downloadRange } from './ranged-download';

const BASE_PATH = '/earmark/v1';

const labelSchema = z.string().transform(normalizeSingleLine).pipe(z.string().min(1).max(64));
const megabytesSchema = z.number().min(0).max(1e9).transform(Math.round);
const infoSchema = z.object({
  serial: z.string().regex(/^[a-z\d][\w.:-]{0,63}$/i),
  model: labelSchema,
  firmware: labelSchema,
  batteryPct: z.number().min(0).max(100).transform(Math.floor).nullable().catch(null),
  storageUsedMb: megabytesSchema,
  storageTotalMb: megabytesSchema,
});
const pairingSchema = z.object({ token: z.string().regex(/^[\w.~+/=-]{1,128}$/) });
const listingSchema = z.object({ files: z.array(z.unknown()) });
const fileSchema = z
  .object({
    name: z.string().min(1).max(1024),
    sizeBytes: z.int().min(0),
    recordedAt: z.iso.datetime({ local: true, offset: true }).nullable().catch(null),
  })
  .transform(({ recordedAt, ...file }) => ({ ...file, timestamp: recordedAt }));

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DeviceError('invalidResponse', error);
  }
}

async function readJson<Value>(response: DeviceResponse, schema: ZodType<Value>): Promise<Value> {
  return parseReply(schema, parseJson(await readText(response)));
}

function sendPairedRequest<Result>(
  { address, pairingToken }: DeviceConnection,
  request: Omit<DeviceRequest, 'address'>,
  readResponse: (response: DeviceResponse) => Promise<Result>,
): Promise<Result> {
  if (pairingToken === null) {
    return Promise.reject(new DeviceError('unpaired', 'pairingToken is null'));
  }
  const headers = { ...request.headers, Authorization: `Bearer ${pairingToken}` };
  return sendDeviceRequest({ ...request, address, headers }, (response) => {
    if (response.status === 401) {
      throw new DeviceError('unpaired');
    }
    if (response.status === 503) {
      throw new DeviceError('busy');
    }
    return readResponse(response);
  });
}

/** Implements docs/recorder-protocol.md. */
export const earmarkProtocol: DeviceProtocol = {
  async getInfo({ address }, signal) {
    const info = await sendDeviceRequest(
      { address, path: `${BASE_PATH}/info`, timeoutMs: PROBE_TIMEOUT_MS, signal },
      (response) => readJson(response, infoSchema),
    );
    return { ...info, protocol: 'earmark', address };
  },

  pairDevice: ({ address }) =>
    sendDeviceRequest({ address, path: `${BASE_PATH}/pair`, method: 'POST' }, async (response) => {
      if (response.status === 403) {
        throw new DeviceError('pairingRefused');
      }
      return (await readJson(response, pairingSchema)).token;
    }),

  async unpairDevice(connection) {
    await sendPairedRequest(connection, { path: `${BASE_PATH}/unpair`, method: 'POST' }, readText);
  },

  async listFiles(connection, signal) {
    const listing = await sendPairedRequest(
      connection,
      { path: `${BASE_PATH}/files`, signal },
      (response) => readJson(response, listingSchema),
    );
    const files = listing.files.flatMap((entry) => fileSchema.safeParse(entry).data ?? []);
    return { files, unreadableEntryCount: listing.files.length - files.length };
  },

  async readFile(connection, file, options, signal) {
    const path = `${BASE_PATH}/download?name=${encodeURIComponent(file.name)}`;
    await downloadRange(
      (headers, readResponse) =>
        sendPairedRequest(connection, { path, headers, signal }, readResponse),
      file.sizeBytes,
      options,
    );
  },
};
