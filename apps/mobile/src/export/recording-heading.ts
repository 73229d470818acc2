import { formatDateTime } from '@/formatting/format-date';
import { formatDuration } from '@/formatting/format-duration';
import type { Recording } from '@/storage/schema/recordings';

export type RecordingHeading = Pick<Recording, 'title' | 'createdAt' | 'durationSec'>;

export function formatDateAndDuration({ createdAt, durationSec }: RecordingHeading): string {
  return `${formatDateTime(createdAt)} · ${formatDuration(durationSec * 1000)}`;
}
