import { MAX_BOOKMARK_COUNT } from '@earmark/contract/limits';
import {
  summaryRequestSchema,
  summaryResponseSchema,
  type SummaryTemplate,
} from '@earmark/contract/summaries';
import { formatISO } from 'date-fns/formatISO';
import { eq } from 'drizzle-orm';

import { readTranscriptSnapshot } from '@/generation/transcript-snapshot';
import type { JobHandler } from '@/jobs/job-handler';
import { enqueueJob } from '@/jobs/job-rows';
import type { Database } from '@/storage/database';
import { bookmarks } from '@/storage/schema/recordings';

import { saveSummary } from './summary-rows';

const payloadSchema = summaryRequestSchema.pick({ template: true });

export function requestSummary(
  database: Database,
  recordingId: string,
  template: SummaryTemplate,
): Promise<void> {
  return enqueueJob(database, {
    kind: 'summary',
    subjectId: recordingId,
    recordingId,
    payload: { template },
  });
}

export const summaryJobHandler: JobHandler = {
  async run({ job, library: { database }, aiEngine, signal, requestResult, commitResult }) {
    const { template } = payloadSchema.parse(job.payload);
    const snapshot = await readTranscriptSnapshot(database, job.subjectId);
    const bookmarkRows = await database
      .select()
      .from(bookmarks)
      .where(eq(bookmarks.recordingId, job.subjectId))
      .limit(MAX_BOOKMARK_COUNT);
    const request = {
      ...snapshot.transcript,
      template,
      recordedAt: formatISO(snapshot.recording.createdAt),
      bookmarkTimesMs: bookmarkRows.map((bookmark) => bookmark.positionMs),
    };
    const summary = await requestResult({
      schema: summaryResponseSchema,
      inputVersion: snapshot.recording.transcriptVersion,
      submit: () => aiEngine.generateSummary(request, signal),
    });
    await commitResult((transaction) => saveSummary(transaction, snapshot, template, summary));
  },
};
