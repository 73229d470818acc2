import fc from 'fast-check';

import { deviceAddressSchema } from './device-address';

test.each([
  [' 192.168.4.1 ', '192.168.4.1'],
  ['HTTP://Recorder.local:8080/index.html', 'recorder.local:8080'],
  ['192.168.004.010', '192.168.4.10'],
  ['１９２．１６８．０．１', '192.168.0.1'],
  ['flashair', 'flashair'],
])('parses %j as %j', (text, expectedAddress) => {
  expect(deviceAddressSchema.parse(text)).toBe(expectedAddress);
});

test.each([
  '',
  '192.168.4',
  '192.168.4.256',
  'a b',
  'host:0',
  'host:65536',
  'user@host',
  'ftp://host',
])('refuses %j', (text) => {
  expect(deviceAddressSchema.safeParse(text).success).toBe(false);
});

test('keeps every IPv4 address and port unchanged', () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.integer({ min: 1, max: 65_535 }), (ip, port) => {
      expect(deviceAddressSchema.parse(`http://${ip}:${port}/`)).toBe(`${ip}:${port}`);
    }),
    { seed: 7 },
  );
});
