import { eq, getTableColumns, inArray, isNull } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import {
  type Answer,
  type AnswerReference,
  answerReferences,
  answers,
} from '@/storage/schema/answers';
import { recordings } from '@/storage/schema/recordings';

export type TitledReference = AnswerReference & { recordingTitle: string };
export type AnswerWithReferences = Answer & { references: TitledReference[] };

/** Returns one scope's answers, oldest first, without those that quote the recycle bin. */
export async function listAnswers(
  database: Database,
  scopeRecordingId: string | null,
): Promise<AnswerWithReferences[]> {
  const isInScope = scopeRecordingId
    ? eq(answers.scopeRecordingId, scopeRecordingId)
    : isNull(answers.scopeRecordingId);
  const answerRows = await database
    .select()
    .from(answers)
    .where(isInScope)
    .orderBy(answers.createdAt);
  const referenceRows = await database
    .select({
      ...getTableColumns(answerReferences),
      recordingTitle: recordings.title,
      deletedAt: recordings.deletedAt,
    })
    .from(answerReferences)
    .innerJoin(answers, eq(answers.id, answerReferences.answerId))
    .innerJoin(recordings, eq(recordings.id, answerReferences.recordingId))
    .where(isInScope)
    .orderBy(answerReferences.number);

  const answersById = new Map<string, AnswerWithReferences>(
    answerRows.map((answer) => [answer.id, { ...answer, references: [] }]),
  );
  for (const { deletedAt, ...reference } of referenceRows) {
    if (deletedAt) {
      answersById.delete(reference.answerId);
    } else {
      answersById.get(reference.answerId)?.references.push(reference);
    }
  }
  return [...answersById.values()];
}

export async function deleteAnswersQuoting(
  database: Database,
  recordingIds: string[],
): Promise<void> {
  const quotingAnswerIds = database
    .select({ id: answerReferences.answerId })
    .from(answerReferences)
    .where(inArray(answerReferences.recordingId, recordingIds));
  await database.delete(answers).where(inArray(answers.id, quotingAnswerIds));
}

export async function deleteAnswer(database: Database, answerId: string): Promise<void> {
  await database.delete(answers).where(eq(answers.id, answerId));
}
