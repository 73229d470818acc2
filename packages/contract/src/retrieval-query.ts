import { createWordSet, getTerm, isStopWord, splitSearchWords } from './retrieval-terms';

/** Words that frame a question about a recording and say nothing about its subject. */
const FRAMING_TERMS = new Set(
  Array.from(
    createWordSet(`
      according agree agreement answer ask comment conclude conclusion concerning conversation decide
      decision describe detail discuss discussion elaborate exactly explain feel felt give group
      happen idea key kind know main mainly make mean meant meeting member memo mention need opinion
      overall overview participant people point present propose proposal recap recommend recording
      regard reply respond said say suggest summarize summary takeaway talk team tell thing think
      thought told topic view want whole
    `),
    getTerm,
  ),
);

const ACTION_PHRASE_PATTERN = /\b(?:action (?:items?|points?)|next steps?|to ?dos?|follow ups?)\b/g;
const DECISION_PATTERN = /\b(?:decid|decision|agree|conclu)/;
const OVERVIEW_PATTERN = /\b(?:summar|recap|overview|about|discuss|points|topics|takeaways|happen)/;

export type QuestionIntent = 'actions' | 'decisions' | 'overview' | 'fact';

export interface QueryKeyword {
  term: string;
  /** A substring that the term's regular inflections share, for SQL `LIKE`. */
  prefix: string;
}

export interface Query {
  intent: QuestionIntent;
  /** The question's subject; empty for a question such as "What did we decide?". */
  keywords: QueryKeyword[];
  /** The speakers whom the question names. Their names are not among `keywords`. */
  speakerLabels: string[];
}

function getIntent(questionText: string): QuestionIntent {
  if (questionText.search(ACTION_PHRASE_PATTERN) >= 0) {
    return 'actions';
  }
  if (DECISION_PATTERN.test(questionText)) {
    return 'decisions';
  }
  return OVERVIEW_PATTERN.test(questionText) ? 'overview' : 'fact';
}

function createKeyword(word: string): QueryKeyword {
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
  if (labelWords.some((word) => /^(?:\d+|.)$/.test(word))) {
    return [];
  }
  const capitalizedWords = splitSearchWords((question.match(/\p{Lu}\p{L}+/gu) ?? []).join(' '));
  return labelWords.filter((word) => !isStopWord(word) && capitalizedWords.includes(word));
}

export function parseQuestion(question: string, knownSpeakerLabels: string[] = []): Query {
  const questionWords = splitSearchWords(question).map((word) => word.replace(/'s$/, ''));
  const speakers = Array.from(new Set(knownSpeakerLabels))
    .map((label) => ({ label, words: findSpeakerWords(label, question, questionWords) }))
    .filter(({ words }) => words.length > 0);

  const questionText = questionWords.join(' ');
  const subjectText = speakers
    .reduce((text, { words }) => text.replace(` ${words.join(' ')} `, ' '), ` ${questionText} `)
    .replace(ACTION_PHRASE_PATTERN, '');
  const keywords = subjectText
    .split(' ')
    .filter((word) => !/^[a-z]?$/.test(word) && !isStopWord(word))
    .map(createKeyword)
    .filter(({ term }) => !FRAMING_TERMS.has(term));

  return {
    intent: getIntent(questionText),
    keywords: keywords.filter(
      ({ term }, index) => keywords.findIndex((keyword) => keyword.term === term) === index,
    ),
    speakerLabels: speakers.map(({ label }) => label),
  };
}
