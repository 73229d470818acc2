import { expect, test } from 'vitest';

import { createAudioRateLimit, MAX_BURST_MS } from './audio-rate-limit';

function sendMinute(realTimeFactor: number): boolean[] {
  const isWithinRateLimit = createAudioRateLimit();
  return Array.from({ length: 60 }, (_, second) =>
    isWithinRateLimit(1000 * realTimeFactor, second * 1000),
  );
}

test('accepts audio that is somewhat faster than real time', () => {
  expect(sendMinute(1.5)).not.toContain(false);
});

test('refuses sustained audio at five times real time', () => {
  expect(sendMinute(5)).toContain(false);
});

test('does not let a long silence raise the burst limit', () => {
  const isWithinRateLimit = createAudioRateLimit();

  expect(isWithinRateLimit(MAX_BURST_MS + 1, 3_600_000)).toBe(false);
});
