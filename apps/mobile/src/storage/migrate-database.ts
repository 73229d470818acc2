import type { SqliteConnection } from '@/platform/sqlite';

/** The SQL statements of one schema version. */
export type Migration = string[];

/** Applies each migration that `PRAGMA user_version` does not yet count, in its own transaction. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: Migration[],
): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }

  for (const [index, statements] of [...migrations.entries()].slice(storedVersion)) {
    await connection.executeStatement('BEGIN', []);
    for (const statement of statements) {
      await connection.executeStatement(statement, []);
    }
    await connection.executeStatement(`PRAGMA user_version = ${index + 1}`, []);
    await connection.executeStatement('COMMIT', []);
  }
}
