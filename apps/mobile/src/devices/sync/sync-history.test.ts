import { generateTone } from '@/files/test/audio-files';
import { recordings } from '@/storage/schema/recordings';

import { createStandInFile } from '../../../../../dev/recorder/stand-in-device';
import { pairDevice, unpairDevice } from '../device-pairing';
import { createTestFile, PROTOCOL_NAMES } from '../test/test-device';
import { pairTestDevice } from '../test/test-phone';

describe.each(PROTOCOL_NAMES)('a second sync over the %s protocol', (protocol) => {
  async function syncOnce() {
    const { recorder, phone } = await pairTestDevice(protocol);
    await phone.syncDevice();
    recorder.requests.length = 0;
    return { recorder, phone };
  }

  test('requests no file that is already imported', async () => {
    const { recorder, phone } = await syncOnce();

    expect(await phone.syncDevice()).toMatchObject({ phase: 'finished', importedCount: 0 });
    expect(recorder.requests.filter(({ url }) => url.includes('REC'))).toHaveLength(0);
  });

  test('imports a new file that has the name of an old one', async () => {
    const { recorder, phone } = await syncOnce();
    recorder.device.files[0] = createTestFile('REC001.WAV', { sizeBytes: 50_000 });

    expect(await phone.syncDevice()).toMatchObject({ importedCount: 1 });
  });

  test('imports a new file that has the name and size of an old one', async () => {
    const { recorder, phone } = await syncOnce();
    recorder.device.files[0] = createTestFile('REC001.WAV');

    expect(await phone.syncDevice()).toMatchObject({ importedCount: 1 });
  });

  test('imports a new file of the same name and size when the clock has stopped', async () => {
    const { recorder, phone } = await syncOnce();
    const { timestamp } = recorder.device.files[0];
    recorder.device.files[0] = createTestFile('REC001.WAV', { timestamp });
    recorder.device.files[1].timestamp = timestamp;

    expect(await phone.syncDevice()).toMatchObject({ importedCount: 1 });
  });

  test('imports nothing after a clock or time zone change', async () => {
    const { recorder, phone } = await syncOnce();
    recorder.device.files[0].timestamp = '2025-03-14T17:00:00';

    expect(await phone.syncDevice()).toMatchObject({
      phase: 'finished',
      importedCount: 0,
      failures: [],
    });
  });

  test('compares content only once after a clock change', async () => {
    const { recorder, phone } = await syncOnce();
    recorder.device.files[0].timestamp = '2025-03-14T17:00:00';
    await phone.syncDevice();
    recorder.requests.length = 0;

    await phone.syncDevice();

    expect(recorder.requests.filter(({ url }) => url.includes('REC'))).toHaveLength(0);
  });

  test('imports nothing after the user deleted the recordings forever', async () => {
    const { phone } = await syncOnce();
    await phone.library.database.delete(recordings);

    expect(await phone.syncDevice()).toMatchObject({
      phase: 'finished',
      importedCount: 0,
      failures: [],
    });
  });

  test('imports nothing after unpairing and pairing again', async () => {
    const { phone } = await syncOnce();
    await unpairDevice(phone, await phone.getStoredDevice());
    await pairDevice(phone, await phone.getStoredDevice());

    expect(await phone.syncDevice()).toMatchObject({
      phase: 'finished',
      importedCount: 0,
      failures: [],
    });
  });
});

test('compares content within the first 2 MiB of a FlashAir file', async () => {
  const { recorder, phone } = await pairTestDevice('flashAir');
  recorder.device.files = [createTestFile('LONG.WAV', { sizeBytes: 3e6, timestamp: null })];
  await phone.syncDevice();

  expect(await phone.syncDevice()).toMatchObject({ importedCount: 0, failures: [] });
  expect(recorder.requests.at(-1).headers.range).toBe('bytes=2080768-2097151');
});

test('does not import an ADTS file again after remuxing it', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.device.files = [createStandInFile('REC001.AAC', null, generateTone('adts'))];
  await phone.syncDevice();

  expect(await phone.syncDevice()).toMatchObject({ importedCount: 0, failures: [] });
});
