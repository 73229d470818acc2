import { type OutlineResponse, outlineResponseSchema } from '@earmark/contract/outlines';
import { recordingTitleSchema } from '@earmark/contract/recordings';
import { eq } from 'drizzle-orm';

import { readTranscriptSnapshot } from '@/generation/transcript-snapshot';
import type { JobHandler } from '@/jobs/job-handler';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { chapters, suggestedTitles } from '@/storage/schema/outlines';
import { hasSegments } from '@/transcript/segment-rows';

const EMPTY_OUTLINE: OutlineResponse = { suggestedTitle: null, chapters: [] };

async function saveOutline(transaction: Database, recordingId: string, outline: OutlineResponse) {
  const title = recordingTitleSchema.safeParse(outline.suggestedTitle).data;
  await transaction.delete(chapters).where(eq(chapters.recordingId, recordingId));
  await insertRows(
    transaction,
    chapters,
    outline.chapters.map((chapter) => ({ ...chapter, recordingId })),
  );
  await transaction.delete(suggestedTitles).where(eq(suggestedTitles.recordingId, recordingId));
  if (title) {
    await transaction.insert(suggestedTitles).values({ recordingId, title });
  }
}

/** Stores a recording's chapters and suggested title. */
export const outlineJobHandler: JobHandler = {
  retriesAtStart: true,
  async run({ job, library, aiEngine, signal, requestResult, commitResult }) {
    const recordingId = job.subjectId;
    if (!(await hasSegments(library.database, recordingId))) {
      await commitResult((transaction) => saveOutline(transaction, recordingId, EMPTY_OUTLINE));
      return;
    }
    const { recording, transcript } = await readTranscriptSnapshot(library.database, recordingId);
    const outline = await requestResult({
      schema: outlineResponseSchema,
      inputVersion: recording.transcriptVersion,
      submit: () => aiEngine.generateOutline(transcript, signal),
    });
    await commitResult((transaction) => saveOutline(transaction, recordingId, outline));
  },
};
