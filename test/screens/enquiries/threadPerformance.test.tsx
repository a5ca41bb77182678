import { screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import type { ThreadRowView } from '@/components/thread/ThreadRowView';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { createEnquiry, listMessageBodies, renderThread } from '../../support/enquiries';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';

const mockRecordRowRender = jest.fn();

// A Profiler reports a render of the row or of any component inside it.
jest.mock('@/components/thread/ThreadRowView', () => {
  const { Profiler } = jest.requireActual('react');
  const { ThreadRowView: ActualRowView } = jest.requireActual('@/components/thread/ThreadRowView');
  return {
    ThreadRowView: (props: ComponentProps<typeof ThreadRowView>) => (
      <Profiler id={props.row.type} onRender={mockRecordRowRender}>
        <ActualRowView {...props} />
      </Profiler>
    ),
  };
});

function deferThreadRequests() {
  mockApi.deferResponse('GET /enquiries/:id');
  mockApi.deferResponse('GET /enquiries/:id/messages');
}

it('renders the summary from the list before any request resolves', async () => {
  createEnquiry();
  await renderScreen('Enquiries', { user: buildUser() });
  deferThreadRequests();

  await pressButton(/Banyan Works/);

  expect(screen.getByText('Dedicated desk for 6')).toBeVisible();
});

it('renders the messages of a reopened thread before any request resolves', async () => {
  createEnquiry({ message: 'Is there parking?' });
  await renderScreen('Enquiries', { user: buildUser() });
  await pressButton(/Banyan Works/);
  await screen.findByTestId('thread-message');
  await pressButton('Back');
  deferThreadRequests();

  await pressButton(/Banyan Works/);

  expect(listMessageBodies()).toEqual(['Is there parking?']);
});

it('re-renders no row while the user types in the composer', async () => {
  await renderThread(createEnquiry());
  expect(mockRecordRowRender).toHaveBeenCalled();
  mockRecordRowRender.mockClear();

  await userEvent.type(screen.getByLabelText('Write a message'), 'Monday at 11?');

  expect(mockRecordRowRender).not.toHaveBeenCalled();
});
