import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';

/**
 * Makes PostgreSQL run `statement` for each row of `event`, such as 'after insert on jobs'. That
 * puts a failure or a concurrent change at an exact step of a request. A database takes only one.
 */
export async function createTestTrigger(
  database: Database,
  event: string,
  statement: string,
): Promise<void> {
  await database.execute(
    sql.raw(`
      create function run_test_statement() returns trigger language plpgsql
        as $$ begin ${statement}; return null; end $$;
      create trigger test_trigger ${event} for each row execute function run_test_statement()`),
  );
}
