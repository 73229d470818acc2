import { expect, test } from 'vitest';

import { createNameSchema } from './text-fields';

const nameSchema = createNameSchema('Enter a name.', 8);

test('reduces pasted line breaks and spaces to single spaces', () => {
  expect(nameSchema.parse('\u00A0Ana \r\n Ruiz\t')).toBe('Ana Ruiz');
});

test('refuses a name of invisible characters', () => {
  expect(nameSchema.safeParse(' \u200B\u0000').error.issues[0].message).toBe('Enter a name.');
});

test('states the limit for a name that is too long', () => {
  expect(nameSchema.safeParse('123456789').error.issues[0].message).toBe(
    'Use 8 characters or fewer.',
  );
});
