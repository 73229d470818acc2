import { expect, test } from 'vitest';

import { encodeM4a } from './encode-m4a';
import { SAMPLE_RATE_HZ } from './pcm';
import { probeAudioFile } from './probe-audio-file';
import { writeTestFile } from './test/audio-files';

test('writes a file that declares the duration of the samples', async () => {
  const bytes = await encodeM4a(new Float32Array(12 * SAMPLE_RATE_HZ));

  expect((await probeAudioFile(await writeTestFile(bytes))).durationSec).toBeCloseTo(12, 0);
});
