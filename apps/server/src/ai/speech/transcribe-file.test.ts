import { expect, onTestFinished, test, vi } from 'vitest';

import { synthesizeAudioFile } from '../audio/test/audio-files';
import { createEmbedding } from '../speakers/test/voices';
import type { ModelSession } from './speech-models';
import { createWords } from './test/words';
import { transcribeFile } from './transcribe-file';

const FRAME_SAMPLE_COUNT = 512;

async function transcribeWithModels(overrides: Partial<ModelSession>) {
  const models: ModelSession = {
    createVoiceDetector: () => ({
      detectSpeechFrames: (samples) =>
        Array.from({ length: samples.length / FRAME_SAMPLE_COUNT }, () => true),
    }),
    recognizeWords: async () => createWords('Hello there.'),
    computeEmbedding: async () => createEmbedding({ 0: 1 }),
    ...overrides,
  };
  const audioPath = await synthesizeAudioFile('sine=duration=2');
  return transcribeFile(
    models,
    { audioPath, language: 'en', voiceprints: [], vocabularyTerms: [] },
    { signal: new AbortController().signal, onProgress: () => undefined },
  );
}

test('keeps the text when speaker embedding fails', async () => {
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => consoleError.mockRestore());

  const { segments } = await transcribeWithModels({
    computeEmbedding: () => Promise.reject(new Error('Worker thread exited')),
  });

  expect(segments).toMatchObject([{ speakerLabel: 'Speaker 1', text: 'Hello there.' }]);
});

test('rejects when recognition fails, instead of returning a transcript with a gap', async () => {
  const error = new Error('Recognition failed');

  await expect(transcribeWithModels({ recognizeWords: () => Promise.reject(error) })).rejects.toBe(
    error,
  );
});
