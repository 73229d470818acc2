import { z } from 'zod';

import { MAX_VOCABULARY_TERM_COUNT, MAX_VOCABULARY_TERM_LENGTH } from './limits';
import { createNameSchema } from './text-fields';

export const vocabularyTermSchema = createNameSchema(
  'Enter a name or term.',
  MAX_VOCABULARY_TERM_LENGTH,
);

export const vocabularyTermsSchema = z.array(vocabularyTermSchema).max(MAX_VOCABULARY_TERM_COUNT);
