import { LocalNetworkDeniedError } from '@/platform/local-network';

import { listDevices } from './device-rows';
import { startTestDevice } from './test/test-device';
import { pairTestDevice } from './test/test-phone';

test('finds devices of both protocols in one search', async () => {
  const { phone } = await pairTestDevice('earmark');
  phone.localNetwork.addresses = [(await startTestDevice('flashAir')).address];

  await phone.finder.searchDevices();

  expect(await listDevices(phone.library.database)).toMatchObject([
    { protocol: 'earmark', paired: true },
    { protocol: 'flashAir', paired: false },
  ]);
});

test('ignores a host that is not a recorder', async () => {
  const { recorder, phone } = await pairTestDevice();
  const router = await startTestDevice();
  router.overrideRequests('', (_request, response) => response.writeHead(404).end());
  phone.localNetwork.addresses = [router.address];

  expect(await phone.finder.searchDevices()).toMatchObject([{ address: recorder.address }]);
});

test('lists a device once when it responds at two addresses', async () => {
  const { recorder, phone } = await pairTestDevice();
  phone.localNetwork.addresses = [(await startTestDevice('earmark', recorder.device)).address];

  await phone.finder.searchDevices();

  expect(phone.finder.reachableIdStore.getState()).toEqual([recorder.device.serial]);
});

test('marks a device unreachable when a search no longer finds it', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.dropRequests();

  await phone.finder.searchDevices();

  expect(phone.finder.reachableIdStore.getState()).toEqual([]);
});

test('recognises a paired device by its serial at a new address', async () => {
  const { recorder, phone } = await pairTestDevice();
  const { address } = await startTestDevice('earmark', recorder.device);
  recorder.dropRequests();
  phone.localNetwork.addresses = [address];

  expect(await phone.syncDevice()).toMatchObject({ importedCount: 2 });
  expect(await phone.getStoredDevice()).toMatchObject({ ip: address, paired: true });
});

test('rejects a search without the local network permission', async () => {
  const { phone } = await pairTestDevice();
  phone.localNetwork.isAccessGranted = false;

  await expect(phone.finder.searchDevices()).rejects.toBeInstanceOf(LocalNetworkDeniedError);
});
