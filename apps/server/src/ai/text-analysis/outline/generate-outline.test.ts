import { expect, test } from 'vitest';

import { createSegments, MEETING_LINES } from '../test/transcripts';
import { generateOutline } from './generate-outline';

function suggestTitle(...lines: string[]): string | null {
  return generateOutline({ language: 'en', segments: createSegments(lines) }).suggestedTitle;
}

test('starts a chapter at each topic', () => {
  const segments = createSegments(MEETING_LINES);

  expect(generateOutline({ language: 'en', segments }).chapters).toEqual([
    { title: 'Launch date', segmentId: segments[0].id, startMs: 0 },
    { title: 'Marketing budget', segmentId: segments[9].id, startMs: segments[9].startMs },
    { title: 'Hiring', segmentId: segments[16].id, startMs: segments[16].startMs },
  ]);
});

test('starts a chapter at a spoken heading', () => {
  const segments = createSegments(MEETING_LINES.with(16, 'Ana: Finally, the open position.'));

  expect(generateOutline({ language: 'en', segments }).chapters.at(-1)).toMatchObject({
    title: 'Open position',
    segmentId: segments[16].id,
  });
});

test('suggests the announced subject as the title', () => {
  expect(
    suggestTitle('This meeting is about the office move.', 'The movers charge 900 euros.'),
  ).toBe('Office move');
});

test('suggests the most discussed phrase when no subject is announced', () => {
  expect(
    suggestTitle(
      'The heat pump is noisy.',
      'A new heat pump is expensive.',
      'The heat pump is old.',
    ),
  ).toBe('Heat pump');
});

test('suggests no title for a recording without content', () => {
  expect(suggestTitle('Um, okay. Yeah.')).toBeNull();
});
