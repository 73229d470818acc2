import { isStopWord } from '@earmark/contract/retrieval-terms';
import { foldSearchText } from '@earmark/contract/search-text';
import type { SourceSegment } from '@earmark/contract/segments';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { endsWithPause, type SpokenWord } from './statement';

/** Transcribers' marks for times and sounds, such as "[12:05]", "[laughter]" or "{noise}". */
const ANNOTATION_PATTERN =
  /\{[a-z]+\}|\\?\[\d+:[\d:.]+\\?\]|[[<(](?:applause|crosstalk|inaudible|laugh|music|noise|silence|unintelligible)[\w :.]{0,20}[\]>)]/gi;
const TITLE_PATTERN = /^(?:mrs?|ms|dr|prof|hon|st|vs|e\.g|i\.e)\.$/i;
const ABBREVIATION_PATTERN = /^(?:(?:\p{L}\.)+|etc\.|inc\.|no\.|.*…)$/iu;
/** Function words that also have a capital in mid-sentence, as names or parts of names. */
const NAME_LIKE_PATTERN = /^(?:May|Will|The|Per)\b/;
/** A listener's "Mm-hmm" can come between two halves of a sentence. */
const MAX_INTERRUPTING_SEGMENT_COUNT = 2;

/** Bounds the work for one sentence when a transcript has no punctuation. */
const MAX_SENTENCE_WORD_COUNT = 300;

/** A spaced hyphen between two different content words joins a compound; elsewhere it is a dash. */
function joinCompound(spacedHyphen: string, leftWord: string, rightWord: string): string {
  const [left, right] = [leftWord.toLowerCase(), rightWord.toLowerCase()];
  return isStopWord(left) || isStopWord(right) || right.startsWith(left) ? spacedHyphen : '-';
}

/** Repairs text that has spaces around its punctuation, such as "it 's well - known ,". */
function closeUpPunctuation(text: string): string {
  const closedText = text.replace(/ (?=[.,;:!?…]+(?: |$)|'(?:s|re|ve|ll|d|m)\b|n't\b)/g, '');
  return closedText === text
    ? text
    : closedText.replace(/(?<=\b([a-z]{3,20})) - (?=([a-z']{2,20})\b)/gi, joinCompound);
}

/** Turns "Joe'll" into "Joe will", so that the name is a word of its own. */
function expandNameContraction(contraction: string, subject: string, clitic: string): string {
  const verb = clitic === 'll' ? 'will' : 'is';
  return isStopWord(subject.toLowerCase()) ? contraction : `${subject} ${verb}`;
}

function normalizePunctuation(text: string): string {
  const plainText = normalizeSingleLine(text.replace(ANNOTATION_PATTERN, ' ')).replace(
    /[‘’]/g,
    "'",
  );
  return closeUpPunctuation(plainText)
    .replace(/(?<=, )(?:And|But|It|So|That|They|This|We|You)\b/g, (word) => word.toLowerCase())
    .replace(/\.{2,}/g, '…')
    .replace(/ ?(?:—|--) ?|(?<!\d) [-–](?: |$)/g, '— ')
    .replace(/\b(?:[A-Z]_){2,}/g, (acronym) => acronym.replaceAll('_', ''))
    .replace(/\b([gG])onna\b/g, '$1oing to')
    .replace(/\b([A-Z][a-z]+)'(ll|s(?= going to))\b/g, expandNameContraction)
    .replace(/\b([wW])anna\b/g, '$1ant to')
    .replace(/(?<='ve |'s |have |has )gotta\b/g, 'got to')
    .replace(/\bgotta\b/gi, 'need to')
    .replace(/\bdunno\b/gi, "don't know")
    .replace(/'cause\b|\bcuz\b/gi, 'because')
    .replace(/'kay\b/gi, 'okay');
}

function splitWords(segment: SourceSegment): SpokenWord[] {
  return normalizePunctuation(segment.text)
    .split(' ')
    .filter((text) => /[^.,;:!?—…"']/.test(text))
    .map((text) => {
      const core = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?/u.exec(text)?.[0] ?? text;
      return { text, normal: foldSearchText(core).replaceAll(' ', ''), segment };
    });
}

/** The recognizer sometimes capitalizes a sentence without closing the one before. */
function hasSentenceCapital({ text, normal }: SpokenWord): boolean {
  return /^[A-Z][a-z]/.test(text) && isStopWord(normal) && !NAME_LIKE_PATTERN.test(text);
}

function endsSentence(word: SpokenWord, nextWord: SpokenWord): boolean {
  if (TITLE_PATTERN.test(word.text)) {
    return false;
  }
  if (hasSentenceCapital(nextWord) && /^[a-z']+$/.test(word.text)) {
    return true;
  }
  if (ABBREVIATION_PATTERN.test(word.text)) {
    return /^\p{Lu}/u.test(nextWord.text) && !/^(?:\p{Lu}\.)+$/u.test(word.text);
  }
  return /[.!?]["”')]?$/.test(word.text);
}

function continuesInNextSegment(
  word: SpokenWord,
  nextWord: SpokenWord,
  maxPauseMs: number,
): boolean {
  const isAfterShortPause =
    nextWord.segment.recordingId === word.segment.recordingId &&
    nextWord.segment.startMs - word.segment.endMs <= maxPauseMs;
  const isUnfinished = endsWithPause(word) || isStopWord(word.text);
  return isAfterShortPause && (isUnfinished || !/^\p{Lu}/u.test(nextWord.text));
}

/** Returns the English sentences of `segments`, joining a speaker's segments across `maxPauseMs`. */
export function splitSentences(segments: SourceSegment[], maxPauseMs: number): SpokenWord[][] {
  const sentences: SpokenWord[][] = [];
  const latestBySpeaker = new Map<string, { sentence: SpokenWord[]; segmentIndex: number }>();

  for (const [segmentIndex, segment] of segments.entries()) {
    const latest = latestBySpeaker.get(segment.speakerLabel);
    const isResumable =
      latest && segmentIndex - latest.segmentIndex - 1 <= MAX_INTERRUPTING_SEGMENT_COUNT;
    let sentence = isResumable ? latest.sentence : [];

    for (const word of splitWords(segment)) {
      const previousWord = sentence.at(-1);
      const isContinuation =
        previousWord !== undefined &&
        sentence.length < MAX_SENTENCE_WORD_COUNT &&
        !endsSentence(previousWord, word) &&
        (previousWord.segment === segment ||
          continuesInNextSegment(previousWord, word, maxPauseMs));
      if (!isContinuation) {
        sentence = [];
        sentences.push(sentence);
      }
      sentence.push(word);
    }
    latestBySpeaker.set(segment.speakerLabel, { sentence, segmentIndex });
  }
  return sentences;
}
