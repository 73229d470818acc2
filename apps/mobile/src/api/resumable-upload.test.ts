import { REQUEST_TIMEOUT_MS } from '@earmark/contract/limits';

import { getNextChunkSizeBytes } from './resumable-upload';

const MEBIBYTE = 1024 ** 2;

test.each([8_000, 60_000, 400_000, 50_000_000])(
  'sizes a chunk to take under a third of the timeout at %i bytes a second',
  (bytesPerSec) => {
    const sizeBytes = getNextChunkSizeBytes(MEBIBYTE, (1000 * MEBIBYTE) / bytesPerSec);

    expect((1000 * sizeBytes) / bytesPerSec).toBeLessThan(REQUEST_TIMEOUT_MS / 3);
  },
);

test('limits a chunk to 2 MiB after a request that took no measurable time', () => {
  expect(getNextChunkSizeBytes(MEBIBYTE, 0)).toBe(2 * MEBIBYTE);
});
