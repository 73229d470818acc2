import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { formatDuration } from '@/formatting/format-duration';
import type { Segment } from '@/storage/schema/transcripts';

import { formatDateAndDuration, type RecordingHeading } from './recording-heading';

type Cue = Pick<Segment, 'startMs' | 'endMs' | 'speakerLabel' | 'text' | 'translatedText'>;

const WORD_JOINER = '\u2060';

/** Returns the spoken line and any translation. A line break inside either could end the cue. */
function getCueLines({ speakerLabel, text, translatedText }: Cue): string[] {
  return [`${speakerLabel}: ${text}`, translatedText ?? '']
    .map(normalizeSingleLine)
    .filter((line) => line !== '');
}

function formatTimestamp(timeMs: number, decimalSeparator: string): string {
  const clockTime = formatDuration(timeMs).padStart(8, '00:00:00');
  const milliseconds = String(Math.floor(timeMs % 1000)).padStart(3, '0');
  return `${clockTime}${decimalSeparator}${milliseconds}`;
}

function formatCue(cue: Cue, decimalSeparator: string, escapeLine: (line: string) => string) {
  const startTime = formatTimestamp(cue.startMs, decimalSeparator);
  // WebVTT requires a positive duration.
  const endTime = formatTimestamp(Math.max(cue.endMs, cue.startMs + 1), decimalSeparator);
  return `${startTime} --> ${endTime}\n${getCueLines(cue).map(escapeLine).join('\n')}\n\n`;
}

/** SRT has no escape syntax, so an invisible character breaks up tags, overrides and timing lines. */
function escapeSrtLine(line: string): string {
  return line.replace(/[<{\\]|--(?=>)/g, `$&${WORD_JOINER}`);
}

function escapeWebVttLine(line: string): string {
  return line.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function formatSrt(cues: Cue[]): string {
  return cues.map((cue, index) => `${index + 1}\n${formatCue(cue, ',', escapeSrtLine)}`).join('');
}

export function formatWebVtt(cues: Cue[]): string {
  return `WEBVTT\n\n${cues.map((cue) => formatCue(cue, '.', escapeWebVttLine)).join('')}`;
}

export function formatTranscriptText(recording: RecordingHeading, cues: Cue[]): string {
  const paragraphs = cues.map(
    (cue) => `[${formatDuration(cue.startMs)}] ${getCueLines(cue).join('\n')}\n`,
  );
  return [`${recording.title}\n${formatDateAndDuration(recording)}\n`, ...paragraphs].join('\n');
}
