import { generateMedia } from '@/files/test/audio-files';
import { runWithOpenFile } from '@/platform/file-store';
import { createTestStorage, writeTestFile } from '@/test/test-library';

import { estimateWavPeaks } from './wav-peaks';

/** One second each of silence, of a tone at half its final amplitude, and of the full tone. */
const RISING_TONE = 'aevalsrc=0.4*floor(t)*sin(2*PI*440*t):duration=3';

async function estimatePeaksForCodec(codecName: string) {
  const storage = createTestStorage();
  const bytes = generateMedia(RISING_TONE, [
    '-ar',
    '16000',
    '-ac',
    '2',
    '-c:a',
    codecName,
    '-f',
    'wav',
  ]);
  await writeTestFile(storage, 'input', bytes);
  return runWithOpenFile(storage.fileStore.openReader('input'), estimateWavPeaks);
}

test.each(['pcm_u8', 'pcm_s16le', 'pcm_s24le', 'pcm_s32le', 'pcm_f32le'])(
  'follows the amplitude of %s audio',
  async (codecName) => {
    const peaks = await estimatePeaksForCodec(codecName);

    expect([peaks[0], peaks[peaks.length / 2], peaks.at(-1)]).toEqual([
      0,
      expect.closeTo(50, -1),
      100,
    ]);
  },
);

test('returns null for compressed audio', async () => {
  expect(await estimatePeaksForCodec('adpcm_ima_wav')).toBeNull();
});
