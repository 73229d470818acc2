import { startTestQueue } from '@/jobs/test/test-queue';
import { suggestedTitles } from '@/storage/schema/outlines';
import { addTestTranscript } from '@/test/test-transcript';

import { createRefusal } from '../../../../dev/mobile/fakes/refusal';
import { outlineJobHandler } from './outline-job';

test('repeats a failed outline when the queue next starts', async () => {
  const { library, database, aiEngine, restartQueue, waitForPhase } = await startTestQueue({
    outline: outlineJobHandler,
  });
  jest
    .spyOn(aiEngine, 'generateOutline')
    .mockRejectedValueOnce(createRefusal(500, 'internal_error'));
  const { id } = await addTestTranscript(library, ['The budget is approved.']);
  await waitForPhase('outline', id, 'failed');

  restartQueue();
  await waitForPhase('outline', id, 'ended');

  expect(await database.$count(suggestedTitles)).toBe(1);
});
