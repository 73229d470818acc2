import { moveToRecycleBin, purgeRecordings } from '@/files/recycle-bin';
import { answerReferences, answers } from '@/storage/schema/answers';
import { addTestRecording, openTestLibrary } from '@/test/test-library';

import { listAnswers } from './answer-rows';

async function createAnswerQuotingRecycleBin() {
  const library = await openTestLibrary();
  const { database } = library;
  const { id: recordingId } = await addTestRecording(library);
  const [answer] = await database
    .insert(answers)
    .values({ question: 'When?', text: 'In March. [1]', createdAt: new Date() })
    .returning();
  await database.insert(answerReferences).values({
    answerId: answer.id,
    number: 1,
    recordingId,
    segmentId: 'segment',
    startMs: 0,
    speakerLabel: 'Ana',
    quote: 'In March.',
  });
  await moveToRecycleBin(database, [recordingId], new Date());
  return { library, recordingId };
}

test('hides an answer that quotes a recording in the recycle bin', async () => {
  const { library } = await createAnswerQuotingRecycleBin();

  expect(await listAnswers(library.database, null)).toEqual([]);
});

test('deletes an answer when the recording that it quotes is deleted forever', async () => {
  const { library, recordingId } = await createAnswerQuotingRecycleBin();

  await purgeRecordings(library, [recordingId]);

  expect(await library.database.select().from(answers)).toEqual([]);
});
