import { LIVE_SAMPLE_RATE_HZ } from '@earmark/contract/limits';

import type { AudioCapture, CaptureStatus } from '@/platform/audio-capture';

import { writeBrowserFile } from './browser-file-store';
import { openBrowserMicrophone } from './browser-microphone';

export const BROWSER_CAPTURE_FILE_NAME = 'capture.wav';

const CHUNKS_PER_WRITE = 10;
const BYTES_PER_SAMPLE = 2;

function buildWavBlob(chunks: Blob[]): Blob {
  const samples = new Blob(chunks);
  return new Blob([
    'RIFF',
    Uint32Array.of(36 + samples.size),
    'WAVEfmt ',
    Uint32Array.of(16), // Format chunk size
    Uint16Array.of(1, 1), // PCM, mono
    Uint32Array.of(LIVE_SAMPLE_RATE_HZ, LIVE_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, 8 * BYTES_PER_SAMPLE),
    'data',
    Uint32Array.of(samples.size),
    samples,
  ]);
}

/** Captures to WAV, because Chromium has no AAC encoder on Linux. The file is stored every second. */
export function createBrowserAudioCapture(
  onSamples?: (samples: Float32Array) => void,
): AudioCapture {
  return {
    async startCapture({ outputDirectory, registerOutput, onProgress }) {
      const path = `${outputDirectory}/${BROWSER_CAPTURE_FILE_NAME}`;
      const chunks: Blob[] = [];
      let status: CaptureStatus = 'recording';
      let durationMs = 0;

      function appendSamples(samples: Float32Array): void {
        if (status !== 'recording') {
          return;
        }
        const clippedSamples = samples.map((sample) => Math.max(-1, Math.min(1, sample)));
        chunks.push(new Blob([Int16Array.from(clippedSamples, (sample) => sample * 0x7fff)]));
        durationMs += (samples.length * 1000) / LIVE_SAMPLE_RATE_HZ;
        if (chunks.length % CHUNKS_PER_WRITE === 0) {
          void writeBrowserFile(path, buildWavBlob(chunks));
        }
        onSamples?.(clippedSamples);
        onProgress({ status, durationMs, amplitude: Math.max(...clippedSamples.map(Math.abs)) });
      }

      async function setStatus(newStatus: CaptureStatus): Promise<void> {
        status = newStatus;
        onProgress({ status, durationMs, amplitude: 0 });
      }

      await registerOutput(path);
      const closeMicrophone = await openBrowserMicrophone(LIVE_SAMPLE_RATE_HZ, appendSamples);
      return {
        pause: () => setStatus('paused'),
        resume: () => setStatus('recording'),
        async stop() {
          await closeMicrophone();
          await writeBrowserFile(path, buildWavBlob(chunks));
        },
      };
    },
  };
}
