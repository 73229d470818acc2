import { startLiveCapture } from '@/live/live-capture';
import type { AudioCapture } from '@/platform/audio-capture';
import { PCM_BUFFER_MS } from '@/platform/pcm-recorder';
import { createWavHeader } from '@/recording/wav/wav-header';

import { browserFileStore, writeBrowserFile } from './browser-file-store';
import { browserPcmRecorder } from './browser-pcm-recorder';

const BUFFERS_PER_WRITE = 1000 / PCM_BUFFER_MS;

/** Captures to WAV, because Chromium on Linux has no AAC encoder. Stores the file every second. */
export const browserAudioCapture: AudioCapture = {
  async startCapture(options) {
    const path = `${options.outputDirectory}/capture.wav`;
    const pendingBuffers: Uint8Array<ArrayBuffer>[] = [];
    let samples = new Blob();

    function writeWavFile(): Promise<void> {
      samples = new Blob([samples, ...pendingBuffers.splice(0)]);
      return writeBrowserFile(path, new Blob([createWavHeader(samples.size).slice(), samples]));
    }

    const session = await startLiveCapture(
      {
        pcmRecorder: browserPcmRecorder,
        fileStore: browserFileStore,
        onAudio(pcmBytes) {
          if (pendingBuffers.push(pcmBytes) >= BUFFERS_PER_WRITE) {
            void writeWavFile();
          }
        },
        onAudioEnd: () => undefined,
      },
      { ...options, registerOutput: () => options.registerOutput(path) },
    );
    return { ...session, stop: () => session.stop().finally(writeWavFile) };
  },
};
