import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryLines } from '../test/arbitrary-lines';
import {
  createDiscussionLines,
  createSegments,
  MEETING_LINES,
  SPANISH_LINES,
} from '../test/transcripts';
import { generateMindMap } from './generate-mind-map';

function listChildLabels(lines: string[], parentLabel: string, language = 'en'): string[] {
  const { nodes } = generateMindMap({ title: 'Title', language, segments: createSegments(lines) });
  const parent = nodes.find(({ label }) => label === parentLabel);
  return nodes
    .filter(({ parentId }) => parentId === parent?.id)
    .sort((left, right) => left.order - right.order)
    .map(({ label }) => label);
}

test('puts the topics under the title in spoken order', () => {
  expect(listChildLabels(MEETING_LINES, 'Title')).toEqual([
    'Launch date',
    'Marketing budget',
    'Hiring',
  ]);
});

test('puts details under their topic', () => {
  expect(listChildLabels(MEETING_LINES, 'Hiring')).toContain(
    'We interviewed three candidates for the backend role',
  );
});

test('finds unannounced topics from the change of vocabulary', () => {
  const labels = listChildLabels(createDiscussionLines(800), 'Title');

  expect([labels.at(0), labels.at(-1)]).toEqual([
    expect.stringMatching(/^Warehouse/),
    expect.stringMatching(/^Freezer/),
  ]);
});

test('maps a one-sentence memo', () => {
  expect(listChildLabels(['The spare key is in the garage.'], 'Title')).toEqual([
    'Spare key and garage',
  ]);
});

test('labels topics with nouns in Spanish', () => {
  expect(listChildLabels(SPANISH_LINES, 'Title', 'es')).toEqual(['Presupuesto y campaña']);
});

test('links every node but the root to a segment, for any transcript', () => {
  fc.assert(
    fc.property(arbitraryLines.map(createSegments), (segments) => {
      const { nodes } = generateMindMap({ title: 'Title', language: 'en', segments });
      const unlinkedNodes = nodes.filter(
        ({ segmentId }) => !segments.some(({ id }) => id === segmentId),
      );
      expect(unlinkedNodes).toMatchObject([{ label: 'Title', parentId: null }]);
    }),
    { seed: 5 },
  );
});
