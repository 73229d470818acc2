import { eq } from 'drizzle-orm';

import { listActionItems } from '@/action-items/action-item-rows';
import type { IconName } from '@/components/icon-symbols';
import type { Database } from '@/storage/database';
import { mindMaps } from '@/storage/schema/mind-maps';
import { summaries } from '@/storage/schema/summaries';
import { segments } from '@/storage/schema/transcripts';

import type { ExportFormat, TextFormat } from './export-recording';

type ContentKind = 'audio' | 'transcript' | 'summary' | 'mindMap';

export interface ExportOption<Format extends ExportFormat> {
  format: Format;
  contentKind: ContentKind;
  title: string;
  icon: IconName;
}

export const FILE_OPTIONS: ExportOption<ExportFormat>[] = [
  { format: 'audio', contentKind: 'audio', title: 'Audio', icon: 'waveform' },
  {
    format: 'transcriptText',
    contentKind: 'transcript',
    title: 'Transcript as text',
    icon: 'transcript',
  },
  { format: 'srt', contentKind: 'transcript', title: 'Subtitles as SRT', icon: 'subtitles' },
  { format: 'webVtt', contentKind: 'transcript', title: 'Subtitles as WebVTT', icon: 'subtitles' },
  { format: 'summaryPdf', contentKind: 'summary', title: 'Summary as PDF', icon: 'pdf' },
  {
    format: 'summaryMarkdown',
    contentKind: 'summary',
    title: 'Summary as Markdown',
    icon: 'summary',
  },
  {
    format: 'mindMapOutline',
    contentKind: 'mindMap',
    title: 'Mind map as outline',
    icon: 'mindMap',
  },
];

export const CLIPBOARD_OPTIONS: ExportOption<TextFormat>[] = [
  { format: 'transcriptText', contentKind: 'transcript', title: 'Transcript', icon: 'transcript' },
  { format: 'summaryText', contentKind: 'summary', title: 'Summary', icon: 'summary' },
  { format: 'mindMapOutline', contentKind: 'mindMap', title: 'Mind map', icon: 'mindMap' },
];

export const MISSING_CONTENT_HINTS: Partial<Record<ContentKind, string>> = {
  transcript: 'No transcript yet',
  summary: 'No summary yet',
  mindMap: 'No mind map yet',
};

export async function getContentAvailability(
  database: Database,
  recordingId: string,
): Promise<Record<ContentKind, boolean>> {
  async function hasRows(table: typeof segments | typeof summaries | typeof mindMaps) {
    return (await database.$count(table, eq(table.recordingId, recordingId))) > 0;
  }
  const actionItems = await listActionItems(database, recordingId);
  return {
    audio: true,
    transcript: await hasRows(segments),
    summary: actionItems.length > 0 || (await hasRows(summaries)),
    mindMap: await hasRows(mindMaps),
  };
}
