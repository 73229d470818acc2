/**
 * Returns a function to call for each use of a native stream. A stream is freed only by garbage
 * collection, and V8 does not know its size, so this collects after every `streamCount` streams.
 */
export function createStreamCollector(streamCount: number): () => void {
  let usedStreamCount = 0;
  return () => {
    usedStreamCount += 1;
    if (usedStreamCount % streamCount === 0) {
      globalThis.gc?.();
    }
  };
}
