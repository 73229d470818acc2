import { showErrorToast, showToast } from '@/components/toast-store';
import { formatCount } from '@/formatting/format-quantity';
import { useLibrary } from '@/storage/use-library';

import { moveToRecycleBin, restoreRecordings } from './recycle-bin';

/** Returns the function that moves recordings to the recycle bin and offers Undo. */
export function useDeleteRecordings(onDeleted?: () => void): (recordingIds: string[]) => void {
  const { database } = useLibrary();

  async function deleteRecordings(recordingIds: string[]) {
    await moveToRecycleBin(database, recordingIds, new Date());
    showToast(`${formatCount(recordingIds.length, 'recording')} moved to the bin`, {
      title: 'Undo',
      onPress: () => void restoreRecordings(database, recordingIds).catch(showErrorToast),
    });
    onDeleted?.();
  }

  return (recordingIds) => void deleteRecordings(recordingIds).catch(showErrorToast);
}
