import type { StoreApi } from 'zustand/vanilla';

import type { CaptureEndReason, CaptureStatus } from '@/platform/audio-capture';
import type { Recording } from '@/storage/schema/recordings';

export type RecorderStatus = 'idle' | 'starting' | CaptureStatus | 'saving';
export type RecorderSource = Exclude<Recording['source'], 'device'>;

/** An outcome that the user did not ask for and must be told about. */
export interface RecorderNotice {
  kind: CaptureEndReason | 'recovered' | 'unsaved' | 'empty';
  recording: Recording;
}

export interface RecorderState {
  status: RecorderStatus;
  source: RecorderSource | null;
  recording: Recording | null;
  durationMs: number;
  levels: number[];
  bookmarkPositionsMs: number[];
  isForegroundOnly: boolean;
  isStorageLow: boolean;
  isBatteryLow: boolean;
  /** The recording that the latest capture produced, if any. */
  savedRecordingId: string | null;
  notices: RecorderNotice[];
}

export type RecorderStore = StoreApi<RecorderState>;

export const IDLE_STATE: Omit<RecorderState, 'notices'> = {
  status: 'idle',
  source: null,
  recording: null,
  durationMs: 0,
  levels: [],
  bookmarkPositionsMs: [],
  isForegroundOnly: false,
  isStorageLow: false,
  isBatteryLow: false,
  savedRecordingId: null,
};

export const STATUS_LABELS: Record<RecorderStatus, string> = {
  idle: 'Ready',
  starting: 'Starting…',
  recording: 'Recording',
  paused: 'Paused',
  interrupted: 'Interrupted',
  saving: 'Saving…',
};

/** Returns whether a capture has started and has not been stopped. */
export function isCaptureOpen(status: RecorderStatus): boolean {
  return status === 'recording' || status === 'paused' || status === 'interrupted';
}
