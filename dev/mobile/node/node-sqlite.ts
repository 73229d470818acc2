import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { Sqlite } from '@/platform/sqlite';

/** Runs real SQLite under Node, on files in `rootDirectory`. */
export function createNodeSqlite(rootDirectory: string): Sqlite {
  return {
    async openConnection(databaseName) {
      const database = new BetterSqlite(join(rootDirectory, databaseName));
      return {
        async executeStatement(sql, parameters) {
          const statement = database.prepare<unknown[], unknown[]>(sql);
          if (statement.reader) {
            return statement.raw().all(...parameters);
          }
          statement.run(...parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
    deleteDatabase: (databaseName) => rm(join(rootDirectory, databaseName)),
  };
}
