import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { startSmtpServer } from '../../dev/smtpServer.js';
import { createSmtpMailer } from '../../src/gateways/smtpMailer.js';
import { createEnquiryFixture } from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import { mailer, smsGateway } from '../support/testServer.js';

let smtpPort;

// Each test starts with the real SMTP adapter pointing at a server that has stopped.
beforeEach(async () => {
  const smtpServer = await startSmtpServer(vi.fn());
  await smtpServer.stop();
  smtpPort = smtpServer.port;
  const smtpMailer = createSmtpMailer({ url: smtpServer.url, from: 'hello@deskari.test' });
  vi.spyOn(mailer, 'sendEmail').mockImplementation(smtpMailer.sendEmail);
});

afterEach(() => vi.restoreAllMocks());

async function restartSmtpServer() {
  const receivedEmails = [];
  const smtpServer = await startSmtpServer((email) => receivedEmails.push(email), smtpPort);
  onTestFinished(smtpServer.stop);
  return receivedEmails;
}

it('accepts an enquiry while SMTP is down', async () => {
  const { enquiry } = await createEnquiryFixture();

  expect(enquiry.status).toBe('sent');
});

it('delivers the e-mail once SMTP is back', async () => {
  const { operator } = await createEnquiryFixture();
  await runQueuedJobs();

  const receivedEmails = await restartSmtpServer();
  await runQueuedJobs();

  expect(receivedEmails).toMatchObject([{ to: operator.email, subject: 'New enquiry for Banyan Works' }]);
});

it('repeats no SMS while the e-mail is retried', async () => {
  await createEnquiryFixture();

  await runQueuedJobs();
  await runQueuedJobs();

  expect(smsGateway.sentMessages).toHaveLength(1);
});

it('adds no recipient for a line break in a subject', async () => {
  const receivedEmails = await restartSmtpServer();
  const { operator } = await createEnquiryFixture({ space: { name: 'Banyan\r\nBcc: other@example.com' } });

  await runQueuedJobs();

  expect(receivedEmails).toMatchObject([{ to: operator.email }]);
});
