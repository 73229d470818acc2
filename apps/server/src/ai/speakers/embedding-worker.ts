import { Piscina } from 'piscina';

import { createEmbeddingExtractor } from './embedding-extractor';

export default createEmbeddingExtractor(String(Piscina.workerData));
