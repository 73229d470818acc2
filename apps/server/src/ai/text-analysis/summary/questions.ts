import type { TranscriptAnalysis } from '../analysis/analyze-transcript';
import { isAnnouncement } from '../analysis/announcements';
import { createNote, type Note } from '../analysis/notes';
import { selectNotes } from '../analysis/select-notes';
import { opensQuestion } from '../statements/grammar';
import { isShortAnswer, listFollowing, listReplies } from '../statements/replies';
import { hasTag, listTerms, type Statement } from '../statements/statement';
import { createCuePattern } from '../statements/vocabulary';
import { UNDECIDED_PATTERN } from '../analysis/decisions';

const MAX_QUESTION_WORD_COUNT = 32;
const MAX_ANSWER_STATEMENT_COUNT = 12;
const MAX_TERSE_WORD_COUNT = 5;
const MAX_ANSWER_NOTE_COUNT = 2;
/** The direct answer comes first, so each later statement counts for less. */
const ANSWER_POSITION_DECAY = 0.75;

const NON_ANSWER_PATTERN = createCuePattern(`
  (?:don't|do not) know(?: yet)?$, not sure, no idea, (?:have|need) to (?:check|find out|look into|think about|see),
  i'll (?:check|find out), get back to you, come back to (?:that|it), nobody knows, hard to say,
  (?:haven't|not) decided, (?:don't|do not) know yet, (?:leave|keep) (?:that|it) open, still open,
  (?:park|table|revisit) (?:that|it), take (?:that|it) offline, (?:decide|discuss) (?:that|it) later
`);
const IDEA_QUESTION_PATTERN =
  /^(?:What if|(?:How|What) about|Why (?:not|don't we)|(?:Could|Should|Can)(?:n't)? we) /;
const PROMPT_PATTERN =
  /^(?:please )?(?:tell (?:me|us)|(?:walk|take|talk) (?:me|us) through|describe|explain)\b/i;

function listQuestions(statements: Statement[]): Note[] {
  return statements.flatMap((statement, statementIndex) => {
    const { words, text, isQuestion, isWellFormed } = statement;
    const isQuoted = /^["“]/.test(text);
    const isAsked = (isQuestion && !isQuoted) || PROMPT_PATTERN.test(text);
    const isReadable =
      isWellFormed && words.length <= MAX_QUESTION_WORD_COUNT && listTerms(words).length > 0;
    return isAsked && isReadable ? createNote([statement], statement, statementIndex) : [];
  });
}

/** Returns the ideas that are put as questions, such as "What if we offered a discount?". */
export function findIdeaQuestions(statements: Statement[]): Note[] {
  return listQuestions(statements).filter(
    ({ statement }) => !statement.isDependent && IDEA_QUESTION_PATTERN.test(statement.text),
  );
}

/** Whether the recording ends, the topic changes, or the reply says that nobody knows. */
function isUnanswered({ statementIndex }: Note, statements: Statement[]): boolean {
  const following = listFollowing(statements, statementIndex, 2);
  return (
    following.slice(0, 1).every(isAnnouncement) ||
    following.some(({ cueText }) => NON_ANSWER_PATTERN.test(cueText))
  );
}

/** Returns the questions that nobody could answer, and the notes that call something undecided. */
export function findOpenQuestions({ statements, notes }: TranscriptAnalysis): Note[] {
  return [
    ...listQuestions(statements).filter(
      (question) =>
        opensQuestion(question.statement.words) &&
        !question.statement.isDependent &&
        isUnanswered(question, statements),
    ),
    ...notes.filter(({ statement }) => UNDECIDED_PATTERN.test(statement.cueText)),
  ];
}

/** With one speaker label, as when diarization merged two voices, the answer runs to the next question. */
function listAnswerStatements({ statements, speakerLabels }: TranscriptAnalysis, index: number) {
  if (speakerLabels.length > 1) {
    return listReplies(statements, index, MAX_ANSWER_STATEMENT_COUNT);
  }
  const following = listFollowing(statements, index, MAX_ANSWER_STATEMENT_COUNT);
  const questionOffset = following.findIndex(({ isQuestion }) => isQuestion);
  return questionOffset < 0 ? following : following.slice(0, questionOffset);
}

interface Exchange {
  question: Note;
  answers: Note[];
}

/** Whether `reply` is a whole answer in a few words, such as "No." or "About forty." */
function isTerseAnswer(reply: Statement): boolean {
  const hasFact = reply.words.some(
    (word) => word.term !== undefined && hasTag(word, 'NOUN', 'PROPN', 'NUM'),
  );
  const isTerse =
    !reply.isQuestion && reply.words.length <= MAX_TERSE_WORD_COUNT && isShortAnswer(reply);
  return /^(?:Yes|No)\.$/.test(reply.text) || (hasFact && isTerse);
}

function selectAnswers(
  replies: Statement[],
  { notes, statements, termWeights }: TranscriptAnalysis,
): Note[] {
  const candidates = replies.flatMap((reply, offset) => {
    // Under its question, the first reply may be a fragment or start with "It".
    const isDirectAnswer =
      offset === 0 && !reply.isQuestion && (reply.isWellFormed || isShortAnswer(reply));
    const sources = isDirectAnswer
      ? [reply]
      : notes.find(({ statement }) => statement === reply)?.sources;
    const note = sources && createNote(sources, reply, statements.indexOf(reply));
    return note ? { ...note, emphasis: ANSWER_POSITION_DECAY ** offset } : [];
  });
  const terseAnswers = candidates.filter(
    ({ statement }) => statement === replies[0] && isTerseAnswer(statement),
  );
  return [
    ...terseAnswers,
    ...selectNotes(candidates, termWeights, MAX_ANSWER_NOTE_COUNT, terseAnswers),
  ];
}

/** Returns each question with the best of its reply. Of several that share a reply, the best is kept. */
export function findExchanges(analysis: TranscriptAnalysis): Exchange[] {
  const exchangesByReply = new Map<Statement | undefined, Exchange>();
  for (const question of listQuestions(analysis.statements)) {
    const replies = listAnswerStatements(analysis, question.statementIndex);
    const answers = selectAnswers(replies, analysis);
    const rivalQuestion = exchangesByReply.get(replies[0])?.question;
    if (
      answers.length > 0 &&
      (!rivalQuestion || rateQuestion(question) > rateQuestion(rivalQuestion))
    ) {
      exchangesByReply.set(replies[0], { question, answers });
    }
  }
  return [...exchangesByReply.values()];
}

/** Returns how well `question` reads as a heading. */
export function rateQuestion({ quality, terms, statement }: Note): number {
  const formFactor = opensQuestion(statement.words) || !statement.isQuestion ? 1 : 0.4;
  const refersBack = statement.isDependent || /\b(?:that|those) \w+\?$/.test(statement.text);
  return quality * formFactor * (refersBack ? 0.4 : 1) * Math.sqrt(terms.length);
}
