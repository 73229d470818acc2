import { endsMidPhrase, isFluent } from './grammar';
import type { Statement } from './statement';

/** A speaker may add this many statements to a question before the reply starts. */
const MAX_FOLLOW_UP_COUNT = 3;
const MAX_REPLY_DELAY_MS = 8000;
const MAX_SHORT_ANSWER_WORD_COUNT = 16;

/** Whether `next` is spoken straight after `previous`; the segments of a question can have gaps. */
export function isAdjacent(previous: Statement | undefined, next: Statement | undefined): boolean {
  const previousSegment = previous?.segments.at(-1);
  const nextSegment = next?.segments[0];
  return (
    previousSegment !== undefined &&
    nextSegment?.recordingId === previousSegment.recordingId &&
    nextSegment.startMs - previousSegment.endMs <= MAX_REPLY_DELAY_MS
  );
}

/** Returns up to `maxCount` statements that follow the one at `index` without a gap. */
export function listFollowing(
  statements: Statement[],
  index: number,
  maxCount: number,
): Statement[] {
  const following = statements.slice(index + 1, index + 1 + maxCount);
  const gapOffset = following.findIndex(
    (next, offset) => !isAdjacent(statements[index + offset], next),
  );
  return gapOffset < 0 ? following : following.slice(0, gapOffset);
}

/** Returns up to `maxCount` statements that precede the one at `index` without a gap. */
export function listPreceding(
  statements: Statement[],
  index: number,
  maxCount: number,
): Statement[] {
  const startIndex = Math.max(0, index - maxCount);
  const preceding = statements.slice(startIndex, index);
  const gapOffset = preceding.findLastIndex(
    (previous, offset) => !isAdjacent(previous, statements[startIndex + offset + 1]),
  );
  return preceding.slice(gapOffset + 1);
}

/** Returns up to `maxCount` statements in which other speakers respond to the one at `index`. */
export function listReplies(statements: Statement[], index: number, maxCount: number): Statement[] {
  const askerLabel = statements[index]?.speakerLabel;
  const following = listFollowing(statements, index, MAX_FOLLOW_UP_COUNT + maxCount);
  const replyOffset = following.findIndex(({ speakerLabel }) => speakerLabel !== askerLabel);
  if (replyOffset < 0 || replyOffset > MAX_FOLLOW_UP_COUNT) {
    return [];
  }
  const turn = following.slice(replyOffset);
  // The asker's "Right" does not end the reply.
  const endOffset = turn.findIndex(
    ({ speakerLabel, words }) => speakerLabel === askerLabel && words.length > 3,
  );
  return turn
    .slice(0, endOffset < 0 ? undefined : endOffset)
    .filter(({ speakerLabel }) => speakerLabel !== askerLabel)
    .slice(0, maxCount);
}

/** Whether `statement` is a fragment that reads well as a reply, such as "About 40 people." */
export function isShortAnswer({ words }: Statement): boolean {
  return words.length <= MAX_SHORT_ANSWER_WORD_COUNT && isFluent(words) && !endsMidPhrase(words);
}
