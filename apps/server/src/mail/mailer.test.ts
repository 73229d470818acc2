import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { getListeningPort } from '../../../../dev/server/listening-port';
import { createSmtpMailer } from './mailer';

const MAIL_FROM = 'sign-in@example.com';
const MESSAGE = { to: 'ana@example.com', subject: 'Subject', text: 'Text' };

/** Offers STARTTLS with smtp-server's built-in self-signed certificate. */
const relay = new SMTPServer({ authOptional: true, disableReverseLookup: true, logger: false });
let relayUrl: string;

beforeAll(async () => {
  // A client that refuses the certificate resets its connection.
  relay.on('error', () => undefined);
  const socketServer = relay.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  relayUrl = `smtp://127.0.0.1:${getListeningPort(socketServer)}`;
});
afterAll(() => new Promise<void>((resolve) => relay.close(resolve)));

test('sends through a local relay with a self-signed certificate', async () => {
  await expect(createSmtpMailer(relayUrl, MAIL_FROM).sendMail(MESSAGE)).resolves.toBeUndefined();
});

test('names a refused certificate in the cause that is logged', async () => {
  const mailer = createSmtpMailer(`${relayUrl}?tls.rejectUnauthorized=true`, MAIL_FROM);

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({
    code: 'service_unavailable',
    cause: { message: expect.stringContaining('certificate') },
  });
});
