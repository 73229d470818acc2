import { resolveReferences } from './resolve-references';

const SENT_SEGMENT = {
  id: 'sent',
  recordingId: 'recording',
  startMs: 0,
  endMs: 1,
  speakerLabel: 'Ana',
  text: 'Yes.',
};

function createReference(segmentId: string) {
  return { segmentId, recordingId: 'recording', startMs: 0 };
}

test('drops a reference to an unknown id and renumbers the rest', () => {
  const response = {
    text: 'No. [1] Yes. [2]',
    references: [createReference('unknown'), createReference('sent')],
  };

  expect(resolveReferences(response, [SENT_SEGMENT])).toEqual({
    text: 'No. Yes. [1]',
    citedSegments: [SENT_SEGMENT],
  });
});

test('replaces an answer that has no valid reference', () => {
  const response = { text: 'Invented. [1]', references: [createReference('unknown')] };

  expect(resolveReferences(response, [SENT_SEGMENT]).text).toBe('Not found in your recordings');
});
