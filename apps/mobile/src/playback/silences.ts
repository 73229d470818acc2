export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Audio kept on each side of speech, so that imprecise segment times clip no word. */
const SPEECH_PADDING_MS = 350;
/** A shorter skip saves less time than its seek takes. */
const MIN_SKIP_MS = 500;

/** Returns the skippable ranges around `speechRanges`, which are ordered by `startMs`. */
export function findSilences(speechRanges: TimeRange[], durationMs: number): TimeRange[] {
  if (speechRanges.length === 0) {
    return [];
  }
  const gaps: TimeRange[] = [];
  let gapStartMs = 0;
  for (const speech of speechRanges) {
    gaps.push({ startMs: gapStartMs, endMs: speech.startMs - SPEECH_PADDING_MS });
    gapStartMs = Math.max(gapStartMs, speech.endMs + SPEECH_PADDING_MS);
  }
  gaps.push({ startMs: gapStartMs, endMs: durationMs - SPEECH_PADDING_MS });
  return gaps.filter((gap) => gap.endMs - gap.startMs >= MIN_SKIP_MS);
}

/** Returns the end of the silence at `positionMs`; undefined when there is nothing to skip. */
export function findSkipTargetMs(silences: TimeRange[], positionMs: number): number | undefined {
  return silences.find(
    (silence) => positionMs >= silence.startMs && positionMs <= silence.endMs - MIN_SKIP_MS,
  )?.endMs;
}
