import { startTestDevice } from '../test/test-device';
import { earmarkProtocol } from './earmark-protocol';

async function pairWithRecorder() {
  const recorder = await startTestDevice('earmark');
  const endpoint = { protocol: 'earmark', address: recorder.address } as const;
  const connection = { ...endpoint, pairingToken: await earmarkProtocol.pairDevice(endpoint) };
  return { recorder, connection };
}

test('reports a token that the recorder does not know as unpaired', async () => {
  const { connection } = await pairWithRecorder();

  await expect(
    earmarkProtocol.listFiles({ ...connection, pairingToken: 'unknown' }),
  ).rejects.toMatchObject({ kind: 'unpaired' });
});

test('reports status 503 as busy', async () => {
  const { recorder, connection } = await pairWithRecorder();
  recorder.overrideRequests('/files', (_request, response) => response.writeHead(503).end());

  await expect(earmarkProtocol.listFiles(connection)).rejects.toMatchObject({ kind: 'busy' });
});

test('rejects a token that is not a valid header value', async () => {
  const { recorder, connection } = await pairWithRecorder();
  recorder.overrideReply('/pair', { token: 'abc\r\nCookie: a=b' });

  await expect(earmarkProtocol.pairDevice(connection)).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

test.each([{ serial: '../me' }, { model: '' }, { storageTotalMb: -1 }, { firmware: 7 }])(
  'rejects info with %j',
  async (fields) => {
    const { recorder, connection } = await pairWithRecorder();
    Object.assign(recorder.device, fields);

    await expect(earmarkProtocol.getInfo(connection)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  },
);

test('counts malformed entries and keeps the others', async () => {
  const { recorder, connection } = await pairWithRecorder();
  recorder.overrideReply('/files', {
    files: [null, { name: 'A.WAV', sizeBytes: -1 }, { name: 'B.WAV', sizeBytes: 9 }],
  });

  expect(await earmarkProtocol.listFiles(connection)).toMatchObject({
    files: [{ name: 'B.WAV' }],
    unreadableEntryCount: 2,
  });
});

test('keeps a file whose date is invalid', async () => {
  const { recorder, connection } = await pairWithRecorder();
  recorder.device.files[0].timestamp = '2025-02-31T25:00:00';

  const { files } = await earmarkProtocol.listFiles(connection);

  expect(files[0]).toMatchObject({ name: 'REC001.WAV', timestamp: null });
});
