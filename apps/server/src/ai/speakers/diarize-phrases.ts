import { clusterVoices, estimateSimilarity } from './cluster-voices';
import { averageVoices, getDotProduct, type Voice } from './embedding';
import type { Phrase } from './phrases';

/** A shorter phrase ("Yeah.") resembles the same word from anyone more than its own speaker. */
const MIN_CLUSTERED_PHRASE_MS = 800;
// Laughter, crosstalk and a raised voice form clusters that grow with the recording. A speaker
// needs a fixed amount of speech plus a share of the total, up to an amount that always suffices.
const MIN_SPEAKER_MS = 1_800;
const MIN_SPEAKER_SHARE = 0.005;
const SUFFICIENT_SPEAKER_MS = 10_000;
/** A cluster below this duration or share must also differ clearly from every larger one. */
const MINOR_CLUSTER_MS = 6_000;
const MINOR_CLUSTER_SHARE = 0.03;
const MINOR_CLUSTER_SIMILARITY = 0.6;
const MAX_SPEAKER_COUNT = 32;
const REFINEMENT_COUNT = 2;

// A phrase scores its cosine similarity to a speaker times its duration in seconds. A change of
// speaker must gain more than the cost for its boundary.
const SPEAKER_CHANGE_COSTS = { sentence: 0.03, pause: 0.06, word: 0.25 };

export interface Speaker {
  phrases: Phrase[];
  /** Absent when no phrase has a voice. */
  voice?: Voice;
}

interface SpeakerPath {
  score: number;
  speakerIndex: number;
  previousPath?: SpeakerPath;
}

/** `clusters` are sorted by speech duration, longest first. */
function selectSpeakerVoices(clusters: Voice[]): Voice[] {
  const totalSpeechMs = clusters.reduce((totalMs, cluster) => totalMs + cluster.speechMs, 0);
  const minSpeechMs = Math.min(
    MIN_SPEAKER_MS + totalSpeechMs * MIN_SPEAKER_SHARE,
    SUFFICIENT_SPEAKER_MS,
  );
  const isMinorVariant = (cluster: Voice, index: number) =>
    cluster.speechMs < Math.max(MINOR_CLUSTER_MS, totalSpeechMs * MINOR_CLUSTER_SHARE) &&
    clusters
      .slice(0, index)
      .some(
        (largerCluster) => estimateSimilarity(cluster, largerCluster) >= MINOR_CLUSTER_SIMILARITY,
      );
  return clusters
    .filter((cluster, index) => cluster.speechMs >= minSpeechMs && !isMinorVariant(cluster, index))
    .slice(0, MAX_SPEAKER_COUNT);
}

function getBestPath(paths: SpeakerPath[]): SpeakerPath {
  return paths.reduce((best, path) => (path.score > best.score ? path : best));
}

function scorePhrase({ voice }: Phrase, speakerVoice: Voice): number {
  return voice
    ? (getDotProduct(voice.embedding, speakerVoice.embedding) * voice.speechMs) / 1000
    : 0;
}

/** Returns each phrase's index into `speakerVoices`, by the Viterbi algorithm. */
function findSpeakerIndexes(phrases: Phrase[], speakerVoices: Voice[]): number[] {
  let paths: SpeakerPath[] = speakerVoices.map((_, speakerIndex) => ({ score: 0, speakerIndex }));
  for (const phrase of phrases) {
    const bestPath = getBestPath(paths);
    const changeScore = bestPath.score - SPEAKER_CHANGE_COSTS[phrase.boundary];
    paths = speakerVoices.map((speakerVoice, speakerIndex) => {
      const ownPath = paths[speakerIndex] ?? bestPath;
      return {
        score: Math.max(ownPath.score, changeScore) + scorePhrase(phrase, speakerVoice),
        speakerIndex,
        previousPath: ownPath.score >= changeScore ? ownPath : bestPath,
      };
    });
  }

  const speakerIndexes: number[] = [];
  for (let path = getBestPath(paths); path.previousPath; path = path.previousPath) {
    speakerIndexes.push(path.speakerIndex);
  }
  return speakerIndexes.reverse();
}

function createSpeaker(phrases: Phrase[]): Speaker {
  const voices = phrases.flatMap((phrase) => phrase.voice ?? []);
  return { phrases, voice: voices.length > 0 ? averageVoices(voices) : undefined };
}

function assignPhrases(phrases: Phrase[], speakerVoices: Voice[]): Speaker[] {
  const speakerIndexes =
    speakerVoices.length > 0 ? findSpeakerIndexes(phrases, speakerVoices) : phrases.map(() => 0);
  return [...new Set(speakerIndexes)].map((speakerIndex) =>
    createSpeaker(phrases.filter((_, index) => speakerIndexes[index] === speakerIndex)),
  );
}

/** Finds the number of speakers and gives each its phrases. Speakers are in order of appearance. */
export function diarizePhrases(phrases: Phrase[]): Speaker[] {
  let voices = phrases
    .flatMap((phrase) => phrase.voice ?? [])
    .filter((voice) => voice.speechMs >= MIN_CLUSTERED_PHRASE_MS);
  let speakers: Speaker[] = [];
  for (let iteration = 0; iteration <= REFINEMENT_COUNT; iteration += 1) {
    speakers = assignPhrases(phrases, selectSpeakerVoices(clusterVoices(voices)));
    voices = speakers.flatMap((speaker) => speaker.voice ?? []);
  }
  return speakers;
}
