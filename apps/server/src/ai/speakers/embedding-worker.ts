import { Piscina } from 'piscina';

import { createStreamCollector } from '../speech/stream-collector';
import { createEmbeddingExtractor } from './embedding-extractor';

const EMBEDDINGS_PER_COLLECTION = 100;

const extractEmbedding = createEmbeddingExtractor(String(Piscina.workerData));
const countUsedStream = createStreamCollector(EMBEDDINGS_PER_COLLECTION);

export default function computeEmbedding(samples: Float32Array): Float32Array {
  countUsedStream();
  return extractEmbedding(samples);
}
