import type { VoiceprintEmbedding } from '../speech/speech-engine';
import type { Speaker } from './diarize-phrases';
import { getDotProduct } from './embedding';

/** About one in a thousand comparisons of different people reaches this cosine similarity. */
const MIN_MATCH_SIMILARITY = 0.63;
/** A speaker who resembles two people's voiceprints this equally stays unnamed. */
const MIN_MATCH_MARGIN = 0.04;

export interface LabeledSpeaker extends Speaker {
  speakerLabel: string;
  voiceprintId: string | null;
}

interface VoiceprintMatch {
  speaker: Speaker;
  voiceprint: VoiceprintEmbedding;
  similarity: number;
}

function findVoiceprintMatch(
  speaker: Speaker,
  voiceprints: VoiceprintEmbedding[],
): VoiceprintMatch | undefined {
  const [bestMatch, ...otherMatches] = voiceprints
    .map((voiceprint) => ({
      speaker,
      voiceprint,
      similarity: speaker.voice
        ? getDotProduct(speaker.voice.embedding, Float32Array.from(voiceprint.embedding))
        : 0,
    }))
    .sort((left, right) => right.similarity - left.similarity);
  if (!bestMatch || bestMatch.similarity < MIN_MATCH_SIMILARITY) {
    return undefined;
  }
  const rivalMatch = otherMatches.find(
    (match) => match.voiceprint.name !== bestMatch.voiceprint.name,
  );
  return bestMatch.similarity - (rivalMatch?.similarity ?? 0) >= MIN_MATCH_MARGIN
    ? bestMatch
    : undefined;
}

/**
 * Gives each voiceprint's name to at most one speaker, and numbers the other speakers in order.
 * A doubtful match is not made, because a wrong name is worse than none.
 */
export function labelSpeakers(
  speakers: Speaker[],
  voiceprints: VoiceprintEmbedding[],
): LabeledSpeaker[] {
  const matches = speakers
    .flatMap((speaker) => findVoiceprintMatch(speaker, voiceprints) ?? [])
    .sort((left, right) => right.similarity - left.similarity)
    .filter(
      (match, _, sortedMatches) =>
        match === sortedMatches.find((other) => other.voiceprint === match.voiceprint),
    );

  let unnamedCount = 0;
  return speakers.map((speaker) => {
    const voiceprint = matches.find((match) => match.speaker === speaker)?.voiceprint;
    if (voiceprint) {
      return { ...speaker, speakerLabel: voiceprint.name, voiceprintId: voiceprint.id };
    }
    unnamedCount += 1;
    return { ...speaker, speakerLabel: `Speaker ${unnamedCount}`, voiceprintId: null };
  });
}
