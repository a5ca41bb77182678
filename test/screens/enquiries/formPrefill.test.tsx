import { screen } from '@testing-library/react-native';

import { selectPlan, updateFilters } from '@/store/search.store';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildPlanOption } from '../../../dev/mock-api/records/discovery';
import { createEnquiry, EXPIRED, renderEnquiryForm } from '../../support/enquiries';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderApp';
import { addSpace } from '../../support/spaces';

const CABIN = buildPlanOption({ label: 'Corner cabin', seats: 4, isPerSeat: false, priceInr: 40_000 });

describe('enquiry form prefill', () => {
  it.each([
    ['Name', 'Meera Nair'],
    ['Mobile number', '+91 98765 43210'],
  ])('takes %s from the profile', async (label, expectedValue) => {
    await renderEnquiryForm();

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
  });

  it('takes the team size from the search', async () => {
    updateFilters({ teamSize: 6 });

    await renderEnquiryForm();

    expect(screen.getByLabelText('Team size')).toHaveDisplayValue('6');
  });

  it('selects the matched option of the search plan', async () => {
    selectPlan('day');

    await renderEnquiryForm();

    expect(screen.getByText('Day pass · ₹500/seat')).toBeVisible();
  });

  it('selects the option named in the route', async () => {
    await renderEnquiryForm(addSpace({ planOptions: [buildPlanOption(), CABIN] }), {
      planOptionId: CABIN.id,
    });

    expect(screen.getByText('Corner cabin · ₹40,000/month')).toBeVisible();
  });

  it('takes the message from an expired enquiry', async () => {
    const space = addSpace();
    const enquiry = createEnquiry({ ...EXPIRED, space, message: 'Is there parking?' });

    await renderEnquiryForm(space, { previousEnquiryId: enquiry.id });

    expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Is there parking?');
  });
});

describe('enquiry form options', () => {
  it('selects an option of the other plan when the plan changes', async () => {
    await renderEnquiryForm();

    await pressControl('radio', 'Day');

    expect(screen.getByText('Day pass · ₹500/seat')).toBeVisible();
  });

  it('hides the plan toggle for a space with one plan', async () => {
    await renderEnquiryForm(addSpace({ planOptions: [CABIN] }));

    expect(screen.queryByRole('radio', { name: 'Day' })).toBeNull();
  });

  it('links to the open enquiry for the selected option', async () => {
    const enquiry = createEnquiry();
    const viewer = {
      isOwnSpace: false,
      canReview: false,
      openEnquiries: [{ id: enquiry.id, planOptionId: CABIN.id }],
    };
    const space = addSpace({ planOptions: [CABIN], viewer });
    mockApi.stubResponse('GET /spaces/:id', space);
    await renderEnquiryForm(space);

    await pressButton('View it');

    expect(getCurrentRoute()).toMatchObject({ name: 'EnquiryThread', params: { enquiryId: enquiry.id } });
  });

  it('explains that a paused space takes no enquiry', async () => {
    await renderEnquiryForm(addSpace({ status: 'paused' }));

    expect(screen.getByText('This space is not currently available.')).toBeVisible();
  });

  it('offers a retry when the space fails to load', async () => {
    const restoreRoute = mockApi.stubError('GET /spaces/:id', 500, 'internal_error');
    await renderScreen('EnquiryForm', { params: { spaceId: addSpace().id }, user: buildUser() });
    await screen.findByText('Couldn’t load this space');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Send enquiry' })).toBeVisible();
  });
});

describe('enquiry estimate', () => {
  it.each(['₹1,80,540', '₹51,000 × 3 months + 18% GST'])(
    'shows %s after the duration changes',
    async (expectedText) => {
      await renderEnquiryForm();
      await screen.findByText('₹10,030');
      mockApi.records.estimate = { subtotalInr: 153_000, gstInr: 27_540, totalInr: 180_540 };

      fillField('Months', '3');

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('says when the price includes GST', async () => {
    mockApi.records.estimate = { subtotalInr: 8_500, gstInr: 0, totalInr: 8_500 };

    await renderEnquiryForm();

    expect(await screen.findByText('₹8,500 × 1 month, GST included')).toBeVisible();
  });

  it('notes an office smaller than the team', async () => {
    mockApi.records.estimate = { subtotalInr: null, gstInr: null, totalInr: null };

    await renderEnquiryForm(addSpace({ planOptions: [CABIN] }));

    expect(await screen.findByText(/This office seats 4, fewer than your team/)).toBeVisible();
  });
});
