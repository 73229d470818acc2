import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { getListeningPort } from './listening-port';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  code?: string;
}

interface MailInboxOptions {
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
}

export interface MailInbox {
  port: number;
  smtpUrl: string;
  messages: ReceivedMail[];
  /** Returns the newest code that was mailed to `email`; throws if there is none. */
  getLatestCode(email: string): string;
  close(): Promise<void>;
}

async function parseMail(stream: Readable): Promise<ReceivedMail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text, code: / is (\d+)$/m.exec(text)?.[1] };
}

export function findLatestCode(messages: ReceivedMail[], email: string): string | undefined {
  return messages.findLast((mail) => mail.code && mail.to === email.trim().toLowerCase())?.code;
}

export function printMail({ to, subject, code }: ReceivedMail): void {
  console.log(`\nMail to ${to}: ${subject}${code ? `: ${code}` : ''}\n`);
}

/**
 * Starts an SMTP server on loopback that keeps mail in memory and forwards none.
 * It refuses recipients under the reserved `.invalid` domain, as a real server would.
 */
export async function startMailInbox(options: MailInboxOptions = {}): Promise<MailInbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : undefined);
    },
    onData(stream, _session, callback) {
      parseMail(stream).then((mail) => {
        messages.push(mail);
        options.onMail?.(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));
  const socketServer = smtpServer.listen(options.port ?? 0, '127.0.0.1');
  await once(socketServer, 'listening');
  const port = getListeningPort(socketServer);

  return {
    port,
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    getLatestCode(email) {
      const code = findLatestCode(messages, email);
      if (code === undefined) {
        throw new Error(`No code has been mailed to ${email}`);
      }
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
