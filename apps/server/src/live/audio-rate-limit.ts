/** Lets a client catch up on the audio that it buffered while connecting or during a stall. */
export const MAX_BURST_MS = 45_000;
const MAX_REAL_TIME_FACTOR = 2;

/**
 * Returns a leaky-bucket limiter for one stream: a function that counts `audioMs` of audio received
 * at `nowMs`, and returns whether the stream is still within its limit.
 */
export function createAudioRateLimit(): (audioMs: number, nowMs: number) => boolean {
  let burstMs = 0;
  let lastArrivalMs = 0;
  return (audioMs, nowMs) => {
    burstMs = Math.max(0, burstMs - (nowMs - lastArrivalMs) * MAX_REAL_TIME_FACTOR) + audioMs;
    lastArrivalMs = nowMs;
    return burstMs <= MAX_BURST_MS;
  };
}
