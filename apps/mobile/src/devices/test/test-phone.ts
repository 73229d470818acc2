import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { recordings } from '@/storage/schema/recordings';
import { listAccountFileNames, openTestLibrary } from '@/test/test-library';

import { createFakeLocalNetwork } from '../../../../../dev/mobile/fakes/fake-local-network';
import { createFakeSecretStore } from '../../../../../dev/mobile/fakes/fake-secret-store';
import { createDeviceFinder } from '../device-finder';
import { pairDevice } from '../device-pairing';
import { getDevice } from '../device-rows';
import { createHttpDeviceLink } from '../link/http-device-link';
import { createSyncController } from '../sync/sync-controller';
import { type ProtocolName, startTestDevice } from './test-device';

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns a phone that has found the device at `address`, without pairing it. */
export async function createTestPhone(address: string) {
  const library = await openTestLibrary();
  const localNetwork = createFakeLocalNetwork([]);
  const deviceLink = createHttpDeviceLink(localNetwork);
  const finder = createDeviceFinder(library.database, deviceLink);
  const dependencies = { library, deviceLink, finder, secretStore: createFakeSecretStore() };
  const onImported = jest.fn();
  const syncController = createSyncController({ ...dependencies, platform: 'ios', onImported });
  const { serial } = await finder.addDevice(address);

  function listRecordings() {
    return library.database.select().from(recordings).orderBy(recordings.title).all();
  }

  return {
    ...dependencies,
    localNetwork,
    syncController,
    onImported,
    listRecordings,
    getStoredDevice: () => getDevice(library.database, serial),
    async syncDevice(options?: { allowsLowBattery: boolean }) {
      await syncController.startSync(serial, options);
      return syncController.store.getState();
    },
    listTitles: async () => (await listRecordings()).map(({ title }) => title),
    listContentHashes: async () =>
      (await listRecordings()).map(({ filePath }) =>
        hashBytes(readFileSync(library.fileStore.getUri(filePath))),
      ),
    countStoredFiles: () => listAccountFileNames(library).length,
  };
}

export async function pairTestDevice(protocol?: ProtocolName) {
  const recorder = await startTestDevice(protocol);
  const phone = await createTestPhone(recorder.address);
  await pairDevice(phone, await phone.getStoredDevice());
  return { recorder, phone };
}
