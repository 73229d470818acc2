import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { toSnakeCase } from 'drizzle-orm/casing';

import { openTestLibrary } from '@/test/test-library';

import {
  createSampleBackup,
  dumpContent,
  EXCLUDED_TABLE_NAMES,
  listColumnNames,
  listTableNames,
  restoreBytes,
} from '../test/test-backup';
import version1Content from '../test/version-1-content.json';
import { contentRecordsSchema } from './content-records';
import { libraryRecordsSchema } from './library-records';

/** The columns that a restore derives or resets. */
const EXCLUDED_COLUMN_NAMES = [
  'devices.paired',
  'folders.name_key',
  'recordings.is_capturing',
  'recordings.search_text',
  'recordings.transcript_status',
  'segments.search_text',
  'summaries.search_text',
  'vocabulary_terms.term_key',
  'voiceprints.is_enrolled',
  'voiceprints.refusal_message',
];

function listFormatColumns(recordsSchema, impliedKeys: string[] = []): string[] {
  return Object.entries(recordsSchema.shape).flatMap(([tableKey, rowsSchema]) =>
    [...Object.keys(rowsSchema.element.shape), ...impliedKeys].map(
      (columnKey) => `${toSnakeCase(tableKey)}.${toSnakeCase(columnKey)}`,
    ),
  );
}

test('every table and column is either backed up or deliberately excluded', async () => {
  const library = await openTestLibrary();
  const tableNames = await listTableNames(library);
  const databaseColumns = [];
  for (const tableName of tableNames.filter((name) => !EXCLUDED_TABLE_NAMES.includes(name))) {
    const columnNames = await listColumnNames(library, tableName);
    databaseColumns.push(...columnNames.map((columnName) => `${tableName}.${columnName}`));
  }

  const knownColumns = [
    ...listFormatColumns(libraryRecordsSchema),
    ...listFormatColumns(contentRecordsSchema, ['recordingId']),
    ...EXCLUDED_COLUMN_NAMES,
  ];

  expect(databaseColumns.sort()).toEqual(knownColumns.sort());
});

test('the sample library has a row in every backed-up table', async () => {
  const { source } = await createSampleBackup();

  const rowsByTableName = await dumpContent(source);

  expect(Object.entries(rowsByTableName).filter(([, rows]) => rows.length === 0)).toEqual([]);
});

// Users keep backups for years, so this fixture is never regenerated.
test('restores a backup of format version 1', async () => {
  const library = await openTestLibrary();

  await restoreBytes(library, readFileSync(join(__dirname, '../test/version-1.tar')));

  expect(await dumpContent(library)).toMatchObject(version1Content);
});
