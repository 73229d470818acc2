import { useState } from 'react';
import { z } from 'zod';

import { useBackupController } from '@/backup/use-backup-controller';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { NameDialog } from '@/components/NameDialog';
import { useIsOnline } from '@/platform/services';
import { UserFacingError } from '@/platform/user-facing-error';
import { useRecorderState } from '@/recording/use-recorder';

import { useAccount, useSessionManager } from './use-session';

const deletionConfirmationSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^DELETE$/, 'Type DELETE to confirm.');

export function SessionSection() {
  const account = useAccount();
  const sessionManager = useSessionManager();
  const backupController = useBackupController();
  const isOnline = useIsOnline();
  const isRecording = useRecorderState(({ status }) => status !== 'idle');
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);

  async function deleteAccount() {
    if (!isOnline) {
      throw new UserFacingError("You're offline, so nothing was deleted. Connect and try again.");
    }
    if (isRecording) {
      throw new UserFacingError('Stop the recording in progress first.');
    }
    if (backupController.store.getState().operation !== null) {
      throw new UserFacingError('Wait for the backup or restore to finish first.');
    }
    await sessionManager.deleteAccount(account);
  }

  return (
    <>
      <GroupedSection>
        <GroupedRow
          icon="signOut"
          title="Sign out"
          destructive
          onPress={() => setOpenDialog('signOut')}
        />
        <GroupedRow
          icon="trash"
          title="Request account deletion"
          destructive
          onPress={() => setOpenDialog('deletion')}
        />
      </GroupedSection>
      {openDialog === 'signOut' && (
        <ConfirmDialog
          title="Sign out?"
          message={
            isRecording
              ? 'The recording in progress will stop and be saved on this phone.'
              : 'Your recordings stay on this phone and come back when you sign in again.'
          }
          confirmTitle="Sign out"
          destructive
          onConfirm={() => sessionManager.signOut(account)}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'deletion' && (
        <NameDialog
          title="Delete your account?"
          message="This erases your account and voiceprints on the server, then every recording and transcript on this phone. It can't be undone."
          label="Type DELETE"
          schema={deletionConfirmationSchema}
          submitTitle="Delete account"
          destructive
          inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
          onSubmit={deleteAccount}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
