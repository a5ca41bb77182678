import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getSearchSnapshot } from '@/store/search.store';

import { buildActions } from '../../../dev/mock-api/records/enquiries';
import { CLOSED, createEnquiry, EXPIRED, renderThread } from '../../support/enquiries';
import { fillField, pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, waitForRoute } from '../../support/renderApp';
import { addSpace } from '../../support/spaces';

describe('seeker actions', () => {
  it('closes the enquiry from the menu', async () => {
    await renderThread(createEnquiry());
    await pressButton('Enquiry options');
    await pressButton(/Close enquiry/);

    await pressButton('Close enquiry');

    expect(await screen.findByText('Closed')).toBeVisible();
  });

  it('says that a message reopens a closed enquiry', async () => {
    await renderThread(createEnquiry(CLOSED));

    expect(screen.getByText('This enquiry is closed. Sending a message reopens it.')).toBeVisible();
  });

  it('opens the review form from the invitation', async () => {
    const enquiry = createEnquiry({ ...CLOSED, allowedActions: buildActions({ canReview: true }) });
    await renderThread(enquiry);

    await pressButton('Write a review');

    expect(getCurrentRoute()).toMatchObject({ name: 'ReviewForm', params: { spaceId: enquiry.spaceId } });
  });

  it('opens a prefilled form from an expired enquiry', async () => {
    const allowedActions = buildActions({ canEnquireAgain: true });
    await renderThread(createEnquiry({ ...EXPIRED, space: addSpace(), allowedActions }));

    await pressButton('Enquire again');

    expect(await screen.findByLabelText('Team size')).toHaveDisplayValue('6');
  });

  it('searches for spaces similar to an expired enquiry', async () => {
    const space = addSpace({ cityId: 'mumbai', type: 'private_office' });
    await renderThread(createEnquiry({ ...EXPIRED, space, plan: 'day', allowedActions: buildActions() }));

    await pressButton('Similar spaces');

    await waitForRoute('Results');
    expect(getSearchSnapshot()).toMatchObject({
      cityId: 'mumbai',
      types: ['private_office'],
      plan: 'day',
      teamSize: 6,
    });
  });

  it('keeps the team size of the cached prices when Similar spaces is pressed offline', async () => {
    const { services } = await renderThread(createEnquiry({ ...EXPIRED, allowedActions: buildActions() }));
    act(() => services.network.setOnline(false));

    await pressButton('Similar spaces');

    await screen.findByText('You’re offline. Connect to the internet and try again.');
    expect(getSearchSnapshot().teamSize).toBe(1);
  });

  it('has no composer when the server allows no message', async () => {
    await renderThread(createEnquiry({ allowedActions: buildActions() }));

    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});

describe('operator actions', () => {
  it.each([
    ['Reply by Sat, 9 Jan', false],
    ['Overdue. A reply was due on Sat, 9 Jan', true],
  ])('shows "%s"', async (expectedText, isOverdue) => {
    await renderThread(createEnquiry({ viewerRole: 'operator', isOverdue }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('dials the contact number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderThread(createEnquiry({ viewerRole: 'operator' }));

    await pressButton('Call +91 98765 43210');

    expect(openUrl).toHaveBeenLastCalledWith('tel:+919876543210');
  });

  it('shows the number on a device without a dialler', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for tel:'));
    await renderThread(createEnquiry({ viewerRole: 'operator' }));

    await pressButton(/^Call/);

    expect(await screen.findByText(/The number is \+91 98765 43210/)).toBeOnTheScreen();
  });

  it.each([
    ['It’s available', /^Hello Meera Nair, yes, it’s available from 1 Feb/],
    ['Invite to visit', /^Would you like to come and see Banyan Works/],
    ['Fully booked', /^Sorry, we’re fully booked for 1 Feb/],
    ['Spoke by phone', /^Thanks for speaking with us by phone/],
  ])('fills the composer with the quick reply "%s"', async (label, expectedText) => {
    await renderThread(createEnquiry({ viewerRole: 'operator' }));

    await pressButton(label);

    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(expectedText);
  });

  it('adds a quick reply after the typed text', async () => {
    await renderThread(createEnquiry({ viewerRole: 'operator' }));
    fillField('Write a reply', 'Good morning.');

    await pressButton('Fully booked');

    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(/^Good morning.\s+Sorry/);
  });

  it('clears the due date on "No reply needed"', async () => {
    const allowedActions = buildActions({ canSend: true, canDismissReply: true });
    await renderThread(createEnquiry({ viewerRole: 'operator', status: 'replied', allowedActions }));

    await pressButton('No reply needed');

    await waitFor(() => expect(screen.queryByText('Reply by Sat, 9 Jan')).not.toBeOnTheScreen());
  });

  it('closes with a reason', async () => {
    await renderThread(createEnquiry({ viewerRole: 'operator' }));
    await pressButton('Close');
    fillField('Reason (optional)', 'No desks left');

    await pressButton('Close enquiry');

    expect(await screen.findByText('“No desks left”')).toBeVisible();
  });

  it('keeps the reason when closing fails', async () => {
    mockApi.dropConnection('POST /enquiries/:id/close');
    await renderThread(createEnquiry({ viewerRole: 'operator' }));
    await pressButton('Close');
    fillField('Reason (optional)', 'No desks left');

    await pressButton('Close enquiry');

    await screen.findByText(/We can’t reach Deskari/);
    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('No desks left');
  });

  it('offers no call to a deleted seeker', async () => {
    await renderThread(
      createEnquiry({
        ...CLOSED,
        viewerRole: 'operator',
        isSeekerDeleted: true,
        contactPhone: null,
        allowedActions: buildActions(),
      }),
    );

    await screen.findByText('This person has deleted their account.');
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });
});
