import type { SourceSegment } from '@earmark/contract/segments';

import { splitClauses } from './clauses';
import { removeDisfluencies } from './disfluencies';
import { isWellFormedClause, opensQuestion } from './grammar';
import { trimClause } from './lead-ins';
import { formatSentence } from './note-text';
import { hasDanglingReference } from './references';
import { splitSentences } from './sentences';
import {
  joinNormalForms,
  joinWords,
  listSegments,
  type SpokenWord,
  type Statement,
  type Word,
} from './statement';
import { tagWords } from './tagger';

const MAX_JOINED_WORD_COUNT = 26;
/** An unknown word must recur once in so many words, up to a limit, to count as jargon. */
const WORDS_PER_RECURRENCE = 600;
const MAX_REQUIRED_RECURRENCE_COUNT = 4;

function isInformativeClause(clause: Word[]): boolean {
  const words = trimClause(clause);
  return words.some(({ term }) => term !== undefined) && isWellFormedClause(words, false);
}

/** Joins neighbouring whole clauses again while the result is short enough for one line. */
function joinShortClauses(clauses: Word[][]): Word[][] {
  const groups: Word[][] = [];
  for (const clause of clauses) {
    const group = groups.at(-1);
    if (
      group &&
      group.length + clause.length <= MAX_JOINED_WORD_COUNT &&
      isInformativeClause(group) &&
      isInformativeClause(clause)
    ) {
      group.push(...clause);
    } else {
      groups.push([...clause]);
    }
  }
  return groups;
}

function createStatement(clause: Word[], hasQuestionMark: boolean): Statement {
  const words = trimClause(clause);
  // "We ship on Friday, right?" is a statement once its tag is removed.
  const isTagQuestion =
    words.at(-1) !== clause.at(-1) && /^(?:right|okay|ok|yeah)$/.test(clause.at(-1)?.normal ?? '');
  // The recognizer also writes a question mark for the rising tone at the end of a long statement.
  const isLongStatement =
    words.length > MAX_JOINED_WORD_COUNT &&
    !words.some(({ normal }) => /^(?:wh|how|you)/.test(normal));
  const isQuestion =
    hasQuestionMark && (opensQuestion(words) || !(isTagQuestion || isLongStatement));
  return {
    text: formatSentence(words.length > 0 ? words : clause, isQuestion),
    words,
    cueText: joinNormalForms(clause),
    segments: listSegments(words.length > 0 ? words : clause),
    speakerLabel: clause[0]?.segment.speakerLabel ?? '',
    isQuestion,
    isWellFormed: isWellFormedClause(words, isQuestion),
    isDependent: hasDanglingReference(words),
  };
}

/** In "It's slow, you know?", the question mark belongs to the filler. */
function endsWithQuestionMark(sentence: SpokenWord[]): boolean {
  return /(?<!, you know)\?\W?$/.test(joinWords(sentence.slice(-3)));
}

function splitSentence(sentence: SpokenWord[], recurringWords: ReadonlySet<string>): Statement[] {
  const fluentWords = removeDisfluencies(sentence);
  if (fluentWords.length === 0) {
    return [];
  }
  const clauses = joinShortClauses(splitClauses(tagWords(fluentWords, recurringWords)));
  return clauses.map((clause, index) => {
    const isAsked = index === clauses.length - 1 || opensQuestion(trimClause(clause));
    return createStatement(clause, isAsked && endsWithQuestionMark(sentence));
  });
}

function findRecurringWords(words: SpokenWord[]): Set<string> {
  const counts = new Map<string, number>();
  for (const { normal } of words) {
    counts.set(normal, (counts.get(normal) ?? 0) + 1);
  }
  const minCount = Math.min(MAX_REQUIRED_RECURRENCE_COUNT, words.length / WORDS_PER_RECURRENCE);
  return new Set([...counts].filter(([, count]) => count >= minCount).map(([normal]) => normal));
}

export function extractEnglishStatements(
  segments: SourceSegment[],
  maxPauseMs: number,
): Statement[] {
  const sentences = splitSentences(segments, maxPauseMs);
  const recurringWords = findRecurringWords(sentences.flat());
  return sentences.flatMap((sentence) => splitSentence(sentence, recurringWords));
}
