import { describe, expect, it } from 'vitest';

import { postClose, postMessage } from '../support/enquiries.js';
import { runAllJobs, runQueuedJobs } from '../support/jobs.js';
import { createDeliveredFixture, createQueuedFixture, REMINDER_TIME } from '../support/notifications.js';
import { clock, mailer, smsGateway } from '../support/testServer.js';

async function deliverNewEnquiry(options = {}) {
  const { enquiry } = await createQueuedFixture(options);
  await runQueuedJobs();
  const threadUrl = `https://deskari.test/app/enquiries/${enquiry.id}`;
  return { threadUrl, email: mailer.sentEmails[0], sms: smsGateway.sentMessages[0] };
}

describe('e-mail', () => {
  it.each([
    '“Can the six desks be together?”',
    'Option: Dedicated desk',
    'Team size: 6',
    'Start date: Mon, 1 Feb 2027',
    'Duration: 3 months',
    'Estimate: ₹1,80,540 with GST',
    'Phone: +91 98765 43210',
  ])('tells the operator %s', async (expectedLine) => {
    const { email } = await deliverNewEnquiry();

    expect(email.text.split('\n')).toContain(expectedLine);
  });

  it.each(['text', 'html'])('links to the thread in its %s part', async (part) => {
    const { email, threadUrl } = await deliverNewEnquiry();

    expect(email[part]).toContain(threadUrl);
  });

  it('escapes markup in a message', async () => {
    const { email } = await deliverNewEnquiry({ message: '<img src=x>' });

    expect(email.html).toContain('&lt;img src=x>');
  });

  it('quotes nothing for an enquiry without a message', async () => {
    const { email } = await deliverNewEnquiry({ message: '' });

    expect(email.text).not.toContain('“');
  });

  it('quotes a reply to the seeker', async () => {
    const { enquiry, operator } = await createDeliveredFixture();

    await postMessage(operator, enquiry.id, 'Come on Monday.').expect(201);
    await runQueuedJobs();

    expect(mailer.sentEmails[0].text).toContain('“Come on Monday.”');
  });
});

describe('SMS', () => {
  it('matches the newEnquiry template', async () => {
    const { sms, threadUrl } = await deliverNewEnquiry();

    expect(sms).toMatchObject({
      template: 'newEnquiry',
      text: `Deskari: new enquiry for Banyan Works from Meera Nair, +919876543210. Team of 6 from Mon, 1 Feb 2027, listed at Rs 8,500. Reply: ${threadUrl}`,
    });
  });

  it.each([
    {
      template: 'newMessage',
      triggerEvent: ({ operator, enquiry }) => postMessage(operator, enquiry.id),
      expectedText: 'Deskari: new message in the enquiry for Banyan Works. Read it:',
    },
    {
      template: 'enquiryClosed',
      triggerEvent: ({ operator, enquiry }) => postClose(operator, enquiry.id, 'Full'),
      expectedText: 'Deskari: the enquiry for Banyan Works was closed. View it:',
    },
    {
      template: 'enquiryOverdue',
      triggerEvent: () => clock.setNow(REMINDER_TIME),
      expectedText: 'Deskari: your reply to Meera Nair about Banyan Works is overdue. Reply:',
    },
    {
      template: 'enquiryExpired',
      triggerEvent: () => clock.advanceTime({ days: 14 }),
      expectedText: 'Deskari: your enquiry to Banyan Works expired with no reply. View it:',
    },
  ])('matches the $template template', async ({ template, triggerEvent, expectedText }) => {
    const fixture = await createDeliveredFixture({ userOverrides: { email: null } });

    await triggerEvent(fixture);
    await runAllJobs();

    const text = `${expectedText} https://deskari.test/app/enquiries/${fixture.enquiry.id}`;
    expect(smsGateway.sentMessages).toMatchObject([{ template, text }]);
  });

  it('truncates a variable to 30 characters', async () => {
    const { sms } = await deliverNewEnquiry({ contactName: 'Venkatanarasimha Rajuvaripeta Subramaniam' });

    expect(sms.text).toContain('from Venkatanarasimha Rajuvaripeta, +91');
  });
});
