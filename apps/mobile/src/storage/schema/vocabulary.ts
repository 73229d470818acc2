import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const vocabularyTerms = sqliteTable('vocabulary_terms', {
  /** `term` in lower case. SQLite's own case folding covers ASCII only. */
  termKey: text().primaryKey(),
  term: text().notNull(),
});
