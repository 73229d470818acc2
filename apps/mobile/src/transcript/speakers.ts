import { getSpeakerColor } from '@/theme/colors';

import type { TranscriptSegment } from './segment-rows';

type SpokenSegment = Pick<TranscriptSegment, 'startMs' | 'endMs' | 'speakerLabel'>;

export interface Speaker {
  label: string;
  color: string;
  talkTimeMs: number;
}

export interface SpeakerColorRange {
  startFraction: number;
  endFraction: number;
  color: string;
}

/** Returns the speakers by label, in order of first appearance. */
export function collectSpeakers(segments: SpokenSegment[]): Map<string, Speaker> {
  const speakers = new Map<string, Speaker>();
  for (const { speakerLabel: label, startMs, endMs } of segments) {
    const speaker = speakers.get(label) ?? {
      label,
      color: getSpeakerColor(speakers.size),
      talkTimeMs: 0,
    };
    speaker.talkTimeMs += endMs - startMs;
    speakers.set(label, speaker);
  }
  return speakers;
}

/** Returns one range for each turn. Together they cover the recording, pauses included. */
export function getSpeakerColorRanges(
  segments: SpokenSegment[],
  durationMs: number,
): SpeakerColorRange[] {
  const speakers = collectSpeakers(segments);
  const ranges: SpeakerColorRange[] = [];
  for (const { speakerLabel, startMs } of segments) {
    const color = speakers.get(speakerLabel)?.color;
    const previousRange = ranges.at(-1);
    if (color === undefined || color === previousRange?.color) {
      continue;
    }
    if (previousRange) {
      previousRange.endFraction = Math.min(1, startMs / durationMs);
    }
    ranges.push({ startFraction: previousRange?.endFraction ?? 0, endFraction: 1, color });
  }
  return ranges;
}
