import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer.js';

export interface SmtpConfig {
  url: string;
  from: string;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from }: SmtpConfig): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email): Promise<void> {
      // The signal also bounds the wait for a pooled connection.
      await transport.sendMail({ ...email, from, signal: AbortSignal.timeout(SMTP_TIMEOUT_MS) });
    },
  };
}
