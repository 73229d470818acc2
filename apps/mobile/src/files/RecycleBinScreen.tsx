import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { showActionSheet } from '@/components/action-sheet-store';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { hideToast, showErrorToast, showToast } from '@/components/toast-store';
import { formatCount } from '@/formatting/format-quantity';
import { type Recording, recordings } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';
import { SCREEN_MARGIN } from '@/theme/layout';

import { DeletedRecordingRow } from './DeletedRecordingRow';
import { ALL_RECORDINGS_NAME, getFolder, RECYCLE_BIN_NAME } from './folder-rows';
import { PagedRecordingList } from './PagedRecordingList';
import {
  countDeletedRecordings,
  emptyRecycleBin,
  listDeletedRecordings,
  purgeRecordings,
  RECYCLE_BIN_RETENTION_DAYS,
  restoreRecordings,
} from './recycle-bin';

const RETENTION_MESSAGE = `Deleted recordings stay here for ${RECYCLE_BIN_RETENTION_DAYS} days, then are removed forever.`;

export function RecycleBinScreen() {
  const library = useLibrary();
  const [now] = useState(() => new Date());
  const [recordingToPurge, setRecordingToPurge] = useState<Recording | null>(null);
  const [isConfirmingEmpty, setIsConfirmingEmpty] = useState(false);
  const { data: recordingCount = 0 } = useLibraryQuery({
    key: ['deletedRecordingCount'],
    tables: [recordings],
    load: countDeletedRecordings,
  });

  // A deletion's Undo must not remain on offer once its recordings can be purged.
  useEffect(hideToast, []);

  async function restoreRecording(recording: Recording) {
    await restoreRecordings(library.database, [recording.id]);
    const folder = await getFolder(library.database, recording.folderId);
    showToast(`Restored to ${folder?.name ?? ALL_RECORDINGS_NAME}`);
  }

  function showRecordingActions(recording: Recording) {
    showActionSheet({
      title: recording.title,
      actions: [
        {
          title: 'Restore',
          icon: 'restore',
          onPress: () => void restoreRecording(recording).catch(showErrorToast),
        },
        {
          title: 'Delete forever',
          icon: 'trash',
          destructive: true,
          onPress: () => setRecordingToPurge(recording),
        },
      ],
    });
  }

  return (
    <Screen
      title={RECYCLE_BIN_NAME}
      scrollable={false}
      actions={
        recordingCount > 0 && (
          <HeaderButton
            title="Empty bin"
            accessibilityLabel="Empty bin"
            color="destructive"
            onPress={() => setIsConfirmingEmpty(true)}
          />
        )
      }
    >
      <PagedRecordingList
        queryKey={['deletedRecordings']}
        loadRows={listDeletedRecordings}
        renderItem={({ item }) => (
          <DeletedRecordingRow
            recording={item}
            now={now}
            onShowActions={() => showRecordingActions(item)}
          />
        )}
        header={
          <Text variant="subtitle" color="secondaryText" style={styles.retentionMessage}>
            {RETENTION_MESSAGE}
          </Text>
        }
        emptyState={
          <EmptyState icon="trash" title="The bin is empty" message={RETENTION_MESSAGE} />
        }
      />

      {recordingToPurge && (
        <ConfirmDialog
          title={`Delete “${recordingToPurge.title}” forever?`}
          message="Its audio, transcript and summaries will be removed. This can't be undone."
          confirmTitle="Delete forever"
          destructive
          onConfirm={() => purgeRecordings(library, [recordingToPurge.id])}
          onClose={() => setRecordingToPurge(null)}
        />
      )}
      {isConfirmingEmpty && (
        <ConfirmDialog
          title="Empty the bin?"
          message={`${formatCount(recordingCount, 'recording')} will be deleted forever. This can't be undone.`}
          confirmTitle="Delete forever"
          destructive
          onConfirm={() => void emptyRecycleBin(library).catch(showErrorToast)}
          onClose={() => setIsConfirmingEmpty(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  retentionMessage: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
