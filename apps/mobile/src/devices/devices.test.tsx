import { screen, waitFor } from '@testing-library/react-native';

import { recordings } from '@/storage/schema/recordings';
import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';

import { createFakeLocalNetwork } from '../../../../dev/mobile/fakes/fake-local-network';
import { createHttpDeviceLink } from './link/http-device-link';
import { type ProtocolName, startTestDevice } from './test/test-device';

async function openDevicesScreen(protocol?: ProtocolName) {
  const recorder = await startTestDevice(protocol);
  const phone = await createSignedInPhone();
  const localNetwork = createFakeLocalNetwork([recorder.address]);
  renderApp({ ...phone.services, deviceLink: createHttpDeviceLink(localNetwork) }, '/me');
  await pressControl('Devices');
  return { ...phone, recorder, localNetwork };
}

async function pairRecorder() {
  await pressControl('Search');
  await pressControl(/^Earmark R1/);
  await pressControl('Pair');
  await screen.findByRole('button', { name: 'Sync files' });
}

test('acceptance check 12: Search lists the device, Sync imports two files and then none', async () => {
  const { library } = await openDevicesScreen();

  await pressControl('Search');
  expect(await screen.findByText('82%')).toBeOnTheScreen();
  expect(screen.getByText('1.2 GB of 8 GB used')).toBeOnTheScreen();

  await pressControl(/^Earmark R1/);
  await pressControl('Pair');
  await pressControl('Sync files');
  expect(await screen.findByText('2 files imported')).toBeOnTheScreen();

  await pressControl('Sync files');
  expect(await screen.findByText('No new files')).toBeOnTheScreen();
  expect(await library.database.$count(recordings)).toBe(2);
});

test("shows the fake device's recordings in Files", async () => {
  const { services } = await createSignedInPhone();
  renderApp(services, '/me');
  await pressControl('Devices');
  await pairRecorder();

  await pressControl('Sync files');
  await pressControl('Show in Files');

  expect(await screen.findByText('REC001')).toBeOnTheScreen();
});

test('never sends the account token to a device', async () => {
  const { recorder, session } = await openDevicesScreen();
  await pairRecorder();

  await pressControl('Sync files');
  await screen.findByText('2 files imported');

  const sentText = JSON.stringify(recorder.requests.map(({ url, headers }) => [url, headers]));
  expect(sentText).not.toContain(session.token);
});

test('shows the hotspot hint when no device is found', async () => {
  const { recorder } = await openDevicesScreen();
  recorder.dropRequests();

  await pressControl('Search');

  expect(await screen.findByText(/Join your recorder's hotspot/)).toBeOnTheScreen();
});

test('links to Settings when local network access is denied', async () => {
  const { services, localNetwork } = await openDevicesScreen();
  localNetwork.isAccessGranted = false;

  await pressControl('Search');
  await pressControl('Open Settings');

  expect(services.permissions.hasOpenedSettings()).toBe(true);
});

test('opens the device at an entered address', async () => {
  const { recorder } = await openDevicesScreen();

  await pressControl('Enter address');
  await enterText('Address', ` http://${recorder.address}/ `);
  await pressControl('Connect');

  expect(await screen.findByText(recorder.device.serial)).toBeOnTheScreen();
});

test('shows "Not reported" as the battery of a FlashAir card', async () => {
  await openDevicesScreen('flashAir');

  await pressControl('Search');

  expect(await screen.findByText('Not reported')).toBeOnTheScreen();
});

test('syncs a recorder with a low battery only after a warning', async () => {
  const { recorder, library } = await openDevicesScreen();
  await pairRecorder();
  recorder.device.batteryPct = 7;

  await pressControl('Sync files');
  await screen.findByText(/has 7% battery left/);
  expect(await library.database.$count(recordings)).toBe(0);

  await pressControl('Sync anyway');
  expect(await screen.findByText('2 files imported')).toBeOnTheScreen();
});

describe('during a download', () => {
  async function startStalledSync() {
    const phone = await openDevicesScreen();
    await pairRecorder();
    void phone.recorder.stallDownload('REC001');
    await pressControl('Sync files');
    await screen.findByText(/^[1-5]\d%$/);
    return phone;
  }

  test('shows the progress of the file and of the whole sync', async () => {
    await startStalledSync();

    const filePercent = screen.getByLabelText('Progress of REC001.WAV').props['aria-valuenow'];
    const overallPercent = screen.getByLabelText('Sync progress').props['aria-valuenow'];

    expect(Math.abs(overallPercent - filePercent / 2)).toBeLessThanOrEqual(1);
  });

  test('keeps the screen on until the sync is cancelled', async () => {
    const { services } = await startStalledSync();
    expect(services.keepAwake.isEnabled()).toBe(true);

    await pressControl('Cancel sync');

    await screen.findByText('Sync cancelled');
    await waitFor(() => expect(services.keepAwake.isEnabled()).toBe(false));
  });

  test('continues after the user leaves the screen, and reports the outcome', async () => {
    const { recorder } = await startStalledSync();

    await pressControl('Back');
    await screen.findByText('Syncing…');
    recorder.resumeDownload();

    expect(await screen.findByText('Sync finished. 2 files imported.')).toBeOnTheScreen();
  });
});

test('offers Pair again after unpairing', async () => {
  await openDevicesScreen();
  await pairRecorder();

  await pressControl('Unpair');
  await screen.findByText('Unpair Earmark R1?');
  await pressControl('Unpair');

  expect(await screen.findByRole('button', { name: 'Pair' })).toBeOnTheScreen();
});
