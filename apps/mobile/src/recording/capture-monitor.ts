import { MAX_WAVEFORM_PEAK_COUNT } from '@earmark/contract/limits';

import { MIN_FREE_SPACE_BYTES } from '@/files/free-space';
import type { CaptureEndReason, CaptureProgress } from '@/platform/audio-capture';
import type { Battery } from '@/platform/battery';
import { logFailure } from '@/platform/log-failure';
import type { Library } from '@/storage/library';
import { saveWaveform } from '@/storage/recording-rows';

import { createAmplitudeLog } from './amplitude-log';
import { isBatteryLow, LOW_FREE_SPACE_BYTES, MAX_DURATION_MS } from './capture-limits';
import { isCaptureOpen, type RecorderStore } from './recorder-state';

const RESOURCE_CHECK_INTERVAL_MS = 5000;
const MIN_WAVEFORM_SAVE_INTERVAL_MS = 1000;

interface CaptureMonitorOptions {
  library: Library;
  battery: Battery;
  store: RecorderStore;
  recordingId: string;
  onLimit: (reason: CaptureEndReason) => void;
}

export interface CaptureMonitor {
  handleProgress: (progress: CaptureProgress) => void;
  savePeaks(): Promise<void>;
}

/**
 * Keeps the state, the stored waveform and the limits of one capture up to date. Progress reports
 * drive it, because Android stops JavaScript timers in the background.
 */
export function createCaptureMonitor(options: CaptureMonitorOptions): CaptureMonitor {
  const { library, battery, store, recordingId, onLimit } = options;
  const amplitudeLog = createAmplitudeLog();
  let nextResourceCheckMs = 0;
  let nextWaveformSaveMs = MIN_WAVEFORM_SAVE_INTERVAL_MS;

  function isMonitoring(): boolean {
    const { status, recording } = store.getState();
    return isCaptureOpen(status) && recording?.id === recordingId;
  }

  async function checkStorage(): Promise<void> {
    const freeSpaceBytes = await library.fileStore.getFreeSpaceBytes();
    if (isMonitoring()) {
      store.setState({ isStorageLow: freeSpaceBytes < LOW_FREE_SPACE_BYTES });
      if (freeSpaceBytes <= MIN_FREE_SPACE_BYTES) {
        onLimit('storageLimit');
      }
    }
  }

  async function checkBattery(): Promise<void> {
    const batteryStatus = await battery.getStatus();
    if (isMonitoring()) {
      store.setState({ isBatteryLow: isBatteryLow(batteryStatus) });
    }
  }

  function savePeaks(): Promise<void> {
    const peaks = amplitudeLog.getWaveformPeaks();
    return logFailure('Saving the waveform', saveWaveform(library.database, recordingId, peaks));
  }

  function handleProgress({ status, durationMs, amplitude }: CaptureProgress): void {
    const state = store.getState();
    if (!isMonitoring() || (status === state.status && durationMs === state.durationMs)) {
      return;
    }
    amplitudeLog.addAmplitude(Math.min(durationMs, MAX_DURATION_MS), amplitude);
    store.setState({ status, durationMs, levels: amplitudeLog.getRecentLevels() });

    if (durationMs >= MAX_DURATION_MS) {
      onLimit('durationLimit');
      return;
    }
    if (durationMs >= nextResourceCheckMs) {
      nextResourceCheckMs = durationMs + RESOURCE_CHECK_INTERVAL_MS;
      void logFailure('Checking the free space', checkStorage());
      void logFailure('Checking the battery', checkBattery());
    }
    if (durationMs >= nextWaveformSaveMs) {
      // After a crash, the stored waveform lacks at most one peak or one second.
      const peakDurationMs = durationMs / MAX_WAVEFORM_PEAK_COUNT;
      nextWaveformSaveMs = durationMs + Math.max(MIN_WAVEFORM_SAVE_INTERVAL_MS, peakDurationMs);
      void savePeaks();
    }
  }

  return { handleProgress, savePeaks };
}
