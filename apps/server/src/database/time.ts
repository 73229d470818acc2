import { type SQL, sql } from 'drizzle-orm';

/** Returns PostgreSQL's time plus `offsetSec`. Expiry uses that clock, which all machines share. */
export function getDatabaseTime(offsetSec = 0): SQL {
  return sql`now() + make_interval(secs => ${offsetSec})`;
}
