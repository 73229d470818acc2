import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineIdColumn, defineTimestampColumn } from './columns';

export const voiceprints = sqliteTable('voiceprints', {
  id: defineIdColumn(),
  name: text().notNull(),
  /** Null for a voiceprint that was enrolled on another phone or before a reinstall. */
  samplePath: text(),
  sampleSec: real().notNull(),
  createdAt: defineTimestampColumn().notNull(),
  /** Whether the server had the voiceprint at the last synchronisation. */
  isEnrolled: defineBooleanColumn(false),
  /** The server's reason for refusing the sample, in the user's words. */
  refusalMessage: text(),
});
export type Voiceprint = typeof voiceprints.$inferSelect;

/** Distinguishes a voiceprint deleted on this phone from one that this phone has not yet seen. */
export const deletedVoiceprints = sqliteTable('deleted_voiceprints', { id: text().primaryKey() });
