import type { SummaryTemplate } from '@earmark/contract/summaries';

/** The sections that follow the key points in each template, in display order. */
export const SECTION_HEADINGS = {
  meeting: ['Decisions', 'Topics', 'Open questions'],
  class: ['Concepts', 'Definitions', 'Assignments'],
  speech: ['Thesis', 'Arguments', 'Quotes'],
  brainstorm: ['Ideas by theme', 'Next steps'],
  interview: ['Questions and answers'],
  general: ['Topics'],
} as const satisfies Record<SummaryTemplate, string[]>;

export type SectionHeading = (typeof SECTION_HEADINGS)[SummaryTemplate][number];
