import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { beforeAll, describe, expect, test } from 'vitest';

import { CORPUS_DIRECTORY, SHARED_MODEL_DIRECTORY } from '../../../../../dev/paths';
import { SHOULD_SKIP_SHARED_DATA_TESTS } from '../../test/shared-data';
import { decodeAudioFile } from '../audio/decode-audio-file';
import { decodePcm } from '../audio/pcm';
import { runInTemporaryDirectory } from '../audio/temporary-directory';
import { createAudioFile } from '../audio/test/audio-files';
import { loadRecognizers, type Recognizer } from './recognizer';
import { joinWords } from './word';

/** "Welcome to the Cumulus Media quarterly earnings conference call", from 1.04 s. */
async function readGreetingSamples(): Promise<Float32Array> {
  const callPath = join(CORPUS_DIRECTORY, 'diarization/earnings21/4386541.opus');
  return decodePcm(
    await buffer(decodeAudioFile(await createAudioFile(['-i', callPath, '-t', '5']))),
  );
}

describe.skipIf(SHOULD_SKIP_SHARED_DATA_TESTS)('with the real model', () => {
  let getRecognizer: (language: string) => Recognizer;

  // The English model also stands in for the multilingual one, which has the same file layout.
  beforeAll(async () => {
    getRecognizer = await runInTemporaryDirectory(async (modelDirectory) => {
      for (const modelName of ['parakeet-110m-en', 'fastconformer-multilingual']) {
        await symlink(
          join(SHARED_MODEL_DIRECTORY, 'parakeet-110m-en'),
          join(modelDirectory, modelName),
        );
      }
      return loadRecognizers(modelDirectory);
    });
  });

  test('decodes English into whole words', async () => {
    const words = await getRecognizer('en').recognizeWords(await readGreetingSamples());

    expect(joinWords(words)).toMatch(/quarterly earnings conference call/i);
  });

  test('times a word from its first sound', async () => {
    const [firstWord] = await getRecognizer('en').recognizeWords(await readGreetingSamples());

    expect(Math.abs(firstWord.startMs - 1_040)).toBeLessThan(200);
  });

  test('decodes an optional language without the English graph', async () => {
    const words = await getRecognizer('de').recognizeWords(await readGreetingSamples());

    expect(joinWords(words)).toMatch(/^Welcome to the/);
  });

  test.each([0, 1, 16_000])('finds no words in %d samples of silence', async (sampleCount) => {
    expect(await getRecognizer('en').recognizeWords(new Float32Array(sampleCount))).toEqual([]);
  });
});
