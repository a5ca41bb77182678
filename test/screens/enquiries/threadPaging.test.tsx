import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createEnquiry, createThreadEntry, emitEnquiryChange, renderThread } from '../../support/enquiries';
import { mockApi } from '../../support/mockApi';

const OLDEST_ROWS = [{ message: { body: 'Oldest' } }, { type: 'day' }];

/** A page holds 50 of the thread's 60 entries. */
async function renderLongThread(readSequence = 60) {
  const enquiry = createEnquiry({ message: 'Oldest', readSequence });
  for (let index = 2; index <= 60; index += 1) createThreadEntry(enquiry, { body: `Reply ${index}` });
  await renderThread(enquiry);
  return enquiry;
}

/** Newest first. Without a layout, the list mounts only some of them. */
function listRows() {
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
