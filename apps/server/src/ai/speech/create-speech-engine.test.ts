import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type TranscriptionResult, transcriptionResultSchema } from '@earmark/contract/transcripts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { CORPUS_DIRECTORY, SHARED_MODEL_DIRECTORY } from '../../../../../dev/paths';
import { SHOULD_SKIP_SHARED_DATA_TESTS } from '../../test/shared-data';
import { createAudioFile, synthesizeAudioFile, writeTestFile } from '../audio/test/audio-files';
import { createSpeechEngine } from './create-speech-engine';
import type { SpeechEngine, TranscriptionOptions, TranscriptionRequest } from './speech-engine';

/** An agent named Linda and a caller named Mary Smith. */
const CALL_PATH = join(CORPUS_DIRECTORY, 'diarization/harper-valley/e11c7e2a8fd449b6.opus');
/** The same agent in another call. */
const AGENT_PATH = join(CORPUS_DIRECTORY, 'speakers/harper-valley/46-03aad8e17c8d4d81.opus');
const LONG_CALL_PATH = join(CORPUS_DIRECTORY, 'diarization/earnings21/4386541.opus');

function cutCall(durationSec: number): Promise<string> {
  return createAudioFile(['-i', CALL_PATH, '-t', String(durationSec)]);
}

function getText({ segments }: TranscriptionResult): string {
  return segments.map((segment) => segment.text).join(' ');
}

/** Returns the speaker labels of the agent and the caller. */
function getCallLabels({ segments }: TranscriptionResult) {
  return ['Linda', 'Mary'].map(
    (name) => segments.find(({ text }) => text.includes(name))?.speakerLabel,
  );
}

describe.skipIf(SHOULD_SKIP_SHARED_DATA_TESTS)('with the real models', () => {
  let engine: SpeechEngine;
  let callResult: TranscriptionResult;
  const callProgress: number[] = [];

  function transcribeFile(
    audioPath: string,
    request: Partial<TranscriptionRequest> = {},
    options: Partial<TranscriptionOptions> = {},
  ) {
    return engine.transcribeFile(
      { audioPath, language: 'en', voiceprints: [], vocabularyTerms: [], ...request },
      { signal: new AbortController().signal, onProgress: () => undefined, ...options },
    );
  }

  async function createVoiceprint(name: string, audioPath: string) {
    return {
      id: randomUUID(),
      name,
      embedding: (await engine.embedVoiceSample(audioPath)).embedding,
    };
  }

  beforeAll(async () => {
    engine = await createSpeechEngine({ modelDirectory: SHARED_MODEL_DIRECTORY });
  });
  beforeAll(async () => {
    callResult = await transcribeFile(
      CALL_PATH,
      {},
      { onProgress: (percent) => callProgress.push(percent) },
    );
  });
  afterAll(() => engine.close());

  test('transcribes speech with punctuation', () => {
    expect(getText(callResult)).toContain('I would like to reset my password.');
  });

  test('labels two speakers in order of appearance', () => {
    expect(getCallLabels(callResult)).toEqual(['Speaker 1', 'Speaker 2']);
  });

  test('reports increasing progress', () => {
    expect(callProgress).toEqual([...new Set(callProgress)].sort((left, right) => left - right));
    expect(callProgress.at(-1)).toBeGreaterThan(80);
  });

  test('names only the speaker who was enrolled from another call', async () => {
    const voiceprints = [await createVoiceprint('Ana', AGENT_PATH)];

    expect(getCallLabels(await transcribeFile(await cutCall(20), { voiceprints }))).toEqual([
      'Ana',
      'Speaker 1',
    ]);
  });

  test('returns speaker samples that enrol their own speakers', async () => {
    const voiceprints = await Promise.all(
      callResult.speakerSamples.map(async ({ speakerLabel, audioBase64 }) =>
        createVoiceprint(
          `Enrolled ${speakerLabel}`,
          await writeTestFile(Buffer.from(audioBase64, 'base64')),
        ),
      ),
    );

    expect(getCallLabels(await transcribeFile(await cutCall(20), { voiceprints }))).toEqual([
      'Enrolled Speaker 1',
      'Enrolled Speaker 2',
    ]);
  });

  test('spells a name as the vocabulary does', async () => {
    const path = await createAudioFile(['-i', LONG_CALL_PATH, '-t', '9']);

    expect(getText(await transcribeFile(path, { vocabularyTerms: ['Collin Jones'] }))).toContain(
      'Collin Jones',
    );
  });

  test('transcribes speech that is 30 dB quieter than the speech before it', async () => {
    const path = await createAudioFile([
      '-i',
      LONG_CALL_PATH,
      '-t',
      '9',
      '-af',
      "volume=-30dB:enable='gt(t,5)'",
    ]);

    expect(getText(await transcribeFile(path))).toContain('turn the call over');
  });

  describe.each(['anullsrc', 'anoisesrc=seed=1:color=pink', 'sine=frequency=220'])(
    'given %s',
    (source) => {
      const createFile = () => createAudioFile(['-f', 'lavfi', '-i', source, '-t', '12']);

      test('finds no words', async () => {
        expect((await transcribeFile(await createFile())).segments).toEqual([]);
      });

      test('refuses to enrol it', async () => {
        await expect(engine.embedVoiceSample(await createFile())).rejects.toMatchObject({
          code: 'insufficient_speech',
        });
      });
    },
  );

  test.each([9.7, 30.3])(
    'enrols a sample of %d s, as a recorder stopped at a limit writes',
    async (durationSec) => {
      const path = await createAudioFile([
        '-ss',
        '120',
        '-i',
        LONG_CALL_PATH,
        '-t',
        String(durationSec),
      ]);

      expect((await engine.embedVoiceSample(path)).sampleSec).toBeCloseTo(durationSec, 1);
    },
  );

  test.each([9, 31])('refuses to enrol a sample of %d s', async (durationSec) => {
    const path = await synthesizeAudioFile(`sine=duration=${durationSec}`);

    await expect(engine.embedVoiceSample(path)).rejects.toMatchObject({
      code: 'invalid_sample_duration',
    });
  });

  test('refuses a language without a model', async () => {
    await expect(transcribeFile(CALL_PATH, { language: 'zh' })).rejects.toMatchObject({
      code: 'unsupported_language',
    });
  });

  test('decodes every format in the corpus from a file without an extension', async () => {
    const formatDirectory = join(CORPUS_DIRECTORY, 'formats');
    const manifest = await readFile(join(formatDirectory, 'manifest.jsonl'), 'utf8');
    for (const line of manifest.trim().split('\n')) {
      const { audio, decodedDurationSeconds } = JSON.parse(line);
      const path = await writeTestFile(await readFile(join(formatDirectory, audio)));

      const { durationMs } = transcriptionResultSchema.parse(await transcribeFile(path));

      expect(Math.abs(durationMs - decodedDurationSeconds * 1000), audio).toBeLessThan(150);
    }
  });

  test('finishes a short file while a long one runs, which can then be aborted', async () => {
    const abortController = new AbortController();
    let longProgressPercent = 0;
    const longResult = transcribeFile(
      LONG_CALL_PATH,
      {},
      { signal: abortController.signal, onProgress: (percent) => (longProgressPercent = percent) },
    );
    await expect.poll(() => longProgressPercent, { timeout: 120_000 }).toBeGreaterThan(0);

    await transcribeFile(await cutCall(5));
    abortController.abort();

    await expect(longResult).rejects.toBe(abortController.signal.reason);
    expect(longProgressPercent).toBeLessThan(60);
  });
});
