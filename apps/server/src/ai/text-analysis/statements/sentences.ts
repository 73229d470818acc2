import { isStopWord } from '@earmark/contract/retrieval-terms';
import { foldSearchText } from '@earmark/contract/search-text';
import type { SourceSegment } from '@earmark/contract/segments';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { endsWithPause, type SpokenWord } from './statement';

/** Transcribers' marks for sounds other than words, such as "[laughter]" or "{noise}". */
const ANNOTATION_PATTERN =
  /\{[a-z]+\}|[[<(](?:applause|crosstalk|inaudible|laugh|music|noise|silence|unintelligible)[\w :.]{0,20}[\]>)]/gi;
const TITLE_PATTERN = /^(?:mrs?|ms|dr|prof|hon|st|vs|e\.g|i\.e)\.$/i;
const ABBREVIATION_PATTERN = /^(?:(?:\p{L}\.)+|etc\.|inc\.|no\.|.*…)$/iu;
/** These words have a capital only at the start of a sentence. */
const SENTENCE_OPENER_PATTERN =
  /^(?:And|But|It|O[Kk]|Okay|So|That|There|They|This|U[hm]|We|Well|Yeah|You)(?![\w-])/;
/** A listener's "Mm-hmm" can come between two halves of a sentence. */
const MAX_INTERRUPTING_SEGMENT_COUNT = 2;
const MAX_MID_SENTENCE_PAUSE_MS = 5000;
/** Bounds the work for one sentence when a transcript has no punctuation. */
const MAX_SENTENCE_WORD_COUNT = 300;

function normalizePunctuation(text: string): string {
  return normalizeSingleLine(text.replace(ANNOTATION_PATTERN, ' '))
    .replace(/[‘’]/g, "'")
    .replace(/\.{2,}/g, '…')
    .replace(/ ?(?:—|--) ?|(?<!\d) [-–](?: |$)/g, '— ')
    .replace(/ (?=[.,;:!?…]+(?: |$)|'(?:s|re|ve|ll|d|m)\b|n't\b)/g, '')
    .replace(/\b(?:[A-Z]_){2,}/g, (acronym) => acronym.replaceAll('_', ''))
    .replace(/\b([gG])onna\b/g, '$1oing to')
    .replace(/\b([wW])anna\b/g, '$1ant to')
    .replace(/\b([gG])otta\b/g, '$1ot to');
}

function splitWords(segment: SourceSegment): SpokenWord[] {
  return normalizePunctuation(segment.text)
    .split(' ')
    .filter((text) => /[^.,;:!?—…]/.test(text))
    .map((text) => {
      const core = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?/u.exec(text)?.[0] ?? text;
      return { text, normal: foldSearchText(core).replaceAll(' ', ''), segment };
    });
}

function endsSentence(word: SpokenWord, nextWord: SpokenWord): boolean {
  if (TITLE_PATTERN.test(word.text)) {
    return false;
  }
  if (SENTENCE_OPENER_PATTERN.test(nextWord.text)) {
    return !/[:,]$/.test(word.text);
  }
  if (ABBREVIATION_PATTERN.test(word.text)) {
    return /^\p{Lu}/u.test(nextWord.text) && !/^(?:\p{Lu}\.)+$/u.test(word.text);
  }
  return /[.!?]["”')]?$/.test(word.text);
}

function continuesInNextSegment(word: SpokenWord, nextWord: SpokenWord): boolean {
  const isAfterShortPause =
    nextWord.segment.recordingId === word.segment.recordingId &&
    nextWord.segment.startMs - word.segment.endMs <= MAX_MID_SENTENCE_PAUSE_MS;
  const isUnfinished = endsWithPause(word) || isStopWord(word.text);
  return isAfterShortPause && (isUnfinished || !/^\p{Lu}/u.test(nextWord.text));
}

/** Returns the English sentences of `segments`, joining those that span a speaker's segments. */
export function splitSentences(segments: SourceSegment[]): SpokenWord[][] {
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
        (previousWord.segment === segment || continuesInNextSegment(previousWord, word));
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
