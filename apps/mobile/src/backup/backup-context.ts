import type { ComputeSha256 } from '@/platform/sha256';
import type { Library } from '@/storage/library';

export interface TransferProgress {
  completedBytes: number;
  totalBytes: number;
}

/** What one backup or restore runs with. */
export interface BackupContext {
  library: Library;
  computeSha256: ComputeSha256;
  /** A value of `Platform.OS`. */
  platform: string;
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}
