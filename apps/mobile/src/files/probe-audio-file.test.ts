import fc from 'fast-check';

import { createTestStorage, writeTestFile } from '@/test/test-library';

import { findFirstMp3Frame } from './mp3-frames';
import { probeAudioFile } from './probe-audio-file';
import { generateMedia, generateTone } from './test/audio-files';

async function probeBytes(bytes: Uint8Array, displayName?: string) {
  const storage = createTestStorage();
  await writeTestFile(storage, 'input', bytes);
  return probeAudioFile(storage.fileStore, 'input', displayName);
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

describe('a file with other bytes before its first MP3 frame', () => {
  function generatePrefixedMp3(sampleRateHz = 44_100) {
    const outputArguments = ['-id3v2_version', '0', '-write_xing', '0', '-f', 'mp3'];
    const frames = generateMedia(`sine=duration=2:sample_rate=${sampleRateHz}`, outputArguments);
    return Buffer.concat([Buffer.from('ICY 200 OK\r\n'.repeat(100)), frames]);
  }

  test.each([8000, 22_050, 44_100])('is MP3 audio at %i Hz', async (sampleRateHz) => {
    expect(await probeBytes(generatePrefixedMp3(sampleRateHz), 'Radio.MP3')).toMatchObject({
      extension: 'mp3',
      durationSec: expect.closeTo(2, 0),
    });
  });

  test('is not audio under the name of an archive', async () => {
    expect(await probeBytes(generatePrefixedMp3(), 'Radio.tar')).toBeNull();
  });
});

test('finds no MP3 frames in random bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 32_768, maxLength: 32_768 }), (bytes) => {
      expect(findFirstMp3Frame(bytes)).toBe(-1);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each(['caf', 'ismv', 'wav'])(
  'does not reject for %s with a damaged header',
  async (formatName) => {
    const bytes = generateTone(formatName);

    await fc.assert(
      fc.asyncProperty(fc.nat(120), fc.nat(255), async (offset, value) => {
        const damagedBytes = Buffer.from(bytes).fill(value, offset, offset + 1);
        await expect(probeBytes(damagedBytes)).resolves.toBeDefined();
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);
