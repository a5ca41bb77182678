import { screen } from '@testing-library/react-native';

import { setDraft } from '@/store/draft.store';
import { addPendingMessage } from '@/store/pendingMessage.store';

import { buildActions } from '../../../dev/mock-api/records/enquiries';
import { createEnquiry, EXPIRED, renderThread } from '../../support/enquiries';
import { pressButton } from '../../support/interactions';
import { addSpace } from '../../support/spaces';

async function renderExpiredThreadWithUnsentText() {
  const allowedActions = buildActions({ canEnquireAgain: true });
  const enquiry = createEnquiry({ ...EXPIRED, space: addSpace(), message: 'Parking?', allowedActions });
  addPendingMessage({ idempotencyKey: 'key', enquiryId: enquiry.id, body: 'Any news?', status: 'failed' });
  setDraft(enquiry.id, 'We are seven now.');
  await renderThread(enquiry);
}

it('shows the draft of a thread that has expired', async () => {
  await renderExpiredThreadWithUnsentText();

  expect(screen.getByText('We are seven now.')).toBeVisible();
});

it('carries the unsent text into the new enquiry', async () => {
  await renderExpiredThreadWithUnsentText();

  await pressButton('Enquire again');

  expect(await screen.findByLabelText('Message (optional)')).toHaveProp(
    'value',
    'Parking?\n\nAny news?\n\nWe are seven now.',
  );
});

it('keeps the draft when the form is closed', async () => {
  await renderExpiredThreadWithUnsentText();
  await pressButton('Enquire again');

  await pressButton('Close');

  expect(await screen.findByText('We are seven now.')).toBeVisible();
});

it('discards the unsent text once the new enquiry is sent', async () => {
  await renderExpiredThreadWithUnsentText();
  await pressButton('Enquire again');
  await pressButton('Send enquiry');

  await pressButton('Keep exploring');

  await screen.findByText('This enquiry has expired.');
  expect(screen.queryAllByText(/Any news|We are seven/)).toEqual([]);
});
