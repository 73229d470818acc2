import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createLogger } from './logger';

test('logs the cause of a failed query without its parameters or row values', () => {
  const lines: string[] = [];
  const cause = Object.assign(new Error('duplicate key'), { detail: '(email)=(ana@example.com)' });
  const error = new DrizzleQueryError('update users set email = $1', ['ana@example.com'], cause);

  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'Failed');

  expect(lines[0]).toContain('duplicate key');
  expect(lines[0]).not.toContain('ana@example.com');
});
