import { getTerm } from './retrieval-terms';

/** Everyday words that a question often uses in place of the spoken one, most frequent first. */
const SYNONYM_GROUPS = [
  'cost price budget expensive finance financial fee',
  'revenue sales turnover',
  'profit earnings',
  'deadline due',
  'launch release ship',
  'delay postpone',
  'start begin',
  'end finish expire',
  'hire recruit',
  'buy purchase',
  'fix repair',
  'problem issue trouble',
  'goal aim target objective',
  'customer client',
  'staff employee worker',
  'salary wage',
  'homework assignment',
  'exam midterm quiz',
  'evaluate assess',
  'increase grow rise',
  'decrease decline reduce',
  'advantage benefit',
  'holiday vacation',
  'child kid',
  'doctor physician',
  'medicine medication prescribe dose milligram mg pill',
  'blocked stuck blocker',
  'venue location',
  'contract agreement',
  'supplier vendor',
  'invoice bill',
  'bug defect',
  'boss manager',
  'car vehicle',
  'tv television',
  'microphone mic',
].map((group) => group.split(' '));

const GROUPS_BY_TERM = new Map(
  SYNONYM_GROUPS.flatMap((words) => words.map((word) => [getTerm(word), words] as const)),
);

/** A price is often stated as a bare amount. */
const PRICE_TERMS = ['cost', 'price'];
const CURRENCY_WORDS = ['$', '€', '£', 'dollar', 'euro', 'pound'];

export function listSynonyms(term: string): string[] {
  const synonyms = GROUPS_BY_TERM.get(term)?.filter((word) => getTerm(word) !== term) ?? [];
  return PRICE_TERMS.includes(term)
    ? [...synonyms.slice(0, 1), ...CURRENCY_WORDS, ...synonyms.slice(1)]
    : synonyms;
}
