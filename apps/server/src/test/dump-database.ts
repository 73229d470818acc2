import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';

/** Returns the rows of every table that has any, by table name. */
export async function dumpDatabase(database: Database): Promise<Record<string, unknown[]>> {
  const tables = await database.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await database.execute(
      sql`select * from ${sql.identifier(tablename)} order by 1`,
    );
    if (rows.length > 0) {
      rowsByTable[tablename] = rows;
    }
  }
  return rowsByTable;
}
