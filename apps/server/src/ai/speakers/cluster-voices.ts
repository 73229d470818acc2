import { averageVoices, getDotProduct, type Voice } from './embedding';

/** Half of an embedding of this much speech reflects the words spoken instead of the voice. */
const HALF_RELIABILITY_MS = 2_500;
const SAME_SPEAKER_SIMILARITY = 0.7;
/** Clustering is cubic, so it runs on batches of this size to keep total time linear. */
const BATCH_SIZE = 150;

interface VoicePair {
  voices: [Voice, Voice];
  similarity: number;
}

function getReliability({ speechMs }: Voice): number {
  return speechMs / (speechMs + HALF_RELIABILITY_MS);
}

/**
 * Estimates the cosine similarity that two voices would have given unlimited speech. Noise lowers
 * the measured value for short speech, so no single threshold on that suits both a one-minute call
 * and a five-hour meeting.
 */
export function estimateSimilarity(left: Voice, right: Voice): number {
  const attenuation = Math.sqrt(getReliability(left) * getReliability(right));
  return getDotProduct(left.embedding, right.embedding) / attenuation;
}

/** Agglomerative clustering with centroid linkage. */
function mergeSimilarVoices(voices: Voice[]): Voice[] {
  const clusters = new Set<Voice>();
  let pairs: VoicePair[] = [];

  function addCluster(voice: Voice): void {
    for (const cluster of clusters) {
      const similarity = estimateSimilarity(cluster, voice);
      if (similarity >= SAME_SPEAKER_SIMILARITY) {
        pairs.push({ voices: [cluster, voice], similarity });
      }
    }
    clusters.add(voice);
  }

  voices.forEach(addCluster);
  while (pairs.length > 0) {
    const bestPair = pairs.reduce((best, pair) =>
      pair.similarity > best.similarity ? pair : best,
    );
    bestPair.voices.forEach((voice) => clusters.delete(voice));
    pairs = pairs.filter((pair) => pair.voices.every((voice) => clusters.has(voice)));
    addCluster(averageVoices(bestPair.voices));
  }
  return [...clusters].sort((left, right) => right.speechMs - left.speechMs);
}

/** Returns one averaged voice for each group of similar `voices`, those with most speech first. */
export function clusterVoices(voices: Voice[]): Voice[] {
  let clusters: Voice[] = [];
  for (let index = 0; index < voices.length; index += BATCH_SIZE) {
    const batchClusters = mergeSimilarVoices(voices.slice(index, index + BATCH_SIZE));
    clusters = mergeSimilarVoices([...clusters, ...batchClusters]).slice(0, BATCH_SIZE);
  }
  return clusters;
}
