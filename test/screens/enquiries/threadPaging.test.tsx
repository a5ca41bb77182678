import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/api/types';
import type { ThreadRow } from '@/utils/enquiries/threadRows';

import {
  createEnquiry,
  createThreadEntry,
  emitEnquiryChange,
  renderThread,
  sendMessage,
  waitForSocket,
} from '../../support/enquiries';
import { mockApi } from '../../support/mockApi';

const OLDEST_ROWS = [{ message: { body: 'Oldest' } }, { type: 'day' }];

function createReplies(enquiry: Schema<'Enquiry'>, replyCount: number) {
  for (let index = 0; index < replyCount; index += 1) createThreadEntry(enquiry, { body: `Reply ${index}` });
}

/** A page holds 50 of the thread's 60 entries. */
async function renderLongThread(readSequence = 60) {
  const enquiry = createEnquiry({ message: 'Oldest', readSequence });
  createReplies(enquiry, 59);
  await renderThread(enquiry);
  return enquiry;
}

/** Newest first. Without a layout, the list mounts only some of them. */
function listRows(): ThreadRow[] {
  return screen.getByTestId('thread-list').props.data;
}

it('appends an older page at the far end of the inverted list', async () => {
  await renderLongThread();

  fireEvent(screen.getByTestId('thread-list'), 'endReached');

  await waitFor(() => expect(listRows().slice(-2)).toMatchObject(OLDEST_ROWS));
});

it('requests an older page again after a change cancels its fetch', async () => {
  const enquiry = await renderLongThread();
  const ignoreRequest = jest.fn();
  const restoreRoute = mockApi.overrideRoute('GET /enquiries/:id/messages', ({ query }, _response, next) =>
    query.cursor ? ignoreRequest() : next(),
  );
  fireEvent(screen.getByTestId('thread-list'), 'endReached');
  await waitFor(() => expect(ignoreRequest).toHaveBeenCalled());
  restoreRoute();

  await emitEnquiryChange(enquiry);

  await waitFor(() => expect(listRows().slice(-2)).toMatchObject(OLDEST_ROWS));
});

it('loads older pages back to the first unread message', async () => {
  await renderLongThread(1);

  expect(await screen.findByText('59 new messages')).toBeVisible();
});

describe('with every page loaded', () => {
  let enquiry: Schema<'Enquiry'>;

  function listSequences() {
    return listRows()
      .flatMap((row) => (row.type === 'message' ? row.message.sequence : []))
      .reverse();
  }

  function countPageRequests() {
    return mockApi.listRequests(`GET /enquiries/${enquiry.id}/messages`).length;
  }

  async function expectSequencesThrough(lastSequence: number) {
    const expectedSequences = Array.from({ length: lastSequence }, (_, index) => index + 1);
    await waitFor(() => expect(listSequences()).toEqual(expectedSequences));
  }

  beforeEach(async () => {
    enquiry = await renderLongThread();
    await waitForSocket();
    fireEvent(screen.getByTestId('thread-list'), 'endReached');
    await expectSequencesThrough(60);
  });

  it('fetches a new message with one request', async () => {
    // Moving the read cursor is another change, with a refetch of its own.
    mockApi.deferResponse('POST /enquiries/:id/read');
    const previousRequestCount = countPageRequests();
    createReplies(enquiry, 1);

    await emitEnquiryChange(enquiry);

    expect(countPageRequests()).toBe(previousRequestCount + 1);
  });

  it.each([1, 50, 51, 120])('shows %i missed messages once, in order', async (missedCount) => {
    createReplies(enquiry, missedCount);

    await emitEnquiryChange(enquiry);

    await expectSequencesThrough(60 + missedCount);
  });

  it('shows more than a page of missed messages before a sent one', async () => {
    createReplies(enquiry, 70);

    await sendMessage('Still there?');

    await expectSequencesThrough(131);
  });

  it('erases a deleted seeker’s text from an older page', async () => {
    enquiry.isSeekerDeleted = true;
    for (const message of mockApi.records.messages) {
      if (message.senderRole === 'seeker') message.body = '';
    }

    await emitEnquiryChange(enquiry);

    await waitFor(() => expect(listRows().at(-2)).toMatchObject({ event: { sequence: 1, body: '' } }));
  });
});
