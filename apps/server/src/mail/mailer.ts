import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { ApiError } from '../http/api-error';

/** Short enough that a silent SMTP server fails a request before the app's own timeout does. */
const SMTP_TIMEOUT_MS = 8_000;
const LOOPBACK_HOST_NAMES = ['localhost', '127.0.0.1', '[::1]'];

const smtpErrorSchema = z.object({
  message: z.string(),
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
});

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with `email_rejected` for a refused recipient, else with `service_unavailable`. */
  sendMail(message: MailMessage): Promise<void>;
}

function convertSmtpError(error: unknown): ApiError {
  const { message: smtpMessage, ...details } = smtpErrorSchema.parse(error);
  // The SMTP server's reply can quote the recipient, so only its codes reach the log.
  const reason = details.command === 'CONN' && !details.responseCode ? smtpMessage : undefined;
  const cause = new Error(`SMTP delivery failed: ${JSON.stringify({ ...details, reason })}`);
  if (details.command === 'RCPT TO' && (details.responseCode ?? 0) >= 500) {
    const message = 'Mail cannot be delivered to this address. Check it and try again.';
    return new ApiError('email_rejected', message, { cause });
  }
  return new ApiError('service_unavailable', 'The e-mail could not be sent. Try again shortly.', {
    cause,
  });
}

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const isLocalRelay = LOOPBACK_HOST_NAMES.includes(new URL(smtpUrl).hostname.toLowerCase());
  const transport = createTransport({
    url: smtpUrl,
    // No authority certifies a loopback name, and that traffic does not leave the machine.
    tls: { rejectUnauthorized: !isLocalRelay },
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: mailFrom });
      } catch (error) {
        throw convertSmtpError(error);
      }
    },
  };
}
