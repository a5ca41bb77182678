import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Email } from '../src/gateways/mailer.js';
import { getListeningPort } from '../src/utils/port.js';

interface LocalSmtpServer {
  port: number;
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that hands each e-mail to `onEmail`. Port 0 takes a free port. */
export async function startSmtpServer(
  onEmail: (email: Email) => void,
  requestedPort = 0,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback): void {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) onEmail({ to: address, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  await once(smtpServer.listen(requestedPort, '127.0.0.1'), 'listening');

  const port = getListeningPort(smtpServer.server);
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
