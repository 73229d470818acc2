import { type AskResponse, askResponseSchema } from '@earmark/contract/answers';
import { retrieveSegments } from '@earmark/contract/retrieval';
import { eq } from 'drizzle-orm';

import type { JobHandler } from '@/jobs/job-handler';
import { enqueueJob } from '@/jobs/job-rows';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { type Answer, answerReferences, answers } from '@/storage/schema/answers';

import { resolveReferences } from './resolve-references';
import { createSegmentStore } from './segment-store';

const EMPTY_RESPONSE: AskResponse = { text: '', references: [] };

export function requestAnswer(database: Database, { id, scopeRecordingId }: Answer): Promise<void> {
  return enqueueJob(database, { kind: 'answer', subjectId: id, recordingId: scopeRecordingId });
}

export function askQuestion(
  database: Database,
  question: string,
  scopeRecordingId: string | null,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const answer = await transaction
      .insert(answers)
      .values({ question, scopeRecordingId, createdAt: new Date() })
      .returning()
      .get();
    await requestAnswer(transaction, answer);
  });
}

export const answerJobHandler: JobHandler = {
  async run({ job, library: { database }, aiEngine, signal, requestResult, commitResult }) {
    const answer = await database.select().from(answers).where(eq(answers.id, job.subjectId)).get();
    if (!answer) {
      return;
    }
    const { id: answerId, question } = answer;
    const segments = await retrieveSegments(
      question,
      createSegmentStore(database, answer.scopeRecordingId),
    );
    const response =
      segments.length === 0
        ? EMPTY_RESPONSE
        : await requestResult({
            schema: askResponseSchema,
            submit: () => aiEngine.answerQuestion({ question, segments }, signal),
          });

    const { text, citedSegments } = resolveReferences(response, segments);
    const references = citedSegments.map(
      ({ id, recordingId, startMs, speakerLabel, text: quote }, index) => ({
        answerId,
        number: index + 1,
        segmentId: id,
        recordingId,
        startMs,
        speakerLabel,
        quote,
      }),
    );
    await commitResult(async (transaction) => {
      await transaction.update(answers).set({ text }).where(eq(answers.id, answerId));
      await insertRows(transaction, answerReferences, references);
    });
  },
};
