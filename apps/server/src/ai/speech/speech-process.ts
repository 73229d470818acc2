/** Entry point of the child process that runs the speech models for `createSpeechEngine`. */
import type { ApiErrorCode } from '@earmark/contract/errors';

import { embedVoiceSample } from '../speakers/embed-voice-sample';
import { serveParentProcess } from './rpc-process';
import { AudioRejectedError, type TranscriptionRequest } from './speech-engine';
import { loadSpeechModels, type ModelSession } from './speech-models';
import { transcribeFile } from './transcribe-file';

/** A rejection travels as a value because serializing an error drops its class and its `code`. */
export type CallOutcome<Value> =
  { value: Value } | { rejection: { code: ApiErrorCode; message: string; cause: unknown } };

export type SpeechProcessFunctions = typeof processFunctions;

export interface SpeechParentFunctions {
  reportProgress: (callId: string, progressPercent: number) => void;
}

const [modelDirectory = '', coreCount] = process.argv.slice(2);
const modelsPromise = loadSpeechModels(modelDirectory, Number(coreCount));
const abortControllers = new Map<string, AbortController>();

async function runCall<Value>(
  callId: string,
  operation: (models: ModelSession, signal: AbortSignal) => Promise<Value>,
): Promise<CallOutcome<Value>> {
  const abortController = new AbortController();
  abortControllers.set(callId, abortController);
  try {
    const { signal } = abortController;
    return { value: await operation((await modelsPromise).createSession(signal), signal) };
  } catch (error) {
    if (error instanceof AudioRejectedError) {
      return { rejection: { code: error.code, message: error.message, cause: error.cause } };
    }
    throw error;
  } finally {
    // Drops the work that a failed call left in the queue.
    abortController.abort();
    abortControllers.delete(callId);
  }
}

const processFunctions = {
  async waitUntilReady() {
    await modelsPromise;
  },
  transcribeFile: (callId: string, request: TranscriptionRequest) =>
    runCall(callId, (models, signal) =>
      transcribeFile(models, request, {
        signal,
        onProgress: (progressPercent): void =>
          void parent.reportProgress.asEvent(callId, progressPercent),
      }),
    ),
  embedVoiceSample: (callId: string, audioPath: string) =>
    runCall(callId, (models) => embedVoiceSample(models, audioPath)),
  abortCall(callId: string) {
    abortControllers.get(callId)?.abort(new Error(`Call ${callId} was aborted`));
  },
};

const parent = serveParentProcess<SpeechParentFunctions>(processFunctions);
