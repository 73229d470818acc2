import { expect, test } from 'vitest';

import { emailSchema } from './account';

test.each(["o'brien+notes@mail.example.com", 'r&d@example.com', 'ana@xn--e1afmkfd.xn--p1ai'])(
  'accepts the address %s',
  (email) => {
    expect(emailSchema.parse(email)).toBe(email);
  },
);

test.each([
  'ana@example',
  'ana..lee@example.com',
  'ana@example.com,ben@example.com',
  'Ana <ana@example.com>',
  'ana@example.com\nbcc: ben@example.com',
])('refuses the address %j', (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});
