import { type Embedding, normalizeEmbedding } from '../embedding';
import type { Phrase } from '../phrases';

const DIMENSION_COUNT = 16;

/** Returns a mix of unrelated voices; `weights` maps each voice's index to its part in the mix. */
export function createEmbedding(weights: Record<number, number>): Embedding {
  return normalizeEmbedding(
    Float32Array.from({ length: DIMENSION_COUNT }, (_, index) => weights[index] ?? 0),
  );
}

/** Returns consecutive sentences of `durationMs` each, spoken by the voices `voiceIndexes`. */
export function createPhrases(voiceIndexes: number[], durationMs = 2_500): Phrase[] {
  return voiceIndexes.map((voiceIndex, index) => ({
    startMs: index * durationMs,
    endMs: (index + 1) * durationMs,
    boundary: 'sentence',
    voice: { embedding: createEmbedding({ [voiceIndex]: 1 }), speechMs: durationMs },
  }));
}
