import { listSynonyms } from './retrieval-synonyms';
import { createWordSet, getTerm, isStopWord, splitSearchWords } from './retrieval-terms';

function createTermSet(wordList: string): ReadonlySet<string> {
  return new Set(Array.from(createWordSet(wordList), getTerm));
}

/** Words that ask for a report of what was said, and are never its subject. */
const REPORTING_TERMS = createTermSet(`
  according ask brief comment describe detail discuss elaborate exactly explain feel felt happen kind
  know mainly mean meant mention need overall recap regard said say summarize talk tell thing think
  thought told want whole
`);

/** Words that are a subject in "When is the meeting?", but only the setting of a summary request. */
const SETTING_TERMS = createTermSet(`
  agree agreement answer choose conclude conclusion conversation debate decide decision disagree give group
  idea key main make meeting member memo opinion overview participant people point present propose
  recommend recording reply respond suggest summary takeaway team topic view
`);

/** Words for the kind of answer, which the answer itself seldom says: "We launch on Friday". */
const ANSWER_KIND_TERMS = createTermSet(
  'amount current date day name new next number ready reason size time',
);

const ACTION_PHRASE_PATTERN =
  /\b(?:action (?:items?|points?)|next steps?|to ?dos|to ?do(?: list| ?$)|follow ups)\b/g;
const FACT_PATTERN = /^(?:when|where|who|how (?:much|many|long))\b/;
const DECISION_PATTERN = /\b(?:decid|decision|agree|conclu|choose|chose)/;
const OVERVIEW_PATTERN =
  /\b(?:say\b|summar|recap|overview|about|discuss|(?:key|main) points|topics|takeaways|what happened|think|opinion|explain|describe|recommend|suggest|said|talk)/;

/** Captures "the doctor" in "What did the doctor say about the dose?". */
const SOURCE_PATTERN =
  /^(?:what|why|how) (?:did|does|do)(?:n't)? ((?:\S+ ){1,5}?)(?:say|think|feel|suggest|propose|recommend|mention|explain|agree|disagree|tell)\b/;

const CIRCUMSTANCE_PATTERN = /\b (?:when|while|during) .*/;
const SECONDARY_IMPORTANCE = 0.4;

export type QuestionIntent = 'actions' | 'decisions' | 'overview' | 'fact';

interface SearchWord {
  term: string;
  /** A substring that the term's regular inflections share, for SQL `LIKE`. */
  prefix: string;
}

export interface QueryKeyword extends SearchWord {
  synonyms: SearchWord[];
  /** 1 for the question's subject; less for a word such as "date" or in a trailing "when…" clause. */
  importance: number;
}

export interface Query {
  intent: QuestionIntent;
  /** The question's subject; empty for a question such as "What did we decide?". */
  keywords: QueryKeyword[];
  /** Terms for the person being quoted. A transcript need not contain them, but they help to rank. */
  sourceTerms: string[];
  /** The speakers whom the question names. Their names are not among `keywords`. */
  speakerLabels: string[];
}

function getIntent(questionText: string): QuestionIntent {
  if (questionText.search(ACTION_PHRASE_PATTERN) >= 0) {
    return 'actions';
  }
  if (FACT_PATTERN.test(questionText)) {
    return 'fact';
  }
  if (DECISION_PATTERN.test(questionText)) {
    return 'decisions';
  }
  return OVERVIEW_PATTERN.test(questionText) ? 'overview' : 'fact';
}

function createSearchWord(word: string): SearchWord {
  const term = getTerm(word);
  // The stemmer rewrites endings: "battery" becomes "batteri", and "hiring" becomes "hire".
  const prefix = term.length > 3 ? term.replace(/(?:[ie]|iz)$/, '') : term;
  const isRegularForm = word.includes(prefix);
  return { term, prefix: isRegularForm ? prefix : word.replace(/s$/, '') };
}

/** Returns the words by which `questionWords` name a speaker: the whole label, or a part of a name. */
function findSpeakerWords(
  speakerLabel: string,
  question: string,
  questionWords: string[],
): string[] {
  const labelWords = splitSearchWords(speakerLabel.replace(/\(.*/, ''));
  if (` ${questionWords.join(' ')} `.includes(` ${labelWords.join(' ')} `)) {
    return labelWords;
  }
  // "Speaker 1" and "Guest B" differ from other labels only in their last word.
  const isEnumerated = /^(?:\d+|.)$/.test(labelWords[labelWords.length - 1] ?? '');
  const nameWords = isEnumerated
    ? labelWords.slice(-1)
    : labelWords.filter((word) => !isStopWord(word));
  const capitalizedWords = splitSearchWords((question.match(/\p{Lu}\p{L}*/gu) ?? []).join(' '));
  return nameWords.filter((word) => capitalizedWords.includes(word));
}

function extractSearchWords(text: string): SearchWord[] {
  return text
    .replace(ACTION_PHRASE_PATTERN, '')
    .replace(/\bhow (?:big|far|long|often|old)\b/, '')
    .split(' ')
    .filter((word) => !/^[a-z]?$/.test(word) && !isStopWord(word))
    .map(createSearchWord)
    .filter(({ term }) => !REPORTING_TERMS.has(term));
}

function isSubjectWord({ term }: SearchWord): boolean {
  return !SETTING_TERMS.has(term);
}

function selectSearchWords(text: string, intent: QuestionIntent): SearchWord[] {
  const words = extractSearchWords(text);
  if (intent === 'fact') {
    return words;
  }
  // In "What was said about the proposal?", a word of the setting is the only subject.
  return words.some(isSubjectWord)
    ? words.filter(isSubjectWord)
    : extractSearchWords(/ about (?!in |during |at |this )(.*)/.exec(text)?.[1] ?? '');
}

function extractKeywords(text: string, intent: QuestionIntent): QueryKeyword[] {
  const subjectTerms = extractSearchWords(text.replace(CIRCUMSTANCE_PATTERN, '')).map(
    ({ term }) => term,
  );
  const wordsByTerm = new Map(selectSearchWords(text, intent).map((word) => [word.term, word]));
  return Array.from(wordsByTerm.values(), (word) => ({
    ...word,
    synonyms: listSynonyms(word.term).map(createSearchWord),
    importance:
      subjectTerms.includes(word.term) && !ANSWER_KIND_TERMS.has(word.term)
        ? 1
        : SECONDARY_IMPORTANCE,
  }));
}

export function parseQuestion(question: string, knownSpeakerLabels: string[] = []): Query {
  const questionWords = splitSearchWords(question).map((word) => word.replace(/'s$/, ''));
  const speakers = Array.from(new Set(knownSpeakerLabels))
    .map((label) => ({ label, words: findSpeakerWords(label, question, questionWords) }))
    .filter(({ words }) => words.length > 0);
  const removeSpeakers = (text: string) =>
    speakers.reduce((rest, { words }) => rest.replace(` ${words.join(' ')} `, ' '), ` ${text} `);

  const questionText = questionWords.join(' ');
  const intent = getIntent(questionText);
  const subjectKeywords = extractKeywords(
    removeSpeakers(questionText.replace(SOURCE_PATTERN, '')),
    intent,
  );
  const sourceKeywords = extractKeywords(
    removeSpeakers(SOURCE_PATTERN.exec(questionText)?.[1] ?? ''),
    intent,
  );
  return {
    intent,
    keywords: subjectKeywords.length > 0 ? subjectKeywords : sourceKeywords,
    sourceTerms: sourceKeywords.map(({ term }) => term),
    speakerLabels: speakers.map(({ label }) => label),
  };
}
