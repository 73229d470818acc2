import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { defineBooleanColumn, defineTimestampColumn } from './columns';

export const devices = sqliteTable('devices', {
  /** The serial number. */
  id: text().primaryKey(),
  protocol: text({ enum: ['earmark', 'flashAir'] }).notNull(),
  model: text().notNull(),
  firmware: text().notNull(),
  /** The address at which the device last responded, as `host` or `host:port`. */
  ip: text().notNull(),
  paired: defineBooleanColumn(false),
  /** Null when the device does not report it. */
  batteryPct: integer(),
  storageUsedMb: integer().notNull(),
  storageTotalMb: integer().notNull(),
  lastSyncAt: defineTimestampColumn(),
});
export type Device = typeof devices.$inferSelect;

/** Has no foreign keys: a row outlives its recording, so that a deleted one is not imported again. */
export const syncedFiles = sqliteTable(
  'synced_files',
  {
    deviceId: text().notNull(),
    deviceFileName: text().notNull(),
    sizeBytes: integer().notNull(),
    /** A checksum of samples of the content. */
    fingerprint: integer().notNull(),
    /** The timestamp as the device last listed it, unconverted. */
    deviceTimestamp: text(),
    recordingId: text().primaryKey(),
    syncedAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('synced_files_by_identity').on(
      table.deviceId,
      table.deviceFileName,
      table.sizeBytes,
      table.fingerprint,
    ),
  ],
);
export type SyncedFile = typeof syncedFiles.$inferSelect;
