import { getEnclosingRange, type TimeRange } from '../audio/time-range';
import {
  capitalizeText,
  isSentenceEnd,
  joinWords,
  splitWords,
  splitWordsByDuration,
  type Word,
} from './word';

/** A shorter sentence shares its segment with the speaker's next sentence. */
const MIN_SENTENCE_WORD_COUNT = 6;
const MAX_SEGMENT_MS = 20_000;
/** A segment includes a shorter pause within it or after it. A longer pause is silence. */
const MAX_PAUSE_MS = 2_000;

/** The time from which `speaker` talks, until the next turn starts. */
export interface SpeakerTurn<Speaker> {
  startMs: number;
  speaker: Speaker;
}

interface Segment<Speaker> extends TimeRange {
  speaker: Speaker;
  text: string;
}

function isLongPause(previousRange: TimeRange, nextRange: TimeRange): boolean {
  return nextRange.startMs - previousRange.endMs > MAX_PAUSE_MS;
}

function capitalizeSentences(words: Word[]): Word[] {
  return words.map((word, index) => {
    const previousWord = words[index - 1];
    const startsSentence = !previousWord || isSentenceEnd(previousWord);
    // A word that has a capital of its own ("iPhone") keeps its spelling.
    return startsSentence && word.text === word.text.toLowerCase()
      ? { ...word, text: capitalizeText(word.text) }
      : word;
  });
}

function groupSentences(words: Word[]): Word[][] {
  const groups: Word[][] = [];
  for (const sentence of splitWords(words, isSentenceEnd)) {
    const lastGroup = groups.at(-1);
    if (
      lastGroup &&
      lastGroup.length < MIN_SENTENCE_WORD_COUNT &&
      lastGroup.filter(isSentenceEnd).length === 1
    ) {
      lastGroup.push(...sentence);
    } else {
      groups.push(sentence);
    }
  }
  return groups;
}

function splitTurn(words: Word[]): Word[][] {
  return splitWords(words, isLongPause)
    .flatMap(groupSentences)
    .flatMap((group) => splitWordsByDuration(group, MAX_SEGMENT_MS));
}

function groupWordsBySpeaker<Speaker>(words: Word[], turns: SpeakerTurn<Speaker>[]) {
  const groups: { speaker: Speaker; words: Word[] }[] = [];
  let wordIndex = 0;
  turns.forEach(({ speaker }, turnIndex) => {
    const nextTurn = turns[turnIndex + 1];
    if (nextTurn?.speaker !== speaker) {
      const startIndex = wordIndex;
      while ((words[wordIndex]?.startMs ?? Infinity) < (nextTurn?.startMs ?? Infinity)) {
        wordIndex += 1;
      }
      groups.push({ speaker, words: words.slice(startIndex, wordIndex) });
    }
  });
  return groups;
}

/** Cuts `words` into segments of a sentence or two from one speaker. `turns` are sorted by time. */
export function createSegments<Speaker>(
  words: Word[],
  turns: SpeakerTurn<Speaker>[],
  formatWords: (words: Word[]) => Word[],
): Segment<Speaker>[] {
  return groupWordsBySpeaker(words, turns)
    .flatMap(({ speaker, words: turnWords }) =>
      splitTurn(capitalizeSentences(formatWords(turnWords))).map((segmentWords) => ({
        ...getEnclosingRange(segmentWords),
        speaker,
        text: joinWords(segmentWords),
      })),
    )
    .map((segment, index, segments) => {
      const nextSegment = segments[index + 1];
      return nextSegment && !isLongPause(segment, nextSegment)
        ? { ...segment, endMs: nextSegment.startMs }
        : segment;
    });
}
