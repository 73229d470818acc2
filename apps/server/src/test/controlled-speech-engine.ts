import type { TranscriptionResult } from '@earmark/contract/transcripts';
import { vi } from 'vitest';

import type {
  SpeechEngine,
  TranscriptionOptions,
  TranscriptionRequest,
} from '../ai/speech/speech-engine';
import { WAIT_OPTIONS } from './audio-requests';

export const TRANSCRIPTION_RESULT: TranscriptionResult = {
  segments: [
    { startMs: 0, endMs: 900, speakerLabel: 'Speaker 1', voiceprintId: null, text: 'Hello.' },
  ],
  durationMs: 1_000,
  waveformPeaks: [10, 80],
  speakerSamples: [],
};

interface TranscriptionCall extends TranscriptionOptions {
  request: TranscriptionRequest;
  resolve(result: TranscriptionResult): void;
  reject(error: Error): void;
}

/** Returns an engine whose transcriptions stay pending until the test settles or aborts them. */
export function createControlledSpeechEngine() {
  const pendingCalls: TranscriptionCall[] = [];
  const engine: SpeechEngine = {
    languages: ['en'],
    transcribeFile: (request, options) =>
      new Promise((resolve, reject) => {
        options.signal.throwIfAborted();
        options.signal.addEventListener('abort', () => reject(options.signal.reason));
        pendingCalls.push({ request, ...options, resolve, reject });
      }),
    embedVoiceSample: async () => ({ embedding: [0.5, -0.25], sampleSec: 12 }),
    close: async () => {},
  };
  return {
    ...engine,
    /** The calls that `takeCall` has not returned yet, oldest first. */
    pendingCalls,
    takeCall: () => vi.waitUntil(() => pendingCalls.shift(), WAIT_OPTIONS),
  };
}
