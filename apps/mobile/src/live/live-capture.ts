import { LIVE_BYTES_PER_MS, LIVE_BYTES_PER_SAMPLE } from '@earmark/contract/live';
import { Mutex } from 'async-mutex';

import type { CaptureOptions, CaptureSession, CaptureStatus } from '@/platform/audio-capture';
import type { FileStore } from '@/platform/file-store';
import type { PcmRecorder } from '@/platform/pcm-recorder';

import { getJournalPath } from './live-audio-files';

const PCM_FULL_SCALE = 32_767;
const PROGRESS_INTERVAL_MS = 80;

interface LiveCaptureDependencies {
  pcmRecorder: PcmRecorder;
  fileStore: FileStore;
  onAudio: (pcmBytes: Uint8Array<ArrayBuffer>) => void;
  /** Called when audio stops arriving: on a pause, an interruption and the end of the capture. */
  onAudioEnd: () => void;
}

function encodePcm(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const view = new DataView(new ArrayBuffer(samples.length * LIVE_BYTES_PER_SAMPLE));
  samples.forEach((sample, index) => {
    const clampedSample = Math.max(-1, Math.min(1, sample));
    view.setInt16(index * LIVE_BYTES_PER_SAMPLE, Math.round(clampedSample * PCM_FULL_SCALE), true);
  });
  return new Uint8Array(view.buffer);
}

/** Starts a capture for the recorder that also journals its PCM and passes it to `onAudio`. */
export async function startLiveCapture(
  { pcmRecorder, fileStore, onAudio, onAudioEnd }: LiveCaptureDependencies,
  { outputDirectory, allowsBackground, registerOutput, onProgress, onEnd }: CaptureOptions,
): Promise<CaptureSession> {
  await registerOutput(outputDirectory);
  const journal = await fileStore.openWriter(getJournalPath(outputDirectory));
  const journalMutex = new Mutex();
  let status: CaptureStatus = 'recording';
  let durationMs = 0;
  let reportedDurationMs = 0;
  let amplitude = 0;

  function reportProgress(): void {
    onProgress({ status, durationMs, amplitude: Math.min(1, amplitude) });
    reportedDurationMs = durationMs;
    amplitude = 0;
  }

  async function appendToJournal(pcmBytes: Uint8Array): Promise<void> {
    try {
      await journalMutex.runExclusive(() => journal.appendBytes(pcmBytes));
    } catch (error) {
      console.warn(`Writing the journal in "${outputDirectory}" failed`, error);
      onEnd('failed');
    }
  }

  function handleSamples(samples: Float32Array): void {
    const pcmBytes = encodePcm(samples);
    void appendToJournal(pcmBytes);
    onAudio(pcmBytes);
    durationMs += pcmBytes.length / LIVE_BYTES_PER_MS;
    amplitude = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), amplitude);
    if (durationMs - reportedDurationMs >= PROGRESS_INTERVAL_MS) {
      reportProgress();
    }
  }

  function handleStatus(newStatus: CaptureStatus): void {
    if (newStatus !== 'recording') {
      onAudioEnd();
    }
    if (newStatus !== status) {
      status = newStatus;
      reportProgress();
    }
  }

  async function closeOutputs(): Promise<void> {
    onAudioEnd();
    await journalMutex.runExclusive(() => journal.close());
  }

  try {
    const session = await pcmRecorder.startRecording({
      outputDirectory,
      allowsBackground,
      onSamples: handleSamples,
      onStatus: handleStatus,
      onEnd,
    });
    return { ...session, stop: () => session.stop().finally(closeOutputs) };
  } catch (error) {
    await closeOutputs();
    throw error;
  }
}
