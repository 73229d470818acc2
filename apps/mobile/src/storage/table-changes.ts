const WRITE_STATEMENT_PATTERN = /^\s*(insert into|update|delete from) "(\w+)"/i;

/** Maps a table's name to the names of the tables that have a foreign key to it. */
export type DependentTables = Map<string, string[]>;

function listWithDependents(tableName: string, dependentTables: DependentTables): string[] {
  const tableNames = new Set([tableName]);
  for (const visitedName of tableNames) {
    dependentTables.get(visitedName)?.forEach((dependentName) => tableNames.add(dependentName));
  }
  return [...tableNames];
}

/** Returns the tables that a statement built by drizzle can change, cascading deletes included. */
export function getChangedTableNames(sql: string, dependentTables: DependentTables): string[] {
  const [, operation, tableName] = WRITE_STATEMENT_PATTERN.exec(sql) ?? [];
  if (!operation || !tableName) {
    return [];
  }
  return operation.toLowerCase() === 'delete from'
    ? listWithDependents(tableName, dependentTables)
    : [tableName];
}
