import { showActionSheet } from '@/components/action-sheet-store';
import { EmptyState } from '@/components/EmptyState';
import type { Recording } from '@/storage/schema/recordings';

import { PagedRecordingList } from './PagedRecordingList';
import { RECORD_CONTROLS_HEIGHT } from './RecordControls';
import { listRecordings } from './recording-list';
import { RecordingRow } from './RecordingRow';
import { SelectableRecordingRow } from './SelectableRecordingRow';
import { useRecordingActions } from './use-recording-actions';
import type { Selection } from './use-selection';

const EMPTY_LIBRARY = {
  icon: 'waveform',
  title: 'No recordings yet',
  message: 'Tap the red button to record a meeting, a class or an idea.',
} as const;

const EMPTY_FOLDER = {
  icon: 'folder',
  title: 'This folder is empty',
  message: 'Record here, or touch and hold a recording in All to move it.',
} as const;

interface RecordingListProps {
  folderId: string | null;
  selection: Selection;
  onImport: () => void;
}

export function RecordingList({ folderId, selection, onImport }: RecordingListProps) {
  const { getActions, dialogs } = useRecordingActions();

  function renderRow({ item: recording }: { item: Recording }) {
    if (selection.selectedIds) {
      return (
        <SelectableRecordingRow
          recording={recording}
          isSelected={selection.selectedIds.has(recording.id)}
          onToggleSelected={() => selection.toggleId(recording.id)}
        />
      );
    }
    return (
      <RecordingRow
        recording={recording}
        onShowActions={() =>
          showActionSheet({ title: recording.title, actions: Object.values(getActions(recording)) })
        }
      />
    );
  }

  return (
    <>
      <PagedRecordingList
        key={folderId}
        queryKey={['recordings', folderId]}
        loadRows={(database, rowCount) => listRecordings(database, folderId, rowCount)}
        renderItem={renderRow}
        bottomPadding={RECORD_CONTROLS_HEIGHT}
        emptyState={
          <EmptyState
            {...(folderId === null ? EMPTY_LIBRARY : EMPTY_FOLDER)}
            action={{ title: 'Import audio', onPress: onImport }}
          />
        }
      />
      {dialogs}
    </>
  );
}
