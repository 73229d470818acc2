import { createFakeLocalNetwork } from '../../../../../dev/mobile/fakes/fake-local-network';
import {
  createTestFile,
  FILE_SIZE_BYTES,
  getFileContent,
  PROTOCOL_NAMES,
  startTestDevice,
} from '../test/test-device';
import { createHttpDeviceLink } from './http-device-link';

afterEach(() => jest.restoreAllMocks());

describe.each(PROTOCOL_NAMES)('DeviceLink over the %s protocol', (protocol) => {
  async function connectToDevice() {
    const recorder = await startTestDevice(protocol);
    const link = createHttpDeviceLink(createFakeLocalNetwork([]));
    const endpoint = { protocol, address: recorder.address };
    const connection = { ...endpoint, pairingToken: await link.pairDevice(endpoint) };

    async function readBytes(file = recorder.device.files[0], range = {}) {
      const chunks: Uint8Array[] = [];
      const wholeFile = { offsetBytes: 0, lengthBytes: file.sizeBytes };
      const options = { ...wholeFile, ...range, onBytes: (bytes) => void chunks.push(bytes) };
      await link.readFile(connection, file, options);
      return Buffer.concat(chunks);
    }
    return { recorder, link, connection, readBytes };
  }

  test('identifies the protocol, serial, firmware and storage', async () => {
    const { recorder, link } = await connectToDevice();

    expect(await link.identifyDevice(recorder.address)).toMatchObject({
      protocol,
      serial: recorder.device.serial,
      firmware: '1.4.2',
      storageUsedMb: 1200,
      storageTotalMb: 8000,
    });
  });

  test('reports an unknown battery level as null', async () => {
    const { recorder, link, connection } = await connectToDevice();
    recorder.device.batteryPct = null;

    expect((await link.getInfo(connection)).batteryPct).toBeNull();
  });

  test('lists each file with its size and timestamp', async () => {
    const { link, connection } = await connectToDevice();

    expect(await link.listFiles(connection)).toEqual({
      files: [
        { name: 'REC001.WAV', sizeBytes: FILE_SIZE_BYTES, timestamp: '2025-03-14T09:00:00' },
        { name: 'REC002.WAV', sizeBytes: FILE_SIZE_BYTES, timestamp: '2025-03-14T09:01:00' },
      ],
      unreadableEntryCount: 0,
    });
  });

  test.each(['VOICE/A/REC.WAV', 'Q&A, 1/take 1,2,3,4.wav', '100% + #1?.wav', 'Réunion/会议.wav'])(
    'lists and reads a file named %s',
    async (name) => {
      const { recorder, link, connection, readBytes } = await connectToDevice();
      recorder.device.files = [createTestFile(name)];

      const { files } = await link.listFiles(connection);

      expect(files).toMatchObject([{ name }]);
      expect((await readBytes(files[0])).equals(getFileContent(recorder.device.files[0]))).toBe(
        true,
      );
    },
  );

  test('reads a range from the middle of a file', async () => {
    const { recorder, readBytes } = await connectToDevice();
    const [file] = recorder.device.files;

    const bytes = await readBytes(file, { offsetBytes: 100_001, lengthBytes: 99 });

    expect(bytes).toEqual(getFileContent(file).subarray(100_001, 100_100));
  });

  test('reads a file that is larger than one range request', async () => {
    const { recorder, readBytes } = await connectToDevice();
    const file = createTestFile('LONG.WAV', { sizeBytes: 9e6 });
    recorder.device.files = [file];

    expect((await readBytes(file)).equals(getFileContent(file))).toBe(true);
  });

  test('rejects a file that has grown since it was listed', async () => {
    const { recorder, readBytes } = await connectToDevice();
    const listedFile = { ...recorder.device.files[0], sizeBytes: 1000 };

    await expect(readBytes(listedFile)).rejects.toMatchObject({ kind: 'sizeMismatch' });
  });

  test('rejects a body of undeclared length that exceeds the listed size', async () => {
    const { recorder, readBytes } = await connectToDevice();
    recorder.overrideRequests('REC001', (_request, response) =>
      response.write(Buffer.alloc(FILE_SIZE_BYTES + 1)),
    );

    await expect(readBytes()).rejects.toMatchObject({ kind: 'sizeMismatch' });
  });

  test('rejects a body that ends before the listed size', async () => {
    const { recorder, readBytes } = await connectToDevice();
    recorder.overrideRequests('REC001', (_request, response) =>
      response.writeHead(200).end('RIFF'),
    );

    await expect(readBytes()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test('rejects a range that starts after the requested offset', async () => {
    const { recorder, readBytes } = await connectToDevice();
    recorder.overrideRequests('REC001', (_request, response) =>
      response.writeHead(206, { 'Content-Range': `bytes 5-8/${FILE_SIZE_BYTES}` }).end('1234'),
    );

    await expect(readBytes()).rejects.toMatchObject({ kind: 'fileUnavailable' });
  });

  test('rejects a file that the device no longer has', async () => {
    const { readBytes } = await connectToDevice();

    await expect(readBytes(createTestFile('GONE.WAV'))).rejects.toMatchObject({
      kind: 'fileUnavailable',
    });
  });

  test("rejects a router's login page as an invalid response", async () => {
    const { recorder, link } = await connectToDevice();
    recorder.overrideRequests('', (_request, response) => response.end('<html>Sign in</html>'));

    await expect(link.identifyDevice(recorder.address)).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  });

  test('stops reading a listing that exceeds the size limit', async () => {
    const { recorder, link, connection } = await connectToDevice();
    recorder.overrideRequests('', (_request, response) => response.write(Buffer.alloc(5e6, ' ')));

    await expect(link.listFiles(connection)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('follows no redirect', async () => {
    const { recorder, readBytes } = await connectToDevice();
    const otherRecorder = await startTestDevice(protocol);
    recorder.overrideRequests('', (request, response) =>
      response.writeHead(302, { Location: `http://${otherRecorder.address}${request.url}` }).end(),
    );

    await expect(readBytes()).rejects.toMatchObject({ kind: 'fileUnavailable' });
    expect(otherRecorder.requests).toHaveLength(0);
  });

  test('times out when a download stalls', async () => {
    const { recorder, readBytes } = await connectToDevice();
    let nowMs = Date.now();
    void recorder
      .stallDownload('REC001')
      .then(() => jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 15_000)));

    await expect(readBytes()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test('sends no request once the signal is aborted', async () => {
    const { recorder, link, connection } = await connectToDevice();
    const requestCount = recorder.requests.length;

    await expect(link.listFiles(connection, AbortSignal.abort())).rejects.toThrow();
    expect(recorder.requests).toHaveLength(requestCount);
  });
});
