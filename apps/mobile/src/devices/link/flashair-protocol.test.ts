import { createTestFile, startTestDevice } from '../test/test-device';
import { createFlashAirProtocol } from './flashair-protocol';

async function connectToCard() {
  const card = await startTestDevice('flashAir');
  const connection = { protocol: 'flashAir', address: card.address, pairingToken: null } as const;
  return { card, connection, protocol: createFlashAirProtocol() };
}

test("reads the example replies of the card's reference", async () => {
  const { card, connection, protocol } = await connectToCard();
  card.overrideRequests('op=108', (_request, response) => response.end('F19BAW3AW2.00.00'));
  card.overrideRequests('op=120', (_request, response) =>
    response.end('02544d535730384708c00b78700d201'),
  );
  card.overrideRequests('op=140', (_request, response) => response.end('13952920/15228928,512'));

  expect(await protocol.getInfo(connection)).toMatchObject({
    serial: '02544d535730384708c00b78700d201',
    firmware: 'F19BAW3AW2.00.00',
    storageUsedMb: 653,
    storageTotalMb: 7797,
  });
});

test('pairs without contacting the card', async () => {
  const { card, connection, protocol } = await connectToCard();

  expect(await protocol.pairDevice(connection)).toBeNull();
  expect(card.requests).toHaveLength(0);
});

test('sends one request at a time', async () => {
  const { card, connection, protocol } = await connectToCard();
  const events: string[] = [];
  card.overrideRequests('op=100', (_request, response) => {
    events.push('request');
    setTimeout(() => {
      events.push('response');
      response.end('WLANSD_FILELIST');
    }, 20);
  });

  await Promise.all([protocol.listFiles(connection), protocol.listFiles(connection)]);

  expect(events).toEqual(['request', 'response', 'request', 'response']);
});

test('counts a directory that cannot be listed and lists the others', async () => {
  const { card, connection, protocol } = await connectToCard();
  card.device.files = [createTestFile('BAD/A.WAV'), createTestFile('GOOD/B.WAV')];
  card.overrideRequests('DIR=/BAD', (_request, response) => response.writeHead(404).end());

  expect(await protocol.listFiles(connection)).toMatchObject({
    files: [{ name: 'GOOD/B.WAV' }],
    unreadableEntryCount: 1,
  });
});
