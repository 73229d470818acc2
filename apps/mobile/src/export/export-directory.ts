import type { Library } from '@/storage/library';

export function getExportDirectory({ temporaryDirectory }: Library, recordingId: string): string {
  return `${temporaryDirectory}/exports/${recordingId}`;
}
