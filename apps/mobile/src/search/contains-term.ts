import { type Column, type SQL, sql } from 'drizzle-orm';

/** Returns the condition that a folded `column` contains `term`, with `%` and `_` as plain characters. */
export function containsTerm(column: Column, term: string): SQL<number> {
  const pattern = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
  return sql<number>`(${column} LIKE ${pattern} ESCAPE '\\')`;
}
