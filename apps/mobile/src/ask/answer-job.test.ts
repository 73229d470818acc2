import { moveToRecycleBin, purgeRecordings } from '@/files/recycle-bin';
import { startTestQueue, waitUntil } from '@/jobs/test/test-queue';
import { addTestTranscript } from '@/test/test-transcript';

import { answerJobHandler, askQuestion } from './answer-job';
import { listAnswers } from './answer-rows';

/** Purges the only recording that a question was sent with, while the server holds the answer. */
async function purgeSourceOfPendingAnswer() {
  const testQueue = await startTestQueue({ answer: answerJobHandler });
  const { library, database, aiEngine } = testQueue;
  const { id } = await addTestTranscript(library, ['The launch budget is confidential.']);
  Object.assign(aiEngine, { defersTextResults: true, holdsJobs: true });
  await askQuestion(database, 'What is the launch budget?', null);
  await waitUntil(() => aiEngine.jobsById.size === 1);
  await moveToRecycleBin(database, [id], new Date());
  await purgeRecordings(library, [id]);
  await addTestTranscript(library, ['The launch budget is approved.']);

  async function waitForAnswerText() {
    aiEngine.holdsJobs = false;
    const [answer] = await listAnswers(database, null);
    await testQueue.waitForPhase('answer', answer.id, 'ended');
    return (await listAnswers(database, null))[0].text;
  }
  return { ...testQueue, waitForAnswerText };
}

test('answers from the remaining recordings when a cited one is purged during the request', async () => {
  const { waitForAnswerText } = await purgeSourceOfPendingAnswer();

  expect(await waitForAnswerText()).toContain('approved');
});

test('does not resume a server job that was given a purged recording', async () => {
  const { restartQueue, waitForAnswerText } = await purgeSourceOfPendingAnswer();

  restartQueue();

  expect(await waitForAnswerText()).toContain('approved');
});
