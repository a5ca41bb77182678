import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { createEnquiry } from '../../support/enquiries';
import { pressButton } from '../../support/interactions';
import { renderScreen, waitForRoute } from '../../support/renderApp';

const params = { enquiryId: 'unknown' };

it('leads to Enquiries once a city is chosen', async () => {
  await renderScreen('EnquiryThread', { params, user: buildUser() });

  await pressButton('View my enquiries');

  await waitForRoute('Enquiries');
});

describe('on a fresh install', () => {
  it.each(['seeker', 'operator'] as const)('leads to the enquiries of the %s', async (role) => {
    createEnquiry({ viewerRole: role });
    await renderScreen('EnquiryThread', { params, user: buildUser({ role }), city: null });
    await screen.findByRole('button', { name: 'View my enquiries', busy: false });

    await pressButton('View my enquiries');

    expect(await screen.findByTestId('enquiry-card')).toBeVisible();
  });

  it('offers to browse when the account has no enquiry', async () => {
    await renderScreen('EnquiryThread', { params, user: buildUser(), city: null });

    await pressButton('Browse spaces');

    expect(await screen.findByRole('button', { name: 'Choose a city' })).toBeVisible();
  });
});
