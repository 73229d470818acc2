import { integer, text } from 'drizzle-orm/sqlite-core';

import { createId } from '../create-id';

export function defineIdColumn() {
  return text().primaryKey().$defaultFn(createId);
}

export function defineTimestampColumn() {
  return integer({ mode: 'timestamp_ms' });
}

export function defineBooleanColumn(defaultValue: boolean) {
  return integer({ mode: 'boolean' }).notNull().default(defaultValue);
}
