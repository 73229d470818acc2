import { vocabularyTermSchema } from '@earmark/contract/vocabulary';
import { speakerNameSchema } from '@earmark/contract/voiceprints';
import { z } from 'zod';

import { folderNameSchema } from '@/files/folder-rows';
import { devices } from '@/storage/schema/devices';
import { recordings } from '@/storage/schema/recordings';

export const LIBRARY_ENTRY_NAME = 'library.json';

/** Accepts a row's `Date` when a backup is written, and its ISO 8601 form when one is read. */
export const dateSchema = z.union([z.date(), z.iso.datetime()]).pipe(z.coerce.date());
/** In a backup, a `…Path` field names an archive entry. It is never used as a local path. */
const entryNameSchema = z.string();

const folderSchema = z.object({ id: z.uuid(), name: folderNameSchema, createdAt: dateSchema });

const recordingSchema = z.object({
  id: z.uuid(),
  title: z.string().min(1),
  hasDefaultTitle: z.boolean(),
  folderId: z.uuid().nullable(),
  source: z.enum(recordings.source.enumValues),
  deviceId: z.string().nullable(),
  /** Null when the audio file was missing. */
  filePath: entryNameSchema.nullable(),
  durationSec: z.number().nonnegative(),
  sizeBytes: z.int().nonnegative(),
  isPlayable: z.boolean(),
  createdAt: dateSchema,
  deletedAt: dateSchema.nullable(),
  transcriptVersion: z.int().nonnegative(),
  language: z.string(),
});
export type RecordingRecord = z.infer<typeof recordingSchema>;

const answerSchema = z.object({
  id: z.uuid(),
  question: z.string(),
  scopeRecordingId: z.uuid().nullable(),
  text: z.string(),
  createdAt: dateSchema,
});

const answerReferenceSchema = z.object({
  answerId: z.uuid(),
  number: z.int(),
  recordingId: z.uuid(),
  segmentId: z.uuid(),
  startMs: z.number(),
  speakerLabel: z.string(),
  quote: z.string(),
});

const voiceprintSchema = z.object({
  id: z.uuid(),
  name: speakerNameSchema,
  samplePath: entryNameSchema,
  sampleSec: z.number().nonnegative(),
  createdAt: dateSchema,
});
export type VoiceprintRecord = z.infer<typeof voiceprintSchema>;

const deviceSchema = z.object({
  id: z.string(),
  protocol: z.enum(devices.protocol.enumValues),
  model: z.string(),
  firmware: z.string(),
  /** A host and port, with no path or credentials. */
  ip: z.string().regex(/^[^/\\?#@]+$/),
  batteryPct: z.number().nullable(),
  storageUsedMb: z.number(),
  storageTotalMb: z.number(),
  lastSyncAt: dateSchema.nullable(),
});

const syncedFileSchema = z.object({
  deviceId: z.string(),
  deviceFileName: z.string(),
  sizeBytes: z.int(),
  fingerprint: z.int(),
  deviceTimestamp: z.string().nullable(),
  recordingId: z.uuid(),
  syncedAt: dateSchema,
});

/** The rows of the tables that span the library, keyed by table. */
export const libraryRecordsSchema = z.object({
  folders: z.array(folderSchema),
  recordings: z.array(recordingSchema),
  answers: z.array(answerSchema),
  answerReferences: z.array(answerReferenceSchema),
  voiceprints: z.array(voiceprintSchema),
  vocabularyTerms: z.array(z.object({ term: vocabularyTermSchema })),
  devices: z.array(deviceSchema),
  syncedFiles: z.array(syncedFileSchema),
});
export type LibraryRecords = z.infer<typeof libraryRecordsSchema>;
