import { createTestStorage } from '@/test/test-library';

import { migrateDatabase } from './migrate-database';

const FIRST_MIGRATION = ['CREATE TABLE notes (body text)', "INSERT INTO notes VALUES ('stored')"];
const ADD_COLUMN = 'ALTER TABLE notes ADD rank integer DEFAULT 1';

async function openFirstVersion() {
  const { sqlite } = createTestStorage();
  const connection = await sqlite.openConnection('test.db');
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return { sqlite, connection };
}

test('applies only the new migrations and keeps the stored rows', async () => {
  const { connection } = await openFirstVersion();

  await migrateDatabase(connection, [FIRST_MIGRATION, [ADD_COLUMN]]);

  expect(await connection.executeStatement('SELECT * FROM notes', [])).toEqual([['stored', 1]]);
});

test('stores nothing of a migration that fails', async () => {
  const { sqlite, connection } = await openFirstVersion();

  await expect(
    migrateDatabase(connection, [FIRST_MIGRATION, [ADD_COLUMN, 'NOT SQL']]),
  ).rejects.toBeDefined();
  await connection.close();

  const reopenedConnection = await sqlite.openConnection('test.db');
  expect(await reopenedConnection.executeStatement('SELECT * FROM notes', [])).toEqual([
    ['stored'],
  ]);
});

test('refuses a database from a newer release', async () => {
  const { connection } = await openFirstVersion();

  await expect(migrateDatabase(connection, [])).rejects.toThrow('version 1 is newer');
});
