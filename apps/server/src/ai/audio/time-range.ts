export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function getDurationMs(range: TimeRange): number {
  return range.endMs - range.startMs;
}

export function getTotalDurationMs(ranges: TimeRange[]): number {
  return ranges.reduce((totalMs, range) => totalMs + getDurationMs(range), 0);
}

/** Returns the range from the start of the first of `ranges` to the end of the last. */
export function getEnclosingRange(ranges: TimeRange[]): TimeRange {
  const firstRange = ranges[0];
  const lastRange = ranges.at(-1);
  if (!firstRange || !lastRange) {
    throw new RangeError('ranges must not be empty');
  }
  return { startMs: firstRange.startMs, endMs: lastRange.endMs };
}

/** Extends sorted `ranges` by `paddingMs` on both sides, within `bounds`, and joins those that meet. */
export function padRanges(ranges: TimeRange[], paddingMs: number, bounds: TimeRange): TimeRange[] {
  const paddedRanges: TimeRange[] = [];
  for (const range of ranges) {
    const startMs = Math.max(bounds.startMs, range.startMs - paddingMs);
    const endMs = Math.min(bounds.endMs, range.endMs + paddingMs);
    const previousRange = paddedRanges.at(-1);
    if (previousRange && startMs <= previousRange.endMs) {
      previousRange.endMs = endMs;
    } else {
      paddedRanges.push({ startMs, endMs });
    }
  }
  return paddedRanges;
}
