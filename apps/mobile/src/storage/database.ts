import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import {
  type AsyncRemoteCallback,
  drizzle,
  type SqliteRemoteResult,
} from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from '@/platform/sqlite';

import { migrateDatabase } from './migrate-database';
import migrations from './migrations/bundle.json';
import { type DependentTables, getChangedTableNames } from './table-changes';

/**
 * A database or one of its transactions. A transaction holds the connection's lock, so its
 * callback must query through the transaction: the outer database would wait forever.
 */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type ChangeListener = (changedTableNames: Set<string>) => void;

export interface OpenDatabase {
  database: Database;
  /** Calls `listener` after each write or transaction, and returns the function that unsubscribes it. */
  subscribeToChanges: (listener: ChangeListener) => () => void;
  close: () => Promise<void>;
}

function createDrizzleDatabase(executeQuery: AsyncRemoteCallback): Database {
  // sqlite-proxy reads `casing` only from its third argument.
  return drizzle(executeQuery, undefined, { casing: 'snake_case' });
}

async function prepareConnection(connection: SqliteConnection): Promise<void> {
  try {
    await connection.executeStatement('PRAGMA journal_mode = WAL', []);
    // Otherwise the text of a purged recording stays in the file's free pages.
    await connection.executeStatement('PRAGMA secure_delete = ON', []);
    // A migration that rebuilds a table must not cascade into the table's dependents.
    await connection.executeStatement('PRAGMA foreign_keys = OFF', []);
    await migrateDatabase(connection, migrations);
    await connection.executeStatement('PRAGMA foreign_keys = ON', []);
  } catch (error) {
    // Closing rolls back the unfinished migration.
    await connection.close();
    throw error;
  }
}

async function readDependentTables(connection: SqliteConnection): Promise<DependentTables> {
  const foreignKeyRows = await connection.executeStatement(
    `SELECT foreign_key."table", child.name
     FROM sqlite_master child, pragma_foreign_key_list(child.name) foreign_key
     WHERE child.type = 'table'`,
    [],
  );
  const dependentTables: DependentTables = new Map();
  for (const [parentName, childName] of foreignKeyRows) {
    const childNames = dependentTables.get(String(parentName)) ?? [];
    dependentTables.set(String(parentName), [...childNames, String(childName)]);
  }
  return dependentTables;
}

/** Migrates the database behind `connection`, serialises access to it and reports its changes. */
export async function openDatabase(connection: SqliteConnection): Promise<OpenDatabase> {
  await prepareConnection(connection);
  const dependentTables = await readDependentTables(connection);
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let changedTableNames = new Set<string>();

  const executeQuery: AsyncRemoteCallback = async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.executeStatement(sql, parameters);
    getChangedTableNames(sql, dependentTables).forEach((name) => changedTableNames.add(name));
    // For `get`, drizzle expects undefined when no row matches, although its type does not say so.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  };

  function notifyListeners() {
    const tableNames = changedTableNames;
    if (tableNames.size > 0) {
      changedTableNames = new Set();
      listeners.forEach((listener) => listener(tableNames));
    }
  }

  function runLocked<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => operation().finally(notifyListeners));
  }

  const unlockedDatabase = createDrizzleDatabase(executeQuery);
  const database = createDrizzleDatabase((...query) => runLocked(() => executeQuery(...query)));
  database.transaction = (operation) => runLocked(() => unlockedDatabase.transaction(operation));

  return {
    database,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => runLocked(() => connection.close()),
  };
}
