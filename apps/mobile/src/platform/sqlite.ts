export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns each result row as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openConnection(databaseName: string): Promise<SqliteConnection>;
  /** Deletes a closed database. */
  deleteDatabase(databaseName: string): Promise<void>;
}
