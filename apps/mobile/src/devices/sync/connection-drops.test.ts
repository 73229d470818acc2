import fc from 'fast-check';

import { syncedFiles } from '@/storage/schema/devices';

import { createNumberedFiles } from '../../../../../dev/recorder/noise-file';
import { pairDevice } from '../device-pairing';
import { getFileContent, PROTOCOL_NAMES, startTestDevice } from '../test/test-device';
import { createTestPhone, hashBytes } from '../test/test-phone';
import { startUnreliableProxy } from '../test/unreliable-proxy';

const DROP_COUNT = 50;
const FILE_COUNT = 60;
const FILE_SIZE_BYTES = 20_000;

/** Short distances put a drop into headers, info and listings; long ones into audio. */
const dropArbitrary = fc.record({
  precedingBytes: fc.oneof(fc.nat(1500), fc.nat(3 * FILE_SIZE_BYTES)),
  startsOutage: fc.boolean(),
});

test.each(PROTOCOL_NAMES)(
  '50 random connection drops leave no duplicate, partial or missing recording (%s)',
  async (protocol) => {
    const recorder = await startTestDevice(protocol);
    recorder.device.files = createNumberedFiles(FILE_COUNT, FILE_SIZE_BYTES);
    const expectedHashes = recorder.device.files.map(getFileContent).map(hashBytes);
    const proxy = await startUnreliableProxy(recorder.port);
    const phone = await createTestPhone(proxy.address);
    await pairDevice(phone, await phone.getStoredDevice());
    proxy.pendingDrops.push(
      ...fc.sample(dropArbitrary, { seed: 7, numRuns: DROP_COUNT, unbiased: true }),
    );

    for (
      let syncCount = 0;
      syncCount < DROP_COUNT && proxy.pendingDrops.length > 0;
      syncCount += 1
    ) {
      await phone.syncDevice();
      proxy.endOutage();

      const hashes = await phone.listContentHashes();
      expect(hashes).toEqual(expectedHashes.filter((hash) => hashes.includes(hash)));
      expect(phone.countStoredFiles()).toBe(hashes.length);
      expect(await phone.library.database.$count(syncedFiles)).toBe(hashes.length);
    }
    await phone.syncDevice();

    expect(proxy.pendingDrops).toEqual([]);
    expect(await phone.listContentHashes()).toEqual(expectedHashes);
  },
);
