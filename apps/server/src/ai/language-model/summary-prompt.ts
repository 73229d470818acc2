import type { SummaryTemplate } from '@earmark/contract/summaries';
import { z } from 'zod';

import { SECTION_HEADINGS, type SectionHeading } from '../text-analysis/summary/section-headings';
import { CITATION_INSTRUCTIONS, citedGroupSchema, citedLineSchema } from './cited-lines';

export const MAX_KEY_POINT_COUNT = 12;
export const BOOKMARK_MARKER = '(bookmarked)';

/** What each section's notes are, and what titles its groups if it has subheadings. */
const SECTION_CONTENTS: Record<SectionHeading, { notes: string; title?: string }> = {
  Topics: { notes: 'the main facts of one topic', title: 'a short noun phrase' },
  Decisions: { notes: 'what was decided' },
  'Open questions': { notes: 'what was left unresolved' },
  Concepts: { notes: 'the explanation of one concept', title: 'the concept' },
  Definitions: { notes: 'each defined term with its definition' },
  Assignments: { notes: 'homework, reading and exams' },
  Thesis: { notes: 'the central claim, if these lines state it' },
  Arguments: { notes: 'one argument and its evidence', title: 'a short noun phrase' },
  Quotes: { notes: 'up to two memorable sentences, word for word' },
  'Ideas by theme': { notes: 'the ideas proposed on one theme', title: 'the theme' },
  'Next steps': { notes: 'what happens next' },
  'Questions and answers': { notes: 'the answer to one question', title: 'the question' },
};

export function hasSubheadings(heading: SectionHeading): boolean {
  return SECTION_CONTENTS[heading].title !== undefined;
}

export function createSummaryPrompt(template: SummaryTemplate, language: string) {
  const headings = SECTION_HEADINGS[template];
  return {
    instructions: [
      `Write concise ${template} notes in the language with ISO code "${language}".`,
      CITATION_INSTRUCTIONS,
      `The listener marked lines that start with ${BOOKMARK_MARKER}: cover them in the key points.`,
      'Shape: {"keyPoints": [up to 5 NOTE], "groups": [{"section", "title", "notes": [NOTE]}], ' +
        '"actionItems": [{"text", "lines", "assignee", "deadline"}]}',
      'The values of "section":',
      ...headings.map((heading) => {
        const { notes, title = 'empty' } = SECTION_CONTENTS[heading];
        return `"${heading}": notes are ${notes}; title is ${title}.`;
      }),
      'An action item is a task for after the recording, in the imperative. "assignee" is a name ' +
        'and "deadline" is the spoken deadline in English, such as "Friday"; each is "" if not spoken.',
    ].join('\n'),
    replySchema: z.object({
      keyPoints: z.array(citedLineSchema),
      groups: z.array(z.object({ section: z.enum(headings), ...citedGroupSchema.shape })),
      actionItems: z.array(citedLineSchema.extend({ assignee: z.string(), deadline: z.string() })),
    }),
  };
}

export const CONDENSING_PROMPT = {
  instructions: [
    'Merge these key points into at most 8, in their language, covering the first to the last.',
    CITATION_INSTRUCTIONS,
    'Shape: {"keyPoints": [NOTE]}',
  ].join('\n'),
  replySchema: z.object({ keyPoints: z.array(citedLineSchema) }),
};
