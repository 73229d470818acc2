import { JOB_STATUSES } from '@earmark/contract/jobs';
import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { JobInput, JobOutput, QueueName } from '../jobs/job-types';

function createTimestampColumn() {
  return timestamp({ withTimezone: true });
}

/** Every table of user data cascades, so deleting the user row erases the account. */
function createUserIdColumn() {
  return uuid().references(() => users.id, { onDelete: 'cascade' });
}

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  nickname: text().notNull(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const verificationCodes = pgTable('verification_codes', {
  subjectHash: text().primaryKey(),
  /** The user who is changing address; null for a sign-in code. */
  userId: createUserIdColumn(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    subjectHash: text().notNull(),
    limitName: text().notNull(),
    requestCount: integer().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.limitName] })],
);

export const voiceprints = pgTable(
  'voiceprints',
  {
    userId: createUserIdColumn().notNull(),
    /** Unique only for one user: a restored backup enrols the same id in another account. */
    id: uuid().notNull(),
    name: text().notNull(),
    embedding: real().array().notNull(),
    sampleSec: doublePrecision().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** One row for each audio file in `UPLOAD_DIRECTORY` that awaits transcription. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn().notNull(),
    recordingId: uuid(),
    /** Outlives the upload, so that a repeated request finds its job. */
    uploadId: uuid(),
    queueName: text().$type<QueueName>().notNull(),
    status: text({ enum: JOB_STATUSES }).notNull().default('queued'),
    progressPercent: integer().notNull().default(0),
    // jsonb would reject \u0000, which transcript text can contain.
    input: json().$type<JobInput>(),
    output: json().$type<JobOutput>(),
    attemptCount: integer().notNull().default(0),
    /** Identifies the only attempt that may write progress and a result. */
    leaseId: uuid(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    finishedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex().on(table.uploadId),
    uniqueIndex()
      .on(table.userId, table.recordingId)
      .where(sql`${table.finishedAt} is null`),
  ],
);

export const workerHeartbeats = pgTable('worker_heartbeats', {
  workerPoolId: text().primaryKey(),
  expiresAt: createTimestampColumn().notNull(),
});
