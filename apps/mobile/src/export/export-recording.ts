import { getFileExtension } from '@/files/file-extension';
import { assertFreeSpace } from '@/files/free-space';
import { getMindMap } from '@/mind-map/mind-map-rows';
import { runWithOpenFile } from '@/platform/file-store';
import type { PdfRenderer } from '@/platform/pdf-renderer';
import { UserFacingError } from '@/platform/user-facing-error';
import type { Database } from '@/storage/database';
import type { Library } from '@/storage/library';
import type { Recording } from '@/storage/schema/recordings';
import { listSegments } from '@/transcript/segment-rows';

import { getExportDirectory } from './export-directory';
import { buildFileName } from './file-name';
import { formatMindMapOutline } from './mind-map-outline';
import { loadSummaryDocument } from './summary-document';
import { formatSummaryMarkdown, formatSummaryText } from './summary-formats';
import { formatSummaryHtml } from './summary-html';
import { formatSrt, formatTranscriptText, formatWebVtt } from './transcript-formats';

const SUFFIXES_BY_TEXT_FORMAT = {
  transcriptText: ' - Transcript.txt',
  // A player loads subtitles by itself when their name matches the audio file's.
  srt: '.srt',
  webVtt: '.vtt',
  summaryMarkdown: ' - Summary.md',
  summaryText: ' - Summary.txt',
  mindMapOutline: ' - Mind map.txt',
};

export type TextFormat = keyof typeof SUFFIXES_BY_TEXT_FORMAT;
export type ExportFormat = TextFormat | 'audio' | 'summaryPdf';

export async function exportText(
  database: Database,
  recording: Recording,
  format: TextFormat,
): Promise<string> {
  switch (format) {
    case 'transcriptText':
      return formatTranscriptText(recording, await listSegments(database, recording.id));
    case 'srt':
      return formatSrt(await listSegments(database, recording.id));
    case 'webVtt':
      return formatWebVtt(await listSegments(database, recording.id));
    case 'summaryMarkdown':
      return formatSummaryMarkdown(await loadSummaryDocument(database, recording));
    case 'summaryText':
      return formatSummaryText(await loadSummaryDocument(database, recording));
    case 'mindMapOutline': {
      const mindMap = await getMindMap(database, recording.id);
      if (!mindMap) {
        throw new UserFacingError('This recording has no mind map.');
      }
      return formatMindMapOutline(mindMap.nodes);
    }
  }
}

async function prepareOutputPath(library: Library, recording: Recording, suffix: string) {
  const outputDirectory = getExportDirectory(library, recording.id);
  await library.fileStore.createDirectory(outputDirectory);
  return `${outputDirectory}/${buildFileName(recording.title, suffix)}`;
}

async function exportAudioFile(library: Library, recording: Recording): Promise<string> {
  const { fileStore } = library;
  const { filePath, sizeBytes } = recording;
  if (!(await fileStore.hasFile(filePath))) {
    throw new UserFacingError("This recording's audio is missing from this phone.");
  }
  await assertFreeSpace(fileStore, sizeBytes);
  const outputPath = await prepareOutputPath(library, recording, `.${getFileExtension(filePath)}`);
  await fileStore.copyFile(filePath, outputPath);
  return outputPath;
}

async function exportPdfFile(library: Library, pdfRenderer: PdfRenderer, recording: Recording) {
  const blocks = await loadSummaryDocument(library.database, recording);
  const outputPath = await prepareOutputPath(library, recording, ' - Summary.pdf');
  await pdfRenderer.renderToFile(formatSummaryHtml(recording.title, blocks), outputPath);
  return outputPath;
}

async function exportTextFile(library: Library, recording: Recording, format: TextFormat) {
  const text = await exportText(library.database, recording, format);
  const outputPath = await prepareOutputPath(library, recording, SUFFIXES_BY_TEXT_FORMAT[format]);
  await runWithOpenFile(library.fileStore.openWriter(outputPath), (writer) =>
    writer.appendBytes(new TextEncoder().encode(text)),
  );
  return outputPath;
}

/**
 * Writes a file that is named after the recording, and returns its path. The file remains until
 * the next launch, because an Android app can read it after the share sheet has closed.
 */
export function exportFile(
  library: Library,
  pdfRenderer: PdfRenderer,
  recording: Recording,
  format: ExportFormat,
): Promise<string> {
  switch (format) {
    case 'audio':
      return exportAudioFile(library, recording);
    case 'summaryPdf':
      return exportPdfFile(library, pdfRenderer, recording);
    default:
      return exportTextFile(library, recording, format);
  }
}
