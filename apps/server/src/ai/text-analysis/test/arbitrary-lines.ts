import fc from 'fast-check';

import { MEETING_LINES } from './transcripts';

const SPOKEN_WORDS = [
  ...MEETING_LINES.flatMap((line) => line.split(' ').slice(1)),
  '__proto__',
  '\n',
  '-',
  '…',
];

const arbitraryWord = fc.oneof(
  { arbitrary: fc.constantFrom(...SPOKEN_WORDS), weight: 9 },
  { arbitrary: fc.string({ unit: 'binary', maxLength: 6 }), weight: 1 },
);

/** Transcript lines that mix whole sentences, shuffled words and arbitrary characters. */
export const arbitraryLines = fc.array(
  fc.oneof(
    fc.constantFrom(...MEETING_LINES),
    fc.array(arbitraryWord).map((words) => words.join(' ')),
  ),
  { minLength: 1, maxLength: 20 },
);
