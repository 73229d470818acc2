import { formatPhrase } from '../statements/note-text';
import {
  countLeadingWords,
  listTerms,
  matchPhrase,
  type Statement,
  type Word,
} from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';
import { findNounPhrases, type KeyPhrase } from './key-phrases';

const TOPIC_CUE_PATTERN = createCuePattern(`
  mov(?:e|ing) on, (?:next|first|second|third|last|final|other) (?:item|topic|subject|up)(?: on the agenda)?,
  (?:let's|let us|let me|going to|want to|like to|here to|'ll|will) (?:now )?(?:talk (?:today )?about|discuss|turn to|start with|cover),
  turning (?:now )?to, ^(?:(?:okay|so|now|and) )*on to, brings (?:us|me) to,
  main (?:thing|topic|item) (?:for )?today, today's (?:topic|lecture|class|lesson), (?:meeting|call|lecture|note|memo) is about
`);

const OPENING_STATEMENT_COUNT = 5;
const MAX_SUBJECT_WORD_COUNT = 4;

/** "Second, customer feedback." The ordinal is a lead-in, so only the cue text has it. */
function isSpokenHeading({ cueText, words, isWellFormed }: Statement): boolean {
  const ordinal = /^(?:(?:and|so|okay) )*(first|second|third|next|last|finally)(?:ly)? /.exec(
    cueText,
  )?.[1];
  return (
    ordinal !== undefined &&
    ordinal !== words[0]?.normal &&
    !isWellFormed &&
    words.length <= MAX_SUBJECT_WORD_COUNT
  );
}

/** Whether `statement` opens a topic. */
export function isAnnouncement(statement: Statement): boolean {
  return TOPIC_CUE_PATTERN.test(statement.cueText) || isSpokenHeading(statement);
}

function listWordsAfterCue(statement: Statement): Word[] {
  const cue = matchPhrase(statement.words, TOPIC_CUE_PATTERN);
  if (cue) {
    return cue.wordsAfter;
  }
  return isSpokenHeading(statement) ? statement.words : [];
}

/** Returns "marketing budget" from "Moving on to the marketing budget", or no words. */
function findSubject(statement: Statement): Word[] {
  const followingWords = listWordsAfterCue(statement);
  const subject = followingWords.slice(
    countLeadingWords(followingWords, /^(?:(?:to|is|about|on|now|today|the|our|an?|my) )+/),
  );
  // A whole remainder such as "hiring" or "cost of living" is more than a run of nouns.
  const isWholeRemainder =
    subject.length <= MAX_SUBJECT_WORD_COUNT &&
    subject.every(
      ({ term, normal, isDoubtful }) =>
        !isDoubtful && (term !== undefined || /^(?:of|and)$/.test(normal)),
    );
  if (isWholeRemainder && subject[0]?.normal.endsWith('ing')) {
    return subject;
  }
  const [nounPhrase = []] = findNounPhrases(subject);
  if (!subject.slice(0, 2).some((word) => word === nounPhrase[0])) {
    return [];
  }
  return isWholeRemainder ? subject : nounPhrase;
}

/** Returns the subject that a speaker announces at the start of `statements`, if any. */
export function findAnnouncedPhrase(
  statements: Statement[],
): Pick<KeyPhrase, 'text' | 'terms'> | undefined {
  const subject = statements
    .slice(0, OPENING_STATEMENT_COUNT)
    .map(findSubject)
    .find((words) => words.length > 0);
  return subject && { text: formatPhrase(subject), terms: listTerms(subject) };
}
