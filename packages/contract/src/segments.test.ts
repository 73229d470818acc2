import { expect, test } from 'vitest';

import { timeMsSchema } from './segments';

test('rounds a fractional time to milliseconds', () => {
  expect(timeMsSchema.parse(4_349.6)).toBe(4_350);
});

test('refuses a negative time', () => {
  expect(timeMsSchema.safeParse(-1).success).toBe(false);
});
