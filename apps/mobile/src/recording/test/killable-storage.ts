import type { FileStore } from '@/platform/file-store';
import type { Sqlite, SqliteConnection } from '@/platform/sqlite';

/**
 * Wraps `storage` as one process sees it. After `killAfter(stepCount)`, that many file changes and
 * SQL statements succeed; then its connections close and every further step fails.
 */
export function createKillableStorage(storage: { fileStore: FileStore; sqlite: Sqlite }) {
  const connections: SqliteConnection[] = [];
  let remainingStepCount = Infinity;

  function countStep<Arguments extends unknown[], Result>(
    operation: (...operationArguments: Arguments) => Promise<Result>,
  ) {
    return async (...operationArguments: Arguments) => {
      remainingStepCount -= 1;
      if (remainingStepCount < 0) {
        await Promise.all(connections.splice(0).map((connection) => connection.close()));
        throw new Error('The process was killed');
      }
      return operation(...operationArguments);
    };
  }

  const fileStore: FileStore = {
    ...storage.fileStore,
    moveFile: countStep(storage.fileStore.moveFile),
    copyFile: countStep(storage.fileStore.copyFile),
    deleteFile: countStep(storage.fileStore.deleteFile),
    deleteDirectory: countStep(storage.fileStore.deleteDirectory),
    openWriter: countStep(async (path) => {
      const writer = await storage.fileStore.openWriter(path);
      return { ...writer, appendBytes: countStep(writer.appendBytes) };
    }),
  };
  const sqlite: Sqlite = {
    ...storage.sqlite,
    async openConnection(databaseName) {
      const connection = await storage.sqlite.openConnection(databaseName);
      connections.push(connection);
      return { ...connection, executeStatement: countStep(connection.executeStatement) };
    },
  };

  return {
    fileStore,
    sqlite,
    killAfter(stepCount: number) {
      remainingStepCount = stepCount;
    },
    isKilled: () => remainingStepCount < 0,
  };
}
