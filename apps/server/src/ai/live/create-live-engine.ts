import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';

import type { LiveLine } from '@earmark/contract/live';

import { listRecognitionModels, listTranslationModels } from '../models/model-paths';
import { createRpcProcess } from '../speech/rpc-process';
import { listTranslationPairs } from '../translation/translation-pairs';
import type { LiveEngine } from './live-engine';
import type { LiveParentFunctions, LiveProcessFunctions } from './live-process';

/** Voice detection for all streams shares one thread. A larger machine runs more API processes. */
const MAX_CORE_COUNT = 16;
/** With more, finals leave too little idle time for partials to follow the speech. */
const STREAM_COUNT_PER_CORE = 3;

interface LiveEngineOptions {
  modelDirectory: string;
}

/** Starts live recognition in a child process, and resolves once its models are loaded. */
export async function createLiveEngine({ modelDirectory }: LiveEngineOptions): Promise<LiveEngine> {
  const languages = listRecognitionModels(modelDirectory).flatMap((model) => model.languages);
  const coreCount = Math.min(availableParallelism(), MAX_CORE_COUNT);
  const lineListeners = new Map<string, (line: LiveLine) => void>();
  const parentFunctions: LiveParentFunctions = {
    reportLine: (streamId, line) => lineListeners.get(streamId)?.(line),
  };
  const liveProcess = createRpcProcess<LiveProcessFunctions>({
    entryUrl: new URL('./live-process.ts', import.meta.url),
    processArguments: [modelDirectory, String(coreCount)],
    environment: { UV_THREADPOOL_SIZE: String(coreCount) },
    parentFunctions,
  });
  await liveProcess.getClient().waitUntilReady();

  return {
    languages,
    translationPairs: listTranslationPairs(languages, listTranslationModels(modelDirectory)),
    maxStreamCount: coreCount * STREAM_COUNT_PER_CORE,

    openStream(request, onLine) {
      // A stream's state lives in one child, so it keeps this client even if the child exits.
      const client = liveProcess.getClient();
      const streamId = randomUUID();
      lineListeners.set(streamId, onLine);
      void client.openStream.asEvent(streamId, request);
      return {
        writeInput: (input) => client.writeInput(streamId, input),
        close() {
          lineListeners.delete(streamId);
          if (!client.$closed) {
            void client.closeStream.asEvent(streamId);
          }
        },
      };
    },

    close: () => liveProcess.close(),
  };
}
