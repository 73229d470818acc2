import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { Platform } from 'react-native';

import type { FileReader, FileWriter } from '@/platform/file-store';
import type { Library } from '@/storage/library';
import { listAccountFileNames, openTestLibrary } from '@/test/test-library';

import { computeWebCryptoSha256 } from '../../../../../dev/mobile/web-crypto-sha256';
import { readEntryAt } from '../archive/archive-reader';
import { createArchiveWriter } from '../archive/archive-writer';
import { CHECKSUMS_ENTRY_NAME } from '../archive/content-checksum';
import { getPaddingBytes, TAR_BLOCK_BYTES } from '../archive/tar-header';
import type { BackupContext } from '../backup-context';
import { restoreBackup } from '../restore/restore-backup';
import { writeBackup } from '../write-backup';
import { addSampleContent } from './sample-library';

/** The tables that describe work in progress on one phone, which a backup deliberately omits. */
export const EXCLUDED_TABLE_NAMES = [
  'capture_sources',
  'deleted_voiceprints',
  'jobs',
  'sample_captures',
  'server_resources',
  'staged_files',
  'staged_rows',
  'unfinished_backups',
];

export function createTestContext(
  library: Library,
  overrides: Partial<BackupContext> = {},
): BackupContext {
  return {
    library,
    computeSha256: computeWebCryptoSha256,
    platform: Platform.OS,
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...overrides,
  };
}

function createBytesReader(bytes: Uint8Array): FileReader {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => undefined,
  };
}

async function collectBytes(writeBytes: (writer: FileWriter) => Promise<unknown>) {
  const chunks: Buffer[] = [];
  await writeBytes({
    appendBytes: async (bytes) => void chunks.push(Buffer.from(bytes)),
    close: async () => undefined,
  });
  return Buffer.concat(chunks);
}

export function createBackupBytes(library: Library, overrides?: Partial<BackupContext>) {
  return collectBytes((writer) => writeBackup(createTestContext(library, overrides), writer));
}

export function restoreBytes(
  library: Library,
  bytes: Uint8Array,
  overrides?: Partial<BackupContext>,
) {
  return restoreBackup(createTestContext(library, overrides), createBytesReader(bytes));
}

/** Returns a library with the sample content, its backup, and another account's empty library. */
export async function createSampleBackup() {
  const source = await openTestLibrary();
  const recording = await addSampleContent(source);
  return {
    source,
    recording,
    bytes: await createBackupBytes(source),
    target: await openTestLibrary(),
  };
}

/** Returns the backup with valid checksums after `editValue` has changed one JSON entry. */
export function editJsonEntry(bytes: Uint8Array, entryName: string, editValue: (value) => unknown) {
  return collectBytes(async (writer) => {
    const context = { computeSha256: computeWebCryptoSha256, signal: new AbortController().signal };
    const archive = createArchiveWriter(context, writer);
    const file = createBytesReader(bytes);
    let offset = 0;
    let entry = await readEntryAt(file, offset);
    while (entry.name !== CHECKSUMS_ENTRY_NAME) {
      if (entry.name === entryName) {
        const value = JSON.parse(Buffer.from(await entry.readRange(0, entry.sizeBytes)).toString());
        editValue(value);
        await archive.addJson(entryName, value);
      } else {
        await archive.addFile(entry.name, entry);
      }
      offset += TAR_BLOCK_BYTES + entry.sizeBytes + getPaddingBytes(entry.sizeBytes);
      entry = await readEntryAt(file, offset);
    }
    await archive.finishArchive();
  });
}

export async function listTableNames({ database }: Library): Promise<string[]> {
  return (await database.values(sql`select name from sqlite_master where type = 'table'`)).flat();
}

export async function listColumnNames({ database }: Library, tableName: string): Promise<string[]> {
  return (await database.values(sql`select name from pragma_table_info(${tableName})`)).flat();
}

function describeFile({ fileStore }: Library, path: string): string {
  const digest = createHash('sha256')
    .update(readFileSync(fileStore.getUri(path)))
    .digest('hex');
  return `${digest}.${path.split('.').pop()}`;
}

/** Returns every row of every backed-up table, with each path replaced by its file's digest. */
export async function dumpContent(library: Library) {
  const rowsByTableName = {};
  const tableNames = await listTableNames(library);
  for (const tableName of tableNames.filter((name) => !EXCLUDED_TABLE_NAMES.includes(name))) {
    const columnNames = await listColumnNames(library, tableName);
    const rows = await library.database.values(
      sql`select * from ${sql.identifier(tableName)} order by 1`,
    );
    rowsByTableName[tableName] = rows.map((row) =>
      Object.fromEntries(
        columnNames.map((name, index) => [
          name,
          name.endsWith('_path') ? describeFile(library, row[index]) : row[index],
        ]),
      ),
    );
  }
  return rowsByTableName;
}

export async function expectEmptyLibrary(library: Library): Promise<void> {
  for (const tableName of await listTableNames(library)) {
    expect(await library.database.values(sql`select * from ${sql.identifier(tableName)}`)).toEqual(
      [],
    );
  }
  expect(listAccountFileNames(library)).toHaveLength(0);
}
