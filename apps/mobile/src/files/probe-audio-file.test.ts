import fc from 'fast-check';

import { createTestStorage, writeTestFile } from '@/test/test-library';

import { probeAudioFile } from './probe-audio-file';
import { generateMedia, generateTone } from './test/audio-files';

async function probeBytes(bytes: Uint8Array) {
  const storage = createTestStorage();
  await writeTestFile(storage, 'input', bytes);
  return probeAudioFile(storage.fileStore, 'input');
}

test.each([
  ['an empty file', Buffer.alloc(0)],
  [
    'UTF-16 text, whose byte order mark resembles an MPEG frame',
    Buffer.from('\uFEFFNotes '.repeat(500), 'utf16le'),
  ],
  ['an image', generateMedia('color', ['-frames:v', '1', '-f', 'mjpeg'])],
  ['a video without sound', generateMedia('color=duration=0.2', ['-f', 'matroska'])],
])('finds no audio in %s', async (_description, bytes) => {
  expect(await probeBytes(bytes)).toBeNull();
});

test('measures the remaining duration of a truncated ADTS file', async () => {
  const bytes = generateTone('adts');

  const audioInfo = await probeBytes(bytes.subarray(0, bytes.length / 2));

  expect(audioInfo?.durationSec).toBeCloseTo(1, 1);
});

test('accepts a WAV file whose sizes were never written', async () => {
  const bytes = generateTone('wav');
  bytes.writeUInt32LE(0, 'RIFF'.length);
  bytes.writeUInt32LE(0, bytes.indexOf('data') + 'data'.length);

  expect(await probeBytes(bytes)).toMatchObject({ extension: 'wav' });
});

test('rejects when the file cannot be read', async () => {
  await expect(probeAudioFile(createTestStorage().fileStore, 'missing')).rejects.toThrow('ENOENT');
});

test.each([
  ['adts', 'aac'],
  ['asf', 'wma'],
  ['caf', 'caf'],
  ['flac', 'flac'],
  ['ismv', 'm4a'],
  ['mp3', 'mp3'],
  ['ogg', 'ogg'],
  ['wav', 'wav'],
  ['webm', 'webm'],
])('identifies truncated %s as .%s or as no audio', async (formatName, extension) => {
  const bytes = generateTone(formatName);
  const lengths = fc.oneof(fc.nat(200), fc.nat(bytes.length));

  await fc.assert(
    fc.asyncProperty(lengths, async (length) => {
      const audioInfo = await probeBytes(bytes.subarray(0, length));
      expect([extension, undefined]).toContain(audioInfo?.extension);
      expect(Number.isFinite(audioInfo?.durationSec ?? 0)).toBe(true);
    }),
    { seed: 1, numRuns: 40 },
  );
});
