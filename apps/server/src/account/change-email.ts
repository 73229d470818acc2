import type { User } from '@earmark/contract/account';

import type { AuthContext } from '../auth/auth-context';
import { type CodeAttempt, redeemCode } from '../auth/verification-codes';
import { ApiError } from '../http/api-error';
import type { Mailer, MailMessage } from '../mail/mailer';
import { createEmailChangedNotice } from '../mail/messages';
import { lockUser, updateUser } from './users';

/** A closed mailbox is a common reason to change address, so its refusal is not an error. */
async function sendNotice(mailer: Mailer, notice: MailMessage): Promise<void> {
  try {
    await mailer.sendMail(notice);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'email_rejected')) {
      throw error;
    }
  }
}

/** Moves the account to `attempt.email`. While SMTP is down nothing changes, so no notice is lost. */
export function changeEmail(
  context: AuthContext,
  attempt: Required<CodeAttempt>,
  contactEmail: string,
): Promise<User> {
  return redeemCode(context, attempt, async ({ database, mailer }) => {
    const previousUser = await lockUser(database, attempt.userId);
    const user = await updateUser(database, attempt.userId, { email: attempt.email });
    await sendNotice(
      mailer,
      createEmailChangedNotice(previousUser.email, user.email, contactEmail),
    );
    return user;
  });
}
