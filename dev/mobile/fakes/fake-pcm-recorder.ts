import { LIVE_SAMPLE_RATE_HZ } from '@earmark/contract/limits';

import type { CaptureEndReason, CaptureStatus } from '@/platform/audio-capture';
import { PCM_BUFFER_MS, type PcmRecorder, type PcmRecorderOptions } from '@/platform/pcm-recorder';

const TONE_BUFFER = Float32Array.from(
  { length: (LIVE_SAMPLE_RATE_HZ * PCM_BUFFER_MS) / 1000 },
  (_, index) => 0.5 * Math.sin((index * Math.PI) / 16),
);

interface FakePcmRecorder extends PcmRecorder {
  /** Delivers `durationMs` of a tone at once, unless the capture is paused or stopped. */
  captureAudio(durationMs: number): void;
  /** Changes the status from outside the app, as a phone call does. */
  setStatus(status: CaptureStatus): void;
  /** Ends the capture from outside the app. */
  endCapture(reason: CaptureEndReason): void;
}

/** It has no AAC encoder, so its recordings are saved from the journal, as WAV. */
export function createFakePcmRecorder(): FakePcmRecorder {
  let activeOptions: PcmRecorderOptions | null = null;
  let status: CaptureStatus = 'recording';

  function setStatus(newStatus: CaptureStatus): void {
    status = newStatus;
    activeOptions?.onStatus(status);
  }

  return {
    async startRecording(options) {
      activeOptions = options;
      status = 'recording';
      return {
        pause: async () => setStatus('paused'),
        resume: async () => setStatus('recording'),
        async stop() {
          activeOptions = null;
        },
      };
    },
    captureAudio(durationMs) {
      for (let timeMs = 0; timeMs < durationMs && status === 'recording'; timeMs += PCM_BUFFER_MS) {
        activeOptions?.onSamples(TONE_BUFFER);
      }
    },
    setStatus,
    endCapture: (reason) => activeOptions?.onEnd(reason),
  };
}
