import { type AskResponse, askResponseSchema } from '@earmark/contract/answers';
import { retrieveSegments } from '@earmark/contract/retrieval';
import type { SourceSegment } from '@earmark/contract/segments';
import crc32 from 'crc-32';
import { and, eq, inArray } from 'drizzle-orm';

import type { JobHandler } from '@/jobs/job-handler';
import { enqueueJob } from '@/jobs/job-rows';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { type Answer, answerReferences, answers } from '@/storage/schema/answers';
import { recordings } from '@/storage/schema/recordings';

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

/** Identifies the segments that a server job was given, which a deletion or an edit changes. */
function computeInputVersion(segments: SourceSegment[]): number {
  return crc32.str(JSON.stringify(segments));
}

/** Saves `response`, or asks again if a recording that it cites was deleted during the request. */
async function saveAnswer(
  transaction: Database,
  answer: Answer,
  response: AskResponse,
  sentSegments: SourceSegment[],
): Promise<void> {
  const { text, citedSegments } = resolveReferences(response, sentSegments);
  const citedIds = [...new Set(citedSegments.map(({ recordingId }) => recordingId))];
  const isCitedAndListed = and(inArray(recordings.id, citedIds), IS_LISTED_RECORDING);
  if ((await transaction.$count(recordings, isCitedAndListed)) < citedIds.length) {
    await requestAnswer(transaction, answer);
    return;
  }

  const references = citedSegments.map(
    ({ id, recordingId, startMs, speakerLabel, text: quote }, index) => ({
      answerId: answer.id,
      number: index + 1,
      segmentId: id,
      recordingId,
      startMs,
      speakerLabel,
      quote,
    }),
  );
  await transaction.update(answers).set({ text }).where(eq(answers.id, answer.id));
  await insertRows(transaction, answerReferences, references);
}

export const answerJobHandler: JobHandler = {
  async run({ job, library: { database }, aiEngine, signal, requestResult, commitResult }) {
    const answer = await database.select().from(answers).where(eq(answers.id, job.subjectId)).get();
    if (!answer) {
      return;
    }
    const { question, scopeRecordingId } = answer;
    const segments = await retrieveSegments(
      question,
      createSegmentStore(database, scopeRecordingId),
    );
    const response =
      segments.length === 0
        ? EMPTY_RESPONSE
        : await requestResult({
            schema: askResponseSchema,
            inputVersion: computeInputVersion(segments),
            submit: () => aiEngine.answerQuestion({ question, segments }, signal),
          });
    await commitResult((transaction) => saveAnswer(transaction, answer, response, segments));
  },
};
