import { getDurationMs, getEnclosingRange, type TimeRange } from '../audio/time-range';
import { isSentenceEnd, splitWords, splitWordsByDuration, type Word } from '../speech/word';
import { estimateSimilarity } from './cluster-voices';
import { type Embedding, normalizeEmbedding, type Voice } from './embedding';

const MIN_PAUSE_MS = 300;
/** Long enough for a usable embedding, and short enough to seldom span a change of speaker. */
const MAX_PHRASE_MS = 3_000;
/** A word's first token can follow its first sound. */
const ONSET_PADDING_MS = 100;
/** Two phrases this similar leave no doubt that one speaker also says the phrase between them. */
const CERTAIN_SIMILARITY = 0.8;

/** Consecutive words that are attributed to one speaker as a unit. */
export interface Phrase extends TimeRange {
  /** Whether the phrase continues the previous phrase's sentence without a pause. */
  isContinuation: boolean;
  /** Absent when the neighbouring phrases determine the speaker. */
  voice?: Voice;
}

export function splitIntoPhrases(words: Word[]): Phrase[] {
  const isBoundary = (word: Word, nextWord: Word) =>
    isSentenceEnd(word) || nextWord.startMs - word.endMs >= MIN_PAUSE_MS;
  return splitWords(words, isBoundary).flatMap((utteranceWords) =>
    splitWordsByDuration(utteranceWords, MAX_PHRASE_MS).map((phraseWords, index) => ({
      ...getEnclosingRange(phraseWords),
      isContinuation: index > 0,
    })),
  );
}

/** Returns alternate phrases, each sharing its sentence with a neighbour. */
function findDeferrablePhrases(phrases: Phrase[]): Set<Phrase> {
  const deferrablePhrases = new Set<Phrase>();
  phrases.forEach((phrase, index) => {
    const previousPhrase = phrases[index - 1];
    const nextPhrase = phrases[index + 1];
    const isBetweenEmbeddedPhrases =
      previousPhrase && nextPhrase && !deferrablePhrases.has(previousPhrase);
    if (isBetweenEmbeddedPhrases && (phrase.isContinuation || nextPhrase.isContinuation)) {
      deferrablePhrases.add(phrase);
    }
  });
  return deferrablePhrases;
}

/** Adds a voice to the phrases that need one, which in a monologue is every second phrase. */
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

  const deferredPhrases = findDeferrablePhrases(phrases);
  const sampledPhrases = await Promise.all(
    phrases.map(async (phrase) => (deferredPhrases.has(phrase) ? phrase : embedPhrase(phrase))),
  );
  return Promise.all(
    sampledPhrases.map(async (phrase, index) => {
      const previousVoice = sampledPhrases[index - 1]?.voice;
      const nextVoice = sampledPhrases[index + 1]?.voice;
      const isDetermined =
        previousVoice &&
        nextVoice &&
        estimateSimilarity(previousVoice, nextVoice) >= CERTAIN_SIMILARITY;
      return phrase.voice || isDetermined ? phrase : embedPhrase(phrase);
    }),
  );
}
