import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';

/** Simulates the passing of `interval`, such as '10 minutes', by moving stored times back. */
export async function advanceDatabaseTime(database: Database, interval: string): Promise<void> {
  const { rows } = await database.execute<{ table_name: string; column_name: string }>(sql`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and data_type = 'timestamp with time zone'`);
  for (const row of rows) {
    const table = sql.identifier(row.table_name);
    const column = sql.identifier(row.column_name);
    await database.execute(sql`update ${table} set ${column} = ${column} - ${interval}::interval`);
  }
}
