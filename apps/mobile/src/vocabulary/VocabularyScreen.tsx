import { MAX_VOCABULARY_TERM_COUNT } from '@earmark/contract/limits';
import { vocabularyTermSchema } from '@earmark/contract/vocabulary';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { HeaderButton } from '@/components/HeaderButton';
import { IconButton } from '@/components/IconButton';
import { NameDialog } from '@/components/NameDialog';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { showErrorToast, showToast } from '@/components/toast-store';
import { vocabularyTerms } from '@/storage/schema/vocabulary';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';

import { deleteVocabularyTerm, listVocabularyTerms, saveVocabularyTerm } from './vocabulary-rows';

export function VocabularyScreen() {
  const { database } = useLibrary();
  const [dialog, setDialog] = useState<{ editedTerm?: string } | null>(null);
  const query = useLibraryQuery({
    key: ['vocabularyTerms'],
    tables: [vocabularyTerms],
    load: listVocabularyTerms,
  });
  const terms = query.data;

  async function removeTerm(term: string) {
    await deleteVocabularyTerm(database, term);
    showToast(`Removed “${term}”`, {
      title: 'Undo',
      onPress: () => void saveVocabularyTerm(database, term).catch(showErrorToast),
    });
  }

  return (
    <Screen
      title="Vocabulary"
      background="grouped"
      actions={
        <HeaderButton icon="add" accessibilityLabel="Add term" onPress={() => setDialog({})} />
      }
    >
      {!terms && <QueryFallback query={query} />}
      {terms?.length === 0 && (
        <EmptyState
          icon="vocabulary"
          title="No names or terms yet"
          message="Add the people, products and jargon you talk about. New transcripts and live notes will spell them your way."
          action={{ title: 'Add a name or term', onPress: () => setDialog({}) }}
        />
      )}
      {terms && terms.length > 0 && (
        <GroupedSection
          header={`${terms.length} of ${MAX_VOCABULARY_TERM_COUNT} terms`}
          footer="New transcripts and live notes use these spellings."
        >
          {terms.map((term) => (
            <GroupedRow
              key={term}
              title={term}
              onPress={() => setDialog({ editedTerm: term })}
              trailing={
                <IconButton
                  icon="trash"
                  size={20}
                  color="secondaryText"
                  accessibilityLabel={`Remove ${term}`}
                  onPress={() => void removeTerm(term).catch(showErrorToast)}
                />
              }
            />
          ))}
        </GroupedSection>
      )}
      {dialog && (
        <NameDialog
          title={dialog.editedTerm ? 'Edit term' : 'New term'}
          message="Type it exactly as it should be written."
          label="Name or term"
          schema={vocabularyTermSchema}
          initialValue={dialog.editedTerm}
          inputProps={{ autoCorrect: false }}
          onSubmit={(term) => saveVocabularyTerm(database, term, dialog.editedTerm)}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
