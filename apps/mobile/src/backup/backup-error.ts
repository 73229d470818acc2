import { UserFacingError } from '@/platform/user-facing-error';

const MESSAGES_BY_REASON = {
  notABackup:
    "This file isn't an Earmark backup. Choose a file whose name starts with “Earmark backup”.",
  newerVersion: 'A newer version of Earmark made this backup. Update Earmark, then try again.',
  damaged: 'This backup is damaged or incomplete. Copy it to this phone again, or make a new one.',
};

/** The refusal of a file that the user picked to restore. */
export class BackupError extends UserFacingError {
  constructor(reason: keyof typeof MESSAGES_BY_REASON, options?: ErrorOptions) {
    super(MESSAGES_BY_REASON[reason], options);
  }
}
