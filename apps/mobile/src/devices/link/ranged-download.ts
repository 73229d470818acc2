import type { FileReadOptions } from '@/platform/device-link';

import { DeviceError } from '../device-error';
import type { DeviceResponse } from './device-request';

/** Bounds memory: the phone's `fetch` buffers a body however slowly it is read. */
const MAX_RANGE_SIZE_BYTES = 8 * 1024 ** 2;
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+)$/;

/** `endOffset` is exclusive. */
interface ByteRange {
  startOffset: number;
  endOffset: number;
}

type SendRangeRequest = (
  headers: Record<string, string>,
  readResponse: (response: DeviceResponse) => Promise<number>,
) => Promise<number>;

function verifyFileSize(sizeBytes: number, expectedSizeBytes: number): void {
  if (sizeBytes !== expectedSizeBytes) {
    throw new DeviceError(
      'sizeMismatch',
      `Expected ${expectedSizeBytes} bytes, found ${sizeBytes}`,
    );
  }
}

/** Returns the part of the file that the body holds: all of it when the device ignores `Range`. */
function getBodyRange({ status, headers }: DeviceResponse, fileSizeBytes: number): ByteRange {
  if (status === 200) {
    verifyFileSize(Number(headers.get('Content-Length') ?? fileSizeBytes), fileSizeBytes);
    return { startOffset: 0, endOffset: fileSizeBytes };
  }
  const match = CONTENT_RANGE_PATTERN.exec(headers.get('Content-Range') ?? '');
  if (status !== 206 || !match) {
    throw new DeviceError('fileUnavailable', `Received status ${status} without a byte range`);
  }
  const [, firstOffset, lastOffset, sizeBytes] = match;
  verifyFileSize(Number(sizeBytes), fileSizeBytes);
  return { startOffset: Number(firstOffset), endOffset: Number(lastOffset) + 1 };
}

/** Passes on the body's bytes inside `requiredRange`, and returns the offset after the last one. */
async function forwardBody(
  { readChunk }: DeviceResponse,
  bodyRange: ByteRange,
  requiredRange: ByteRange,
  onBytes: FileReadOptions['onBytes'],
): Promise<number> {
  const { startOffset, endOffset } = requiredRange;
  if (bodyRange.startOffset > startOffset || bodyRange.endOffset <= startOffset) {
    throw new DeviceError('fileUnavailable', `The response omits offset ${startOffset}`);
  }
  let offset = bodyRange.startOffset;
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    if (offset + chunk.length > bodyRange.endOffset) {
      throw new DeviceError('sizeMismatch', `The body continues past ${bodyRange.endOffset}`);
    }
    const requiredBytes = chunk.subarray(Math.max(0, startOffset - offset), endOffset - offset);
    if (requiredBytes.length > 0) {
      await onBytes(requiredBytes);
    }
    offset += chunk.length;
    if (offset >= endOffset && endOffset < bodyRange.endOffset) {
      return endOffset;
    }
  }
  if (offset < bodyRange.endOffset) {
    throw new DeviceError('unreachable', `The body ended at ${offset} of ${bodyRange.endOffset}`);
  }
  return offset;
}

/** Streams a range of a file through as many requests as its size needs. */
export async function downloadRange(
  sendRequest: SendRangeRequest,
  fileSizeBytes: number,
  { offsetBytes, lengthBytes, onBytes }: FileReadOptions,
): Promise<void> {
  const endOffset = offsetBytes + lengthBytes;
  let startOffset = offsetBytes;
  while (startOffset < endOffset) {
    const requiredRange = { startOffset, endOffset };
    const lastOffset = Math.min(startOffset + MAX_RANGE_SIZE_BYTES, endOffset) - 1;
    startOffset = await sendRequest({ Range: `bytes=${startOffset}-${lastOffset}` }, (response) =>
      forwardBody(response, getBodyRange(response, fileSizeBytes), requiredRange, onBytes),
    );
  }
}
