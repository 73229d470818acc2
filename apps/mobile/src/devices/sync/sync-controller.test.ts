import { sql } from 'drizzle-orm';

import {
  createTestFile,
  FILE_SIZE_BYTES,
  getFileContent,
  PROTOCOL_NAMES,
} from '../test/test-device';
import { hashBytes, pairTestDevice } from '../test/test-phone';

afterEach(() => jest.restoreAllMocks());

describe.each(PROTOCOL_NAMES)('a sync over the %s protocol', (protocol) => {
  test('copies each file unchanged', async () => {
    const { recorder, phone } = await pairTestDevice(protocol);

    await phone.syncDevice();

    expect(await phone.listContentHashes()).toEqual(
      recorder.device.files.map(getFileContent).map(hashBytes),
    );
  });

  test('gives a recording its title, source, duration and recording date', async () => {
    const { recorder, phone } = await pairTestDevice(protocol);

    await phone.syncDevice();

    expect((await phone.listRecordings())[0]).toMatchObject({
      title: 'REC001',
      source: 'device',
      deviceId: recorder.device.serial,
      durationSec: 10,
      createdAt: new Date(2025, 2, 14, 9, 0),
    });
  });

  test('skips hidden and non-audio files', async () => {
    const { recorder, phone } = await pairTestDevice(protocol);
    recorder.device.files = ['._A.WAV', 'INDEX.DAT', 'B.WAV'].map((name) => createTestFile(name));

    await phone.syncDevice();

    expect(await phone.listTitles()).toEqual(['B']);
  });

  test('continues after a file whose content is not audio', async () => {
    const { recorder, phone } = await pairTestDevice(protocol);
    recorder.device.files[0].readRange = (_offset, lengthBytes) =>
      Buffer.alloc(lengthBytes, 'text');

    expect(await phone.syncDevice()).toMatchObject({
      importedCount: 1,
      failures: [
        { file: { name: 'REC001.WAV' }, message: expect.stringMatching(/isn't an audio/) },
      ],
    });
  });

  test('continues after a file whose download always drops', async () => {
    const { recorder, phone } = await pairTestDevice(protocol);
    recorder.dropRequests('REC001');

    expect(await phone.syncDevice()).toMatchObject({
      importedCount: 1,
      failures: [{ file: { name: 'REC001.WAV' } }],
    });
  });

  test('keeps the finished files and no partial one when cancelled', async () => {
    const { recorder, phone } = await pairTestDevice(protocol);
    void recorder.stallDownload('REC002').then(() => phone.syncController.cancelSync());

    expect(await phone.syncDevice()).toMatchObject({ phase: 'cancelled' });
    expect(await phone.listTitles()).toEqual(['REC001']);
    expect(phone.countStoredFiles()).toBe(1);
  });
});

test("stores a file under its own id, whatever the device's name for it", async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.device.files = [createTestFile('../../outside.mp3')];

  await phone.syncDevice();

  const [{ id, filePath }] = await phone.listRecordings();
  expect(filePath).toBe(`${phone.library.audioDirectory}/${id}.wav`);
});

test.each([
  ['REC001.WAV', true],
  ['Board meeting.wav', false],
])('sets hasDefaultTitle of %s to %s', async (name, hasDefaultTitle) => {
  const { recorder, phone } = await pairTestDevice();
  recorder.device.files = [createTestFile(name)];

  await phone.syncDevice();

  expect(await phone.listRecordings()).toMatchObject([{ hasDefaultTitle }]);
});

test('refuses a file that exceeds the free space and imports the smaller ones', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.device.files.unshift(createTestFile('LONG.WAV', { sizeBytes: 1e9 }));
  phone.library.fileStore.setFreeSpaceBytes(500e6);

  expect(await phone.syncDevice()).toMatchObject({
    importedCount: 2,
    failures: [{ message: expect.stringMatching(/Not enough storage/) }],
  });
});

test('keeps no recording and no file when its SyncedFile cannot be inserted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { phone } = await pairTestDevice();
  await phone.library.database.run(
    sql`CREATE TRIGGER refuse_insert BEFORE INSERT ON synced_files BEGIN SELECT RAISE(ABORT, 'refused'); END`,
  );

  await phone.syncDevice();

  expect(await phone.listRecordings()).toEqual([]);
  expect(phone.countStoredFiles()).toBe(0);
});

test.each([
  [9, 'lowBattery'],
  [10, 'finished'],
  [null, 'finished'],
])('with a battery level of %s ends in the phase %s', async (batteryPct, phase) => {
  const { recorder, phone } = await pairTestDevice();
  recorder.device.batteryPct = batteryPct;

  expect(await phone.syncDevice()).toMatchObject({ phase });
});

test('resumes a dropped download at the first missing byte', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.overrideRequests('REC001', (_request, response) => {
    recorder.clearOverrides();
    response.writeHead(200).end(recorder.device.files[0].readRange(0, 1000));
  });

  await phone.syncDevice();

  const retry = recorder.requests.findLast(({ url }) => url.includes('REC001'));
  expect(retry.headers.range).toBe(`bytes=1000-${FILE_SIZE_BYTES - 1}`);
});

test('ignores a second start while a sync is running', async () => {
  const { recorder, phone } = await pairTestDevice();

  await Promise.all([phone.syncDevice(), phone.syncDevice()]);

  expect(recorder.requests.filter(({ url }) => url.endsWith('/files'))).toHaveLength(1);
});

test('reports each imported recording', async () => {
  const { phone } = await pairTestDevice();

  await phone.syncDevice();

  expect(phone.onImported.mock.calls.flat()).toEqual(await phone.listRecordings());
});

test('leaves lastSyncAt unset after an interrupted sync', async () => {
  const { recorder, phone } = await pairTestDevice();
  recorder.dropRequests('/files');

  await phone.syncDevice();

  expect(await phone.getStoredDevice()).toMatchObject({ lastSyncAt: null });
});
