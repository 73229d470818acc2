import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 500;

/** Inserts any number of rows, zero included. Call it in a transaction to make it atomic. */
export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    await database.insert(table).values(rows.slice(startIndex, startIndex + BATCH_ROW_COUNT));
  }
}
