/** A point in the speaker model's vector space. Only its direction identifies a voice. */
export type Embedding = Float32Array;

export function getDotProduct(left: Embedding, right: Embedding): number {
  let dotProduct = 0;
  for (let index = 0; index < left.length; index += 1) {
    dotProduct += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return dotProduct;
}

/** Scales `embedding` to length 1, so that a dot product is a cosine similarity. */
export function normalizeEmbedding(embedding: Embedding): Embedding {
  const length = Math.sqrt(getDotProduct(embedding, embedding));
  return embedding.map((value) => value / length);
}

/** The unit-length embedding of `speechMs` of one voice. */
export interface Voice {
  embedding: Embedding;
  speechMs: number;
}

/** Returns the mean of `voices`, weighted by duration. */
export function averageVoices(voices: Voice[]): Voice {
  const weightedSum = new Float32Array(voices[0]?.embedding.length ?? 0);
  let totalSpeechMs = 0;
  for (const { embedding, speechMs } of voices) {
    embedding.forEach((value, index) => {
      weightedSum[index] = (weightedSum[index] ?? 0) + value * speechMs;
    });
    totalSpeechMs += speechMs;
  }
  return { embedding: normalizeEmbedding(weightedSum), speechMs: totalSpeechMs };
}
