import { MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { GroupedSection } from '@/components/GroupedSection';
import { HeaderButton } from '@/components/HeaderButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toast-store';
import { JobStatus } from '@/jobs/JobStatus';
import { useJobState } from '@/jobs/use-job-state';
import { type Voiceprint, voiceprints } from '@/storage/schema/voiceprints';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';
import { SCREEN_MARGIN } from '@/theme/layout';

import { useVoiceprintSync } from './use-voiceprint-sync';
import { deleteVoiceprint, listVoiceprints, VOICEPRINT_LIMIT_MESSAGE } from './voiceprint-library';
import { VOICEPRINT_SYNC_SUBJECT_ID } from './voiceprint-sync';
import { VoiceprintRow } from './VoiceprintRow';

export function VoiceprintsScreen() {
  const library = useLibrary();
  const [voiceprintToDelete, setVoiceprintToDelete] = useState<Voiceprint | null>(null);
  const syncState = useJobState('voiceprintSync', VOICEPRINT_SYNC_SUBJECT_ID);
  const query = useLibraryQuery({
    key: ['voiceprints'],
    tables: [voiceprints],
    load: listVoiceprints,
  });
  const voiceprintCount = query.data?.length ?? 0;
  useVoiceprintSync();

  function handleAdd() {
    if (voiceprintCount >= MAX_VOICEPRINT_COUNT) {
      showToast(VOICEPRINT_LIMIT_MESSAGE);
    } else {
      router.navigate('/voiceprints/new');
    }
  }

  return (
    <Screen
      title="Voiceprints"
      background="grouped"
      actions={<HeaderButton icon="add" accessibilityLabel="Add voiceprint" onPress={handleAdd} />}
    >
      {syncState?.phase === 'failed' && (
        <JobStatus state={syncState} processingLabel="Updating" style={styles.status} />
      )}
      {!query.data && <QueryFallback query={query} />}
      {query.isSuccess && voiceprintCount === 0 && (
        <EmptyState
          icon="voiceprint"
          title="No voiceprints yet"
          message="Record a short sample of the people you talk to most, and new transcripts will show their names."
          action={{ title: 'Add a speaker', onPress: handleAdd }}
        />
      )}
      {voiceprintCount > 0 && (
        <GroupedSection
          header={`${voiceprintCount} of ${MAX_VOICEPRINT_COUNT} speakers`}
          footer="New transcripts name these speakers. The server keeps a numeric signature of each voice, but no audio."
        >
          {query.data?.map((voiceprint) => (
            <VoiceprintRow
              key={voiceprint.id}
              voiceprint={voiceprint}
              syncState={syncState}
              onDelete={() => setVoiceprintToDelete(voiceprint)}
            />
          ))}
        </GroupedSection>
      )}
      {voiceprintToDelete && (
        <ConfirmDialog
          destructive
          title={`Delete ${voiceprintToDelete.name}’s voiceprint?`}
          message="New transcripts won't recognise this voice. Existing ones keep the name."
          confirmTitle="Delete"
          onConfirm={() => deleteVoiceprint(library, voiceprintToDelete)}
          onClose={() => setVoiceprintToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 },
});
