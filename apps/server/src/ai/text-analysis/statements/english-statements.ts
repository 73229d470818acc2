import type { SourceSegment } from '@earmark/contract/segments';

import { splitClauses } from './clauses';
import { removeDisfluencies } from './disfluencies';
import { hasDanglingReference, isWellFormedClause, opensQuestion } from './grammar';
import { trimClause } from './lead-ins';
import { formatSentence } from './note-text';
import { splitSentences } from './sentences';
import {
  joinNormalForms,
  listSegments,
  type SpokenWord,
  type Statement,
  type Word,
} from './statement';
import { tagWords } from './tagger';

const MAX_JOINED_WORD_COUNT = 26;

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
  const isQuestion = hasQuestionMark && (opensQuestion(words) || !isTagQuestion);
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

function splitSentence(sentence: SpokenWord[]): Statement[] {
  const isFillerQuestion =
    / you know$/.test(joinNormalForms(sentence.slice(-3))) &&
    !/^d/.test(sentence.at(-3)?.normal ?? '');
  const hasQuestionMark = /\?\W?$/.test(sentence.at(-1)?.text ?? '') && !isFillerQuestion;
  const fluentWords = removeDisfluencies(sentence);
  const clauses =
    fluentWords.length > 0 ? joinShortClauses(splitClauses(tagWords(fluentWords))) : [];
  return clauses.map((clause, index) => {
    const isAsked = index === clauses.length - 1 || opensQuestion(trimClause(clause));
    return createStatement(clause, hasQuestionMark && isAsked);
  });
}

export function extractEnglishStatements(segments: SourceSegment[]): Statement[] {
  return splitSentences(segments).flatMap(splitSentence);
}
