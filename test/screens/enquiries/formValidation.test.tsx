import { act, fireEvent, screen } from '@testing-library/react-native';

import { addToCalendarDate, getTodayInIndia } from '@/utils/date';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { renderEnquiryForm } from '../../support/enquiries';
import { fillField, pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { addSpace } from '../../support/spaces';

async function selectYesterday() {
  await pressButton(/^Start date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), addToCalendarDate(getTodayInIndia(), { days: -1 }));
}

function stubTeamSizeError() {
  return mockApi.stubError('POST /enquiries', 400, 'validation_failed', {
    fieldErrors: { teamSize: 'too large' },
  });
}

describe('enquiry validation', () => {
  it('shows an inline error for a start date of yesterday', async () => {
    await renderEnquiryForm();

    await selectYesterday();

    expect(await screen.findByText('Choose a date from today to one year ahead')).toBeVisible();
  });

  it('sends no request while a field is invalid', async () => {
    await renderEnquiryForm();
    await selectYesterday();

    await pressButton('Send enquiry');

    await screen.findByText('Check the details marked in red');
    expect(mockApi.listRequests('POST /enquiries')).toEqual([]);
  });

  it('shows no error while a mobile number is being typed', async () => {
    await renderEnquiryForm();

    await act(async () => fillField('Mobile number', '98765'));

    expect(screen.queryByText('Enter a 10-digit Indian mobile number')).toBeNull();
  });

  it('shows the error of an untouched field on submit', async () => {
    await renderEnquiryForm(addSpace(), { user: buildUser({ phone: null }) });

    await pressButton('Send enquiry');

    expect(await screen.findByText('Enter a 10-digit Indian mobile number')).toBeVisible();
  });

  it('shows a field error from the server inline', async () => {
    stubTeamSizeError();
    await renderEnquiryForm();

    await pressButton('Send enquiry');

    expect(await screen.findByText('Enter a team size that this space can seat')).toBeVisible();
  });

  it('clears a field error from the server when the field changes', async () => {
    stubTeamSizeError();
    await renderEnquiryForm();
    await pressButton('Send enquiry');
    const fieldError = await screen.findByText('Enter a team size that this space can seat');

    await pressButton('Increase Team size');

    expect(fieldError).not.toBeOnTheScreen();
  });

  it('submits again after a field error from the server', async () => {
    const restoreRoute = stubTeamSizeError();
    await renderEnquiryForm();
    await pressButton('Send enquiry');
    await screen.findByText('Enter a team size that this space can seat');
    restoreRoute();

    await pressButton('Send enquiry');

    expect(await screen.findByText('Enquiry sent')).toBeVisible();
  });
});
