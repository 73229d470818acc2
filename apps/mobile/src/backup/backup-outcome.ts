import { MAX_VOCABULARY_TERM_COUNT, MAX_VOICEPRINT_COUNT } from '@earmark/contract/limits';

import { formatCount, formatSize } from '@/formatting/format-quantity';
import { UserFacingError } from '@/platform/user-facing-error';

import type { BackupResult, DiscardedBackup } from './backup-file';
import type { RestoreResult } from './restore/restore-backup';

const LISTED_TITLE_COUNT = 5;

const TEXTS_BY_OPERATION = {
  backup: {
    cancelledTitle: 'Backup cancelled',
    failedTitle: "Couldn't back up",
    effect: 'No backup was saved.',
    fallbackMessage:
      "The file couldn't be written. Check that the folder has enough free space, or choose another. Some memory cards can't hold a file over 4 GB.",
  },
  restore: {
    cancelledTitle: 'Restore cancelled',
    failedTitle: "Couldn't restore",
    effect: 'Nothing on this phone was changed.',
    fallbackMessage:
      "The backup couldn't be read or stored. Check this phone's free space and try again.",
  },
};

export type BackupOperation = keyof typeof TEXTS_BY_OPERATION;

interface Notice {
  title: string;
  detail: string;
}

/** How a backup or restore ended, in the user's words. */
export interface BackupOutcome extends Notice {
  isSuccessful: boolean;
  notices: Notice[];
}

/** Returns a notice such as "2 recordings left out", or none when `count` is 0. */
function listCountNotice(count: number, noun: string, state: string, detail: string): Notice[] {
  return count > 0 ? [{ title: `${formatCount(count, noun)} ${state}`, detail }] : [];
}

function formatTitles(titles: string[]): string {
  const listedTitles = titles.slice(0, LISTED_TITLE_COUNT).map((title) => `“${title}”`);
  const hiddenCount = titles.length - listedTitles.length;
  return `${listedTitles.join(', ')}${hiddenCount > 0 ? ` and ${hiddenCount} more` : ''}`;
}

function listLeftoverFileNotice(discardedBackup: DiscardedBackup | null): Notice[] {
  if (!discardedBackup || discardedBackup.isDeleted) {
    return [];
  }
  const detail = `“${discardedBackup.fileName}” can't be restored, and Earmark couldn't remove it.`;
  return [{ title: 'Delete the unfinished file', detail }];
}

export function describeBackup(result: BackupResult): BackupOutcome {
  const { recordingCount, fileName, sizeBytes, missingAudioTitles } = result;
  return {
    isSuccessful: true,
    title: `Backed up ${formatCount(recordingCount, 'recording')}`,
    detail: `${fileName} · ${formatSize(sizeBytes)}`,
    notices: [
      ...listCountNotice(
        result.captureCount,
        'recording',
        'in progress left out',
        'Back up again after you stop recording.',
      ),
      ...listCountNotice(
        missingAudioTitles.length,
        'recording',
        'without audio',
        `This phone no longer has the audio of ${formatTitles(missingAudioTitles)}. Any transcript and summary are in the backup.`,
      ),
      ...listCountNotice(
        result.omittedVoiceprintCount,
        'voiceprint',
        'left out',
        "A voiceprint whose sample isn't on this phone stays with your account.",
      ),
    ],
  };
}

export function describeRestore(result: RestoreResult): BackupOutcome {
  const { restoredCount, existingCount } = result;
  return {
    isSuccessful: true,
    title:
      restoredCount > 0
        ? `Restored ${formatCount(restoredCount, 'recording')}`
        : 'No new recordings',
    detail:
      existingCount > 0
        ? `${formatCount(existingCount, 'recording was', 'recordings were')} already on this phone.`
        : 'The backup was added to your library.',
    notices: [
      ...listCountNotice(
        result.binnedCount,
        'recording',
        'still in the Recycle bin',
        'Open the Recycle bin in Files to restore what you deleted on this phone.',
      ),
      ...listCountNotice(
        result.supersededCount,
        'duplicate',
        'moved to the Recycle bin',
        'The backup has the same audio from your recorder, with a transcript.',
      ),
      ...listCountNotice(
        result.missingAudioCount,
        'recording',
        'without audio',
        'The audio was already missing when the backup was made.',
      ),
      ...listCountNotice(
        result.omittedVoiceprintCount,
        'voiceprint',
        'left out',
        `You can keep up to ${MAX_VOICEPRINT_COUNT}. Delete some, then restore again.`,
      ),
      ...listCountNotice(
        result.omittedTermCount,
        'vocabulary term',
        'left out',
        `You can keep up to ${MAX_VOCABULARY_TERM_COUNT}. Remove some, then restore again.`,
      ),
      ...listCountNotice(
        result.unpairedDeviceCount,
        'device',
        'to pair again',
        "Open Devices to pair. Files that you already synced won't be imported twice.",
      ),
    ],
  };
}

export function describeCancellation(
  operation: BackupOperation,
  discardedBackup: DiscardedBackup | null,
): BackupOutcome {
  const { cancelledTitle, effect } = TEXTS_BY_OPERATION[operation];
  const notices = listLeftoverFileNotice(discardedBackup);
  return { isSuccessful: false, title: cancelledTitle, detail: effect, notices };
}

export function describeFailure(
  operation: BackupOperation,
  discardedBackup: DiscardedBackup | null,
  error: unknown,
): BackupOutcome {
  const { failedTitle, effect, fallbackMessage } = TEXTS_BY_OPERATION[operation];
  const message = error instanceof UserFacingError ? error.message : fallbackMessage;
  const notices = listLeftoverFileNotice(discardedBackup);
  return { isSuccessful: false, title: failedTitle, detail: `${message} ${effect}`, notices };
}

export function describeInterruptedBackup(discardedBackup: DiscardedBackup): BackupOutcome {
  return {
    isSuccessful: false,
    title: "Your last backup didn't finish",
    detail: 'Back up again, and keep Earmark open until it ends.',
    notices: listLeftoverFileNotice(discardedBackup),
  };
}
