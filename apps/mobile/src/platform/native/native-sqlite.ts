import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '../sqlite';

export const nativeSqlite: Sqlite = {
  async openConnection(databaseName) {
    const database = await openDatabaseAsync(databaseName);
    return {
      async executeStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};
