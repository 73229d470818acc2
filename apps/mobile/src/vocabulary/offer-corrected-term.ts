import { showErrorToast, showToast } from '@/components/toast-store';
import type { Database } from '@/storage/database';

import { findCorrectedTerm } from './corrected-term';
import { listVocabularyTerms, saveVocabularyTerm } from './vocabulary-rows';

async function addTerm(database: Database, term: string): Promise<void> {
  await saveVocabularyTerm(database, term);
  showToast(`Added “${term}” to your vocabulary`);
}

/** Offers to add the word that an edit corrected, unless the vocabulary already has it. */
export async function offerCorrectedTerm(
  database: Database,
  originalText: string,
  correctedText: string,
): Promise<void> {
  const term = findCorrectedTerm(originalText, correctedText);
  if (term !== null && !(await listVocabularyTerms(database)).includes(term)) {
    showToast(`Add “${term}” to your vocabulary?`, {
      title: 'Add',
      onPress: () => void addTerm(database, term).catch(showErrorToast),
    });
  }
}
