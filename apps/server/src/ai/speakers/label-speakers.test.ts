import { expect, test } from 'vitest';

import { labelSpeakers } from './label-speakers';
import { createEmbedding } from './test/voices';

type Weights = Record<number, number>;

function getLabels(speakerWeights: Weights[], voiceprintWeights: [string, Weights][]): string[] {
  const speakers = speakerWeights.map((weights) => ({
    phrases: [],
    voice: { embedding: createEmbedding(weights), speechMs: 20_000 },
  }));
  const voiceprints = voiceprintWeights.map(([name, weights], index) => ({
    id: String(index),
    name,
    embedding: [...createEmbedding(weights)],
  }));
  return labelSpeakers(speakers, voiceprints).map((speaker) => speaker.speakerLabel);
}

test('numbers unnamed speakers without a gap for the named one', () => {
  expect(getLabels([{ 0: 1 }, { 1: 1 }, { 2: 1 }], [['Ana', { 1: 1 }]])).toEqual([
    'Speaker 1',
    'Ana',
    'Speaker 2',
  ]);
});

test('gives a name only to the closer of two matching speakers', () => {
  expect(getLabels([{ 0: 1, 1: 0.7 }, { 0: 1 }], [['Ana', { 0: 1 }]])).toEqual([
    'Speaker 1',
    'Ana',
  ]);
});

test('leaves a merely similar voice unnamed', () => {
  expect(getLabels([{ 0: 0.6, 1: 0.8 }], [['Ana', { 0: 1 }]])).toEqual(['Speaker 1']);
});

test('leaves a voice unnamed when it matches two people equally', () => {
  expect(
    getLabels(
      [{ 0: 1, 1: 1 }],
      [
        ['Ana', { 0: 1 }],
        ['Bea', { 1: 1 }],
      ],
    ),
  ).toEqual(['Speaker 1']);
});

test('names a voice that matches two voiceprints of one person equally', () => {
  expect(
    getLabels(
      [{ 0: 1, 1: 1 }],
      [
        ['Ana', { 0: 1 }],
        ['Ana', { 1: 1 }],
      ],
    ),
  ).toEqual(['Ana']);
});
