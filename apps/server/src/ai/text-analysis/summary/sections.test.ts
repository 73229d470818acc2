import type { SummaryTemplate } from '@earmark/contract/summaries';
import { describe, expect, test } from 'vitest';

import { createDiscussionLines, createSegments, MEETING_LINES } from '../test/transcripts';
import { generateSummary } from './generate-summary';

/** Returns the subheadings and list items under `heading`. */
function getSection(template: SummaryTemplate, heading: string, lines: string[]): string[] {
  const { body } = generateSummary({ template, language: 'en', segments: createSegments(lines) });
  const section = body.split(/^## /m).find((text) => text.startsWith(`${heading}\n`)) ?? '';
  return section.split('\n').slice(1).filter(Boolean);
}

describe('meeting', () => {
  const BACKGROUND_LINES = createDiscussionLines(3);

  test('lists the announced topics in spoken order', () => {
    const subheadings = getSection('meeting', 'Topics', MEETING_LINES).filter((line) =>
      line.startsWith('#'),
    );

    expect(subheadings).toEqual(['### Launch date', '### Marketing budget', '### Hiring']);
  });

  test('lists a stated decision with its negation', () => {
    const lines = [...BACKGROUND_LINES, 'Ana: So, um, we agreed not to renew the old lease.'];

    expect(getSection('meeting', 'Decisions', lines)).toEqual([
      '- We agreed not to renew the old lease.',
    ]);
  });

  test('lists a proposal that another speaker agrees to', () => {
    const lines = [
      ...BACKGROUND_LINES,
      'Ana: We should raise the price to 12 euros.',
      'Ben: Agreed.',
    ];

    expect(getSection('meeting', 'Decisions', lines)).toEqual([
      '- We should raise the price to 12 euros.',
    ]);
  });

  test.each([
    'We should raise the price to 12 euros.',
    "Maybe we'll go with the blue logo.",
    'We have not decided on the moving company.',
  ])('lists no decision for "%s"', (line) => {
    expect(getSection('meeting', 'Decisions', [...BACKGROUND_LINES, line])).toEqual([]);
  });

  test('lists only the question that nobody could answer', () => {
    expect(getSection('meeting', 'Open questions', MEETING_LINES)).toEqual([
      '- Who is going to pay for the translation of the help center?',
    ]);
  });

  test('lists an undecided matter as an open question', () => {
    const line = 'We have not decided on the moving company.';

    expect(getSection('meeting', 'Open questions', [...BACKGROUND_LINES, line])).toEqual([
      `- ${line}`,
    ]);
  });
});

describe('class', () => {
  const LINES = [
    "Today we're going to talk about photosynthesis.",
    'Photosynthesis is the process by which plants convert light into chemical energy.',
    'A chloroplast is an organelle that contains chlorophyll.',
    'Chlorophyll absorbs red and blue light but not green light.',
    'The light reactions split water and release oxygen.',
    'The Calvin cycle uses ATP to fix carbon dioxide into sugar.',
    "Now let's move on to cellular respiration.",
    'Respiration breaks down glucose in the mitochondria.',
    'One glucose molecule yields about 36 ATP.',
    'Yeast uses fermentation when oxygen runs out.',
    'For homework, read chapter 8.',
    'The lab report is due next Monday.',
  ];

  test('groups explanations under their concept', () => {
    expect(getSection('class', 'Concepts', LINES)).toContain('### Cellular respiration');
  });

  test('lists the definitions', () => {
    expect(getSection('class', 'Definitions', LINES)).toEqual([`- ${LINES[1]}`, `- ${LINES[2]}`]);
  });

  test('lists the assignments', () => {
    expect(getSection('class', 'Assignments', LINES)).toEqual([`- ${LINES[10]}`, `- ${LINES[11]}`]);
  });
});

describe('speech', () => {
  const LINES = [
    'Thank you all for coming.',
    'I believe that every town deserves a public library.',
    'Our libraries lent 2 million books last year.',
    'Children with a library card read 40% more than their classmates.',
    'Job seekers made 90,000 visits to library computers.',
    'The council has closed 6 branches since 2020.',
    'Reopening the branches would cost 3 euros per resident.',
    'Local shops lost 12% of their trade after the closures.',
    'Volunteers gave 5,000 hours to the reading clubs.',
    'A town without books can never be rich.',
  ];

  test('states the thesis', () => {
    expect(getSection('speech', 'Thesis', LINES)).toEqual([
      '- Every town deserves a public library.',
    ]);
  });

  test('lists arguments', () => {
    expect(getSection('speech', 'Arguments', LINES)).toContain(
      '- The council has closed 6 branches since 2020.',
    );
  });

  test('quotes a memorable sentence word for word', () => {
    expect(getSection('speech', 'Quotes', LINES)).toEqual([
      '- “A town without books can never be rich.”',
    ]);
  });
});

describe('brainstorm', () => {
  const LINES = [
    "Ana: Let's talk about customer churn.",
    'Ana: What if we offered a pause button?',
    'Ben: We could send a weekly progress email.',
    'Chloe: Or maybe a referral program with a free month.',
    "Ana: Let's move on to onboarding.",
    'Ana: Only 30% of users finish the tutorial.',
    "Ben: Why don't we cut the tutorial to three screens?",
    'Ana: Ben, mock up the shorter tutorial by Monday.',
  ];

  test('groups ideas by theme', () => {
    expect(getSection('brainstorm', 'Ideas by theme', LINES)).toEqual([
      '### Customer churn',
      '- What if we offered a pause button?',
      '- We could send a weekly progress email.',
      '- Maybe a referral program with a free month.',
      '### Onboarding',
      "- Why don't we cut the tutorial to three screens?",
    ]);
  });

  test('lists the next steps', () => {
    expect(getSection('brainstorm', 'Next steps', LINES)).toEqual([
      '- Mock up the shorter tutorial by Monday (Ben).',
    ]);
  });
});

describe('interview', () => {
  test('puts each answer under its question', () => {
    const lines = [
      'Ana: So, um, how many bakers do you employ?',
      'Ben: About forty.',
      'Ana: Do you sell bread online?',
      'Ben: No. Shipping ruins the crust.',
      'Ana: Tell me about your first shop.',
      'Ben: It was a garage in Lisbon.',
    ];

    expect(getSection('interview', 'Questions and answers', lines)).toEqual([
      '### How many bakers do you employ?',
      '- About forty.',
      '### Do you sell bread online?',
      '- No.',
      '- Shipping ruins the crust.',
      '### Tell me about your first shop.',
      '- It was a garage in Lisbon.',
    ]);
  });

  test('lists topics when nobody asks a question', () => {
    expect(getSection('interview', 'Topics', createDiscussionLines(60))).not.toEqual([]);
  });
});
