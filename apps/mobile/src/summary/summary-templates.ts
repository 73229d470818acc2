import type { SummaryTemplate } from '@earmark/contract/summaries';

import type { IconName } from '@/components/icon-symbols';

export const TEMPLATE_DESCRIPTIONS: Record<
  SummaryTemplate,
  { title: string; subtitle: string; icon: IconName }
> = {
  meeting: {
    title: 'Meeting',
    subtitle: 'Topics, decisions, action items, open questions',
    icon: 'meeting',
  },
  class: { title: 'Class', subtitle: 'Concepts, definitions, assignments', icon: 'class' },
  speech: { title: 'Speech', subtitle: 'Thesis, arguments, quotes', icon: 'speech' },
  brainstorm: { title: 'Brainstorm', subtitle: 'Ideas by theme, next steps', icon: 'brainstorm' },
  interview: { title: 'Interview', subtitle: 'Questions with their answers', icon: 'microphone' },
  general: { title: 'General', subtitle: 'Key points and topics', icon: 'summary' },
};
