import { act, screen } from '@testing-library/react-native';

import { selectPlan, updateFilters, useSearchStore } from '@/store/search.store';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildPlanOption } from '../../../dev/mock-api/records/discovery';
import { buildViewer } from '../../../dev/mock-api/records/spaces';
import { pressButton, pressControl } from '../../support/interactions';
import { getCurrentRoute } from '../../support/renderApp';
import { renderSpaceDetail } from '../../support/spaces';

const DESK = buildPlanOption({ teamTotalInr: 51_000 });
const TEAM_BAY = buildPlanOption({ label: 'Team bay', seats: 8, isPerSeat: false, priceInr: 64_000 });

function getEnquiryBar() {
  return screen.getByTestId('enquiry-bar');
}

describe('price', () => {
  it('starts at the team total of the matched option', async () => {
    updateFilters({ teamSize: 6 });

    await renderSpaceDetail({ planOptions: [DESK, TEAM_BAY] });

    expect(getEnquiryBar()).toHaveTextContent(/₹51,000 \/month.*for 6 people, \+\sGST/);
  });

  it('follows the selected option', async () => {
    await renderSpaceDetail({ planOptions: [DESK, TEAM_BAY] });

    await pressControl('radio', /Team bay/);

    expect(getEnquiryBar()).toHaveTextContent(/₹64,000 \/month.*Office for 8/);
  });

  it('follows the selected plan', async () => {
    await renderSpaceDetail();

    await pressControl('radio', 'Day');

    expect(getEnquiryBar()).toHaveTextContent(/₹500 \/day/);
  });

  it('starts on the other plan when the space lacks the search’s plan', async () => {
    selectPlan('day');

    await renderSpaceDetail({ planOptions: [TEAM_BAY] });

    expect(getEnquiryBar()).toHaveTextContent(/₹64,000 \/month/);
  });

  it('says that the space lacks a selected plan', async () => {
    await renderSpaceDetail({ planOptions: [TEAM_BAY] });

    await pressControl('radio', 'Day');

    expect(screen.getByText('This space has no day plan.')).toBeOnTheScreen();
  });

  it('keeps the search’s budget when the other plan is viewed', async () => {
    updateFilters({ budgetMaxInr: 60_000 });
    await renderSpaceDetail();

    await pressControl('radio', 'Day');

    expect(useSearchStore.getState().filters.budgetMaxInr).toBe(60_000);
  });
});

describe('action', () => {
  it('opens the enquiry form for the selected option', async () => {
    const { space } = await renderSpaceDetail({ planOptions: [DESK, TEAM_BAY] }, buildUser());
    await pressControl('radio', /Team bay/);

    await pressButton('Enquire');

    expect(getCurrentRoute()).toMatchObject({
      name: 'EnquiryForm',
      params: { spaceId: space.id, planOptionId: TEAM_BAY.id },
    });
  });

  it('is disabled with the reason while offline', async () => {
    const { services } = await renderSpaceDetail();

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Enquire' })).toBeDisabled();
    expect(screen.getByText('Go online to send an enquiry.')).toBeOnTheScreen();
  });

  it('is disabled with the reason for a paused space', async () => {
    await renderSpaceDetail({ status: 'paused' });

    expect(screen.getByRole('button', { name: 'Enquire' })).toBeDisabled();
    expect(screen.getByText('Not currently available')).toBeOnTheScreen();
  });

  it('opens the inbox for the space’s operator', async () => {
    await renderSpaceDetail({ viewer: buildViewer({ isOwnSpace: true }) }, buildUser({ role: 'operator' }));

    await pressButton('Open inbox');

    expect(getCurrentRoute()).toMatchObject({ name: 'Enquiries', params: { role: 'operator' } });
  });
});

describe('with an open enquiry', () => {
  const viewer = buildViewer({ openEnquiries: [{ id: 'enquiry-1', planOptionId: DESK.id }] });

  it.each(['View enquiry', 'View your open enquiry'])('opens the thread from "%s"', async (buttonName) => {
    await renderSpaceDetail({ planOptions: [DESK, TEAM_BAY], viewer }, buildUser());

    await pressButton(buttonName);

    expect(getCurrentRoute()).toMatchObject({ name: 'EnquiryThread', params: { enquiryId: 'enquiry-1' } });
  });

  it('allows an enquiry about another option', async () => {
    await renderSpaceDetail({ planOptions: [DESK, TEAM_BAY], viewer }, buildUser());

    await pressControl('radio', /Team bay/);

    expect(screen.getByRole('button', { name: 'Enquire' })).toBeEnabled();
  });
});
