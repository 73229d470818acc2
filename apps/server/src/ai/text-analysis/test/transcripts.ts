import { randomUUID } from 'node:crypto';

import type { SourceSegment } from '@earmark/contract/segments';

export const SEGMENT_DURATION_MS = 5000;
/** A Wednesday. */
export const RECORDED_AT = '2027-01-06T10:00:00-08:00';

/** Returns one recording with a segment for each line; a line may start with "Name: ". */
export function createSegments(lines: string[]): SourceSegment[] {
  const recordingId = randomUUID();
  return lines.map((line, index) => {
    const [, speakerLabel = 'Speaker 1', text] = /^(?:([A-Z][a-z]+): )?(.*)$/s.exec(line) ?? [];
    const startMs = index * SEGMENT_DURATION_MS;
    return {
      id: randomUUID(),
      recordingId,
      startMs,
      endMs: startMs + SEGMENT_DURATION_MS,
      speakerLabel,
      text,
    };
  });
}

const SUBJECTS = [
  'warehouse',
  'invoice',
  'turbine',
  'database',
  'catalog',
  'pipeline',
  'antenna',
  'freezer',
];
const PROPERTIES = ['schedule', 'budget', 'inspection', 'capacity', 'contract', 'report', 'manual'];
const STATES = ['reliable', 'outdated', 'accurate', 'incomplete', 'stable'];

/** Returns `count` lines without tasks or decisions, which move through eight subjects. */
export function createDiscussionLines(count: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const subject = SUBJECTS[Math.floor((index * SUBJECTS.length) / count)];
    const speaker = index % 2 === 0 ? 'Ana' : 'Ben';
    return `${speaker}: The ${subject} ${PROPERTIES[index % PROPERTIES.length]} was ${STATES[index % STATES.length]} in region ${index}.`;
  });
}

export const MEETING_LINES = [
  "Ana: Okay, um, good morning everyone. Let's start with the launch date.",
  'Ben: So the, the beta has been out for two weeks and we have, uh, 340 active testers.',
  'Ben: The crash rate is down to 0.4%.',
  'Ana: When can we ship to the App Store?',
  'Ben: Probably March 12th, if the payment bug is fixed.',
  "Chloe: I don't think we should launch on a Friday. Support isn't staffed on weekends.",
  'Ana: Okay, so we decided to launch on Tuesday, March 16th.',
  'Ana: Ben, can you fix the payment bug by Friday?',
  'Ben: Sure.',
  'Ana: Moving on to the marketing budget.',
  'Chloe: We have, you know, $25,000 left for the quarter.',
  "Chloe: The podcast ads didn't convert at all. They cost us $40 per signup.",
  'Ana: Someone needs to update the pricing page.',
  "Chloe: I'll do it by next Wednesday.",
  'Ben: Who is going to pay for the translation of the help center?',
  "Ana: I don't know yet.",
  'Ana: Next item is hiring.',
  'Ben: We interviewed three candidates for the backend role.',
  "Ben: Priya was the strongest, but she can't start until June.",
  "Ana: I'll, um, I'll send Priya an offer tomorrow.",
  'Ana: Okay, thanks everyone.',
];

export const SPANISH_LINES = [
  'Ana: El presupuesto de marketing es de 20.000 euros este año.',
  'Luis: Eh, la campaña de radio no funcionó bien.',
  'Ana: ¿Cuándo empieza la campaña de verano?',
  'Luis: Empieza el 3 de junio.',
  'Ana: El presupuesto no incluye los anuncios de televisión.',
];
