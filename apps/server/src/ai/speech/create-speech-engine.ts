import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { listRecognitionModels } from '../models/model-paths';
import { createRpcProcess } from './rpc-process';
import { AudioRejectedError, type SpeechEngine, type TranscriptionOptions } from './speech-engine';
import type { CallOutcome, SpeechParentFunctions, SpeechProcessFunctions } from './speech-process';

/** Each core in use adds about 100 MB. A larger machine runs more worker processes. */
const MAX_CORE_COUNT = 6;
/** Recognition occupies one libuv pool thread per core; these keep file I/O from waiting for it. */
const FILE_IO_THREAD_COUNT = 2;
/** Leaves API requests and live transcription nine times this process's share of a busy core. */
const NICE_INCREMENT = 10;
/** glibc returns freed blocks of this size to the system. By default it retains up to 32 MiB each. */
const MMAP_THRESHOLD_BYTES = 1024 ** 2;

interface SpeechEngineOptions {
  modelDirectory: string;
}

function unwrapOutcome<Value>(outcome: CallOutcome<Value>): Value {
  if ('rejection' in outcome) {
    const { code, message, cause } = outcome.rejection;
    throw new AudioRejectedError(code, message, { cause });
  }
  return outcome.value;
}

/** Starts the speech models in a child process, and resolves once they are loaded. */
export async function createSpeechEngine({
  modelDirectory,
}: SpeechEngineOptions): Promise<SpeechEngine> {
  const languages = listRecognitionModels(modelDirectory).flatMap((model) => model.languages);
  const coreCount = Math.min(availableParallelism(), MAX_CORE_COUNT);
  const progressListeners = new Map<string, TranscriptionOptions['onProgress']>();
  const parentFunctions: SpeechParentFunctions = {
    reportProgress: (callId, progressPercent) => progressListeners.get(callId)?.(progressPercent),
  };
  const speechProcess = createRpcProcess<SpeechProcessFunctions>({
    entryUrl: new URL('./speech-process.ts', import.meta.url),
    processArguments: [modelDirectory, String(coreCount)],
    environment: {
      UV_THREADPOOL_SIZE: String(coreCount + FILE_IO_THREAD_COUNT),
      MALLOC_MMAP_THRESHOLD_: String(MMAP_THRESHOLD_BYTES),
    },
    niceIncrement: NICE_INCREMENT,
    parentFunctions,
  });
  await speechProcess.getClient().waitUntilReady();

  return {
    languages,

    async transcribeFile(request, { signal, onProgress }) {
      signal.throwIfAborted();
      if (!languages.includes(request.language)) {
        throw new AudioRejectedError(
          'unsupported_language',
          "This server can't transcribe that language.",
        );
      }
      const client = speechProcess.getClient();
      const callId = randomUUID();
      function abortCall(): void {
        if (!client.$closed) {
          void client.abortCall.asEvent(callId);
        }
      }

      progressListeners.set(callId, onProgress);
      signal.addEventListener('abort', abortCall);
      try {
        return unwrapOutcome(await client.transcribeFile(callId, request));
      } catch (error) {
        signal.throwIfAborted();
        throw error;
      } finally {
        progressListeners.delete(callId);
        signal.removeEventListener('abort', abortCall);
      }
    },

    async embedVoiceSample(audioPath) {
      return unwrapOutcome(
        await speechProcess.getClient().embedVoiceSample(randomUUID(), audioPath),
      );
    },

    close: () => speechProcess.close(),
  };
}
