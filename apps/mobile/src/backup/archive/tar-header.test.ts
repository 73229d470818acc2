import { spawnSync } from 'node:child_process';

import fc from 'fast-check';

import { decodeTarHeader, encodeTarHeader } from './tar-header';

const PROPERTY_OPTIONS = { seed: 8 };

test('decodes every header that it encodes', () => {
  const headers = fc.record({
    name: fc.stringMatching(/^[\w./-]{1,100}$/),
    sizeBytes: fc.integer({ min: 0, max: 8 ** 12 - 1 }),
  });

  fc.assert(
    fc.property(headers, (header) => {
      expect(decodeTarHeader(encodeTarHeader(header, new Date()))).toEqual(header);
    }),
    PROPERTY_OPTIONS,
  );
});

test('refuses random bytes', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 512, size: 'max' }),
      (block) => decodeTarHeader(block) === null,
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([5e9, 9e9])('the tar command reads a size of %i bytes', (sizeBytes) => {
  const input = encodeTarHeader({ name: 'audio.wav', sizeBytes }, new Date());

  const { stdout } = spawnSync('tar', ['-tvf', '-'], { input, encoding: 'utf8' });

  expect(stdout).toContain(` ${sizeBytes} `);
});
