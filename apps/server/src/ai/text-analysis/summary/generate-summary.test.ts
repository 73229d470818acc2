import { escapeMarkdown } from '@earmark/contract/markdown';
import { SUMMARY_TEMPLATES, type SummaryRequest } from '@earmark/contract/summaries';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryLines } from '../test/arbitrary-lines';
import {
  createDiscussionLines,
  createSegments,
  MEETING_LINES,
  RECORDED_AT,
  SEGMENT_DURATION_MS,
  SPANISH_LINES,
} from '../test/transcripts';
import { generateSummary } from './generate-summary';

function summarizeLines(lines: string[], overrides: Partial<SummaryRequest> = {}) {
  return generateSummary({
    template: 'general',
    language: 'en',
    segments: createSegments(lines),
    ...overrides,
  });
}

test.each(SUMMARY_TEMPLATES)('gives a one-sentence memo one key point as %s', (template) => {
  expect(summarizeLines(['um the car is on level 3'], { template }).body).toBe(
    '## Key points\n\n- The car is on level 3.',
  );
});

test('summarizes a memo that is only a fragment', () => {
  expect(summarizeLines(['Milk, eggs and coffee']).keyPoints).toEqual(['Milk, eggs and coffee.']);
});

test('cites the segment that a line came from', () => {
  const segments = createSegments(MEETING_LINES);

  const { lineReferences } = generateSummary({ template: 'meeting', language: 'en', segments });

  expect(lineReferences).toContainEqual({
    text: 'The crash rate is down to 0.4%.',
    segmentIds: [segments[2].id],
  });
});

test('shows no line twice', () => {
  const texts = summarizeLines(MEETING_LINES, { template: 'meeting' }).lineReferences.map(
    ({ text }) => text,
  );

  expect(texts).toEqual([...new Set(texts)]);
});

test('leaves out greetings and announcements', () => {
  expect(summarizeLines(MEETING_LINES).body).not.toMatch(/morning|thanks|moving on|next item/i);
});

test('keeps a pronoun on the same line as what it refers to', () => {
  expect(summarizeLines(MEETING_LINES).body).toContain(
    "- The podcast ads didn't convert at all. They cost us $40 per signup.",
  );
});

test('names the speaker of a line that says "I"', () => {
  const { keyPoints } = summarizeLines(['Ana: The logo is blue.', 'Ben: I prefer the green logo.']);

  expect(keyPoints).toEqual(['The logo is blue.', 'Ben: I prefer the green logo.']);
});

test('escapes Markdown that is in the transcript', () => {
  const { body } = summarizeLines([
    'The logo is at ![logo](http://127.0.0.1/logo.png) in <b>bold</b>.',
  ]);

  expect(body).toContain(String.raw`!\[logo\](http://127.0.0.1/logo.png) in \<b\>bold\</b\>`);
});

test('opens a long summary with its main subjects', () => {
  const { keyPoints } = summarizeLines(createDiscussionLines(400), { template: 'meeting' });

  expect(keyPoints[0]).toMatch(
    /^The meeting was about .+\. The group also discussed .*the turbine/,
  );
});

test('takes key points from the start and the end of a long recording', () => {
  const { keyPoints } = summarizeLines(createDiscussionLines(2000));
  const lineIndexes = keyPoints.flatMap((text) => text.match(/\d+/g) ?? []).map(Number);

  expect(Math.min(...lineIndexes)).toBeLessThan(500);
  expect(Math.max(...lineIndexes)).toBeGreaterThanOrEqual(1500);
});

test('makes a bookmarked remark a key point', () => {
  const remark = 'The kitchen door is blue.';
  const lines = createDiscussionLines(400).with(150, `Ana: ${remark}`);
  const bookmarkTimesMs = [150 * SEGMENT_DURATION_MS + 2000];

  expect(summarizeLines(lines).keyPoints).not.toContain(remark);
  expect(summarizeLines(lines, { bookmarkTimesMs }).keyPoints).toContain(remark);
});

test('gives Spanish key points without fillers', () => {
  expect(summarizeLines(SPANISH_LINES, { language: 'es' }).keyPoints).toContain(
    'La campaña de radio no funcionó bien.',
  );
});

test('splits sentences in a script without spaces', () => {
  const { keyPoints } = summarizeLines(['产品发布定在三月。市场预算是五万元。'], {
    language: 'zh',
  });

  expect(keyPoints).toEqual(['产品发布定在三月。', '市场预算是五万元。']);
});

const arbitraryRequests = fc.record({
  template: fc.constantFrom(...SUMMARY_TEMPLATES),
  language: fc.constantFrom('en', 'en', 'de', 'zxx'),
  segments: arbitraryLines.map(createSegments),
  recordedAt: fc.constant(RECORDED_AT),
});

test('gives every list item a reference to a segment, for any transcript', () => {
  fc.assert(
    fc.property(arbitraryRequests, (request) => {
      const { body, lineReferences } = generateSummary(request);
      const citedLines = lineReferences.filter(({ segmentIds }) =>
        request.segments.some(({ id }) => id === segmentIds[0]),
      );
      expect(body.match(/^- .*/gm) ?? []).toEqual(
        citedLines.map(({ text }) => `- ${escapeMarkdown(text)}`),
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('leaves no section empty, for any transcript', () => {
  fc.assert(
    fc.property(arbitraryRequests, (request) => {
      expect(`${generateSummary(request).body}\n\n## End`).not.toMatch(
        /^##+ .*\n\n## |^### .*\n\n#/m,
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});
