import { recordingTitleSchema } from '@earmark/contract/recordings';
import fc from 'fast-check';

import { deriveTitleFromFileName } from './file-title';

test.each([
  ['Interview.M4A', 'Interview'],
  ['clip.3gp', 'clip'],
  ['v1.2 review.mp3', 'v1.2 review'],
  ['Call 10.30', 'Call 10.30'],
  ['  Two\n lines .wav', 'Two lines'],
  ['Cafe\u0301.wav', 'Café'],
  ['.wav', undefined],
])('derives from %j the title %j', (fileName, expectedTitle) => {
  expect(deriveTitleFromFileName(fileName)).toBe(expectedTitle);
});

test('does not split a surrogate pair when it shortens a name', () => {
  expect(deriveTitleFromFileName(`${'a'.repeat(79)}🎙.wav`)).toBe('a'.repeat(79));
});

test('derives only titles that the title schema leaves unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (fileName) => {
      const title = deriveTitleFromFileName(fileName);
      expect(recordingTitleSchema.optional().parse(title)).toBe(title);
    }),
    { seed: 1 },
  );
});
