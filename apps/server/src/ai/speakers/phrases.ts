import {
  getDurationMs,
  getEnclosingRange,
  getTotalDurationMs,
  type TimeRange,
} from '../audio/time-range';
import { isSentenceEnd, splitWords, splitWordsByDuration, type Word } from '../speech/word';
import { estimateSimilarity } from './cluster-voices';
import { averageVoices, type Embedding, normalizeEmbedding, type Voice } from './embedding';

const MIN_PAUSE_MS = 300;
/** Long enough for a usable embedding, and short enough to seldom span a change of speaker. */
const MAX_PHRASE_MS = 3_000;
/** A word's first token can follow its first sound. */
const ONSET_PADDING_MS = 100;
/** Phrases this similar leave no doubt that one speaker also says the phrases between them. */
const CERTAIN_SIMILARITY = 0.9;
const MAX_UNSAMPLED_MS = 8_000;
const MIN_MONOLOGUE_MS = 8_000;

/** Consecutive words that are attributed to one speaker as a unit. */
export interface Phrase extends TimeRange {
  /** What separates the phrase from the previous one. */
  boundary: 'sentence' | 'pause' | 'word';
  /** Absent when the neighbouring phrases determine the speaker. */
  voice?: Voice;
}

function getBoundary(word: Word | undefined, nextWord: Word | undefined): Phrase['boundary'] {
  if (!word || !nextWord || isSentenceEnd(word)) {
    return 'sentence';
  }
  return nextWord.startMs - word.endMs >= MIN_PAUSE_MS ? 'pause' : 'word';
}

export function splitIntoPhrases(words: Word[]): Phrase[] {
  return splitWords(words, (word, nextWord) => getBoundary(word, nextWord) !== 'word')
    .flatMap((group) => splitWordsByDuration(group, MAX_PHRASE_MS))
    .map((group, index, groups) => ({
      ...getEnclosingRange(group),
      boundary: getBoundary(groups[index - 1]?.at(-1), group[0]),
    }));
}

/** Returns the first and last phrases, one of every sentence, and enough to bound the gaps. */
function selectSampledPhrases(phrases: Phrase[]): Set<Phrase> {
  const sampledPhrases = new Set<Phrase>();
  let sampledEndMs = -Infinity;
  let sentenceStartMs = 0;
  phrases.forEach((phrase, index) => {
    const nextPhrase = phrases[index + 1];
    sentenceStartMs = phrase.boundary === 'sentence' ? phrase.startMs : sentenceStartMs;
    const endsUnsampledSentence =
      nextPhrase?.boundary === 'sentence' && sampledEndMs <= sentenceStartMs;
    if (!nextPhrase || endsUnsampledSentence || phrase.endMs - sampledEndMs > MAX_UNSAMPLED_MS) {
      sampledPhrases.add(phrase);
      sampledEndMs = phrase.endMs;
    }
  });
  return sampledPhrases;
}

function isMonologue(phrases: Phrase[]): boolean {
  const voices = phrases.flatMap((phrase) => phrase.voice ?? []);
  return (
    getTotalDurationMs(phrases) >= MIN_MONOLOGUE_MS &&
    voices.length > 1 &&
    voices.every(
      (voice) =>
        estimateSimilarity(voice, averageVoices(voices.filter((other) => other !== voice))) >=
        CERTAIN_SIMILARITY,
    )
  );
}

/** Embeds a sample of one chunk's phrases, then the others unless the sample shows a monologue. */
export async function embedPhrases(
  phrases: Phrase[],
  embedRange: (range: TimeRange) => Promise<Embedding>,
): Promise<Phrase[]> {
  async function embedPhrase(phrase: Phrase): Promise<Phrase> {
    const embedding = await embedRange({
      startMs: Math.max(0, phrase.startMs - ONSET_PADDING_MS),
      endMs: phrase.endMs,
    });
    return {
      ...phrase,
      voice: { embedding: normalizeEmbedding(embedding), speechMs: getDurationMs(phrase) },
    };
  }

  const sampledPhrases = selectSampledPhrases(phrases);
  const firstPassPhrases = await Promise.all(
    phrases.map(async (phrase) => (sampledPhrases.has(phrase) ? embedPhrase(phrase) : phrase)),
  );
  return isMonologue(firstPassPhrases)
    ? firstPassPhrases
    : Promise.all(
        firstPassPhrases.map(async (phrase) => (phrase.voice ? phrase : embedPhrase(phrase))),
      );
}
