import { SIGN_IN_CODE_LIFETIME_SEC } from '@earmark/contract/limits';

import type { MailMessage } from './mailer';

const CODE_ADVICE = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_SEC / 60} minutes. Do not share it.
If you did not ask for it, you can ignore this e-mail.`;

export function createSignInMessage(to: string, code: string): MailMessage {
  return {
    to,
    subject: 'Your Earmark sign-in code',
    text: `Your Earmark sign-in code is ${code}\n\n${CODE_ADVICE}\n`,
  };
}

export function createEmailChangeMessage(to: string, code: string): MailMessage {
  return {
    to,
    subject: 'Confirm your new Earmark address',
    text: `Your code to use this address for Earmark is ${code}\n\n${CODE_ADVICE}\n`,
  };
}

export function createEmailChangedNotice(
  previousEmail: string,
  newEmail: string,
  contactEmail: string,
): MailMessage {
  return {
    to: previousEmail,
    subject: 'Your Earmark address was changed',
    text: `Your Earmark account now uses ${newEmail}.
Sign-in codes for it no longer go to this address.

If you did not make this change, write to ${contactEmail}.
`,
  };
}
