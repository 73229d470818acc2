import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { getSpeakerModelPath, getVoiceActivityModelPath } from '../models/model-paths';
import { loadRecognizers } from './recognizer';
import { createStreamCollector } from './stream-collector';
import { createVoiceDetector, type VoiceDetector } from './voice-detector';
import type { Word } from './word';

const RECOGNITIONS_PER_COLLECTION = 20;

/** Samples are read only once a core is free, so queued work holds no audio in memory. */
type ReadSamples = () => Promise<Float32Array>;

/** The models as one engine call uses them. */
export interface ModelSession {
  createVoiceDetector(): VoiceDetector;
  recognizeWords(language: string, readSamples: ReadSamples): Promise<Word[]>;
  computeEmbedding(readSamples: ReadSamples): Promise<Float32Array>;
}

interface SpeechModels {
  /** Once `signal` aborts, the session's queued work rejects without running. */
  createSession(signal: AbortSignal): ModelSession;
}

export async function loadSpeechModels(
  modelDirectory: string,
  coreCount: number,
): Promise<SpeechModels> {
  // The embedding call blocks, so it needs threads. Each holds a copy of the model, and embedding
  // is under a third of the work.
  const embeddingThreadCount = Math.ceil(coreCount / 3);
  const embeddingPool = new Piscina<Float32Array, Float32Array>({
    filename: new URL('../speakers/embedding-worker.ts', import.meta.url).href,
    workerData: getSpeakerModelPath(modelDirectory),
    minThreads: embeddingThreadCount,
    maxThreads: embeddingThreadCount,
    // By default an idle thread blocks its event loop, where native streams are finalized.
    atomics: 'disabled',
  });
  const getRecognizer = await loadRecognizers(modelDirectory);
  const limitToCores = pLimit(coreCount);
  const countUsedStream = createStreamCollector(RECOGNITIONS_PER_COLLECTION);

  return {
    createSession(signal) {
      // A session keeps few tasks in the shared first-in, first-out queues, so sessions take turns
      // however much work each has left.
      const limitRecognition = pLimit(coreCount);
      const limitEmbedding = pLimit(coreCount);
      function readUnlessAborted(readSamples: ReadSamples): Promise<Float32Array> {
        signal.throwIfAborted();
        return readSamples();
      }

      return {
        createVoiceDetector: () => createVoiceDetector(getVoiceActivityModelPath(modelDirectory)),
        async recognizeWords(language, readSamples) {
          return limitRecognition(() =>
            limitToCores(async () =>
              getRecognizer(language).recognizeWords(await readUnlessAborted(readSamples)),
            ),
          ).finally(countUsedStream);
        },
        computeEmbedding: (readSamples) =>
          limitEmbedding(async () => embeddingPool.run(await readUnlessAborted(readSamples))),
      };
    },
  };
}
