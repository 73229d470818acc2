import type { Database } from './connection';

/** Returns a getter that calls `prepareQuery` once for each database, for queries on a hot path. */
export function cachePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
