import { readText, sendDeviceRequest } from './device-request';

afterEach(() => {
  jest.restoreAllMocks();
});

test('rejects a cancelled request whose body read never settles', async () => {
  const controller = new AbortController();
  const bodyReader = {
    read() {
      controller.abort();
      return new Promise(jest.fn());
    },
  };
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200, body: { getReader: () => bodyReader } });

  const request = { address: '127.0.0.1', path: '/info', signal: controller.signal };

  await expect(sendDeviceRequest(request, readText)).rejects.toMatchObject({ kind: 'unreachable' });
});
