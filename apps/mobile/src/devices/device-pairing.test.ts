import { pairDevice, unpairDevice } from './device-pairing';
import { deletePairingTokens, getPairingToken, setPairingToken } from './pairing-tokens';
import { startTestDevice } from './test/test-device';
import { createTestPhone, pairTestDevice } from './test/test-phone';

function getStoredToken({ recorder, phone }: Awaited<ReturnType<typeof pairTestDevice>>) {
  return getPairingToken(phone.secretStore, phone.library.userId, recorder.device.serial);
}

test("keeps the recorder's token in the secret store", async () => {
  const pairing = await pairTestDevice();

  expect([await getStoredToken(pairing)]).toEqual([...pairing.recorder.device.pairingTokens]);
});

test('stays unpaired when the recorder is not in pairing mode', async () => {
  const recorder = await startTestDevice();
  recorder.device.isInPairingMode = false;
  const phone = await createTestPhone(recorder.address);

  await expect(pairDevice(phone, await phone.getStoredDevice())).rejects.toThrow(/pairing mode/);
  expect(await phone.getStoredDevice()).toMatchObject({ paired: false });
});

test('unpairing revokes the token on the recorder', async () => {
  const { recorder, phone } = await pairTestDevice();

  await unpairDevice(phone, await phone.getStoredDevice());

  expect(recorder.device.pairingTokens.size).toBe(0);
});

test('unpairing an unreachable recorder still deletes the token', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.dropRequests();

  expect(await unpairDevice(phone, await phone.getStoredDevice())).toEqual({ isRevoked: false });
  expect(await getStoredToken({ recorder, phone })).toBeNull();
});

test('marks the device unpaired when the recorder has forgotten the token', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.device.pairingTokens.clear();

  expect(await phone.syncDevice()).toMatchObject({ error: { kind: 'unpaired' } });
  expect(await phone.getStoredDevice()).toMatchObject({ paired: false });
});

test('sends no token to another device at the paired address', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.device.serial = 'OTHER-1';

  expect(await phone.syncDevice()).toMatchObject({ error: { kind: 'unreachable' } });
  expect(recorder.requests.filter(({ headers }) => headers.authorization)).toHaveLength(0);
});

test('sends no token to a device that takes over the address during a sync', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.overrideRequests('REC001', (request) => {
    recorder.device.serial = 'OTHER-1';
    recorder.requests.length = 0;
    request.socket.destroy();
  });

  expect(await phone.syncDevice()).toMatchObject({ error: { kind: 'unreachable' } });
  expect(recorder.requests.filter(({ headers }) => headers.authorization)).toHaveLength(0);
});

test('deletes the tokens of one account only', async () => {
  const { recorder, phone } = await pairTestDevice();
  await setPairingToken(phone.secretStore, 'other-user', recorder.device.serial, 'other-token');

  await deletePairingTokens(phone.secretStore, phone.library.userId);

  expect(await getStoredToken({ recorder, phone })).toBeNull();
  expect(await getPairingToken(phone.secretStore, 'other-user', recorder.device.serial)).toBe(
    'other-token',
  );
});
