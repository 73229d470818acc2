import { MAX_VOCABULARY_TERM_COUNT } from '@earmark/contract/limits';
import { eq } from 'drizzle-orm';

import { UserFacingError } from '@/platform/user-facing-error';
import type { Database } from '@/storage/database';
import { vocabularyTerms } from '@/storage/schema/vocabulary';

export function getTermKey(term: string): string {
  return term.toLowerCase();
}

/** Returns the user's names and terms in alphabetical order. */
export async function listVocabularyTerms(database: Database): Promise<string[]> {
  const rows = await database.select({ term: vocabularyTerms.term }).from(vocabularyTerms);
  return rows.map(({ term }) => term).sort((left, right) => left.localeCompare(right));
}

export async function deleteVocabularyTerm(database: Database, term: string): Promise<void> {
  await database.delete(vocabularyTerms).where(eq(vocabularyTerms.termKey, getTermKey(term)));
}

/**
 * Saves a term that `vocabularyTermSchema` has validated. It replaces `previousTerm`, and any term
 * that differs from it only in case.
 */
export async function saveVocabularyTerm(
  database: Database,
  term: string,
  previousTerm = term,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await deleteVocabularyTerm(transaction, previousTerm);
    await deleteVocabularyTerm(transaction, term);
    if ((await transaction.$count(vocabularyTerms)) >= MAX_VOCABULARY_TERM_COUNT) {
      throw new UserFacingError(
        `Your vocabulary holds up to ${MAX_VOCABULARY_TERM_COUNT} terms. Remove one to add another.`,
      );
    }
    await transaction.insert(vocabularyTerms).values({ term, termKey: getTermKey(term) });
  });
}
