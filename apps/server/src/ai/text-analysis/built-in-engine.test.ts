import { afterAll, expect, test } from 'vitest';

import { createBuiltInTextEngine } from './built-in-engine';
import { createDiscussionLines, createSegments } from './test/transcripts';

const engine = createBuiltInTextEngine({ warmThreadCount: 0 });
afterAll(() => engine.close());

test('answers a question without waiting for the long summaries requested before it', async () => {
  const question = {
    question: 'How much is the rent?',
    segments: createSegments(['The rent is 900 euros.']),
  };
  const segments = createSegments(createDiscussionLines(3600));
  await engine.answerQuestion(question);

  const summaries = [1, 2, 3].map(() =>
    engine.generateSummary({ template: 'meeting', language: 'en', segments }),
  );
  const firstResult = await Promise.race([...summaries, engine.answerQuestion(question)]);
  await Promise.all(summaries);

  expect(firstResult).toMatchObject({ text: 'The rent is 900 euros. [1]' });
});
