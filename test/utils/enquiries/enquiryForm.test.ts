import { buildDuplicateDraft } from '@/utils/enquiries/duplicateDraft';
import { buildInitialValues } from '@/utils/enquiries/enquiryPrefill';
import { createEnquirySchema, type EnquiryFormValues } from '@/utils/enquiries/enquirySchema';

import { buildPlanOption, buildSpace } from '../../../dev/mock-api/records/discovery';
import { buildEnquiry } from '../../../dev/mock-api/records/enquiries';

const SPACE = buildSpace({ capacityMax: 40, planOptions: [buildPlanOption({ id: 'desk' })] });
const VALUES: EnquiryFormValues = {
  plan: 'monthly',
  planOptionId: 'desk',
  teamSize: 6,
  duration: 3,
  startDate: '2027-02-01',
  message: '',
  contactName: 'Meera Nair',
  contactPhone: '+919876543210',
};

afterEach(() => {
  jest.useRealTimers();
});

describe('the default start date', () => {
  it.each([
    ['Saturday on a Friday', '2027-01-08T18:29:00Z', '2027-01-09'],
    ['Monday on a Saturday', '2027-01-08T18:30:00Z', '2027-01-11'],
    ['Monday on a Sunday', '2027-01-10T06:00:00Z', '2027-01-11'],
  ])('is %s in India', (_title, now, expectedDate) => {
    jest.useFakeTimers({ now: new Date(now) });

    const { startDate } = buildInitialValues({ space: SPACE, user: null, searchTeamSize: 1 });

    expect(startDate).toBe(expectedDate);
  });
});

describe('at 00:30 on 9 January 2027 in India', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-08T19:00:00Z') });
  });

  describe('createEnquirySchema', () => {
    it.each([
      { startDate: '2027-01-09' },
      { startDate: '2028-01-09' },
      { teamSize: 40 },
      { duration: 60 },
      { contactPhone: '(0) 98765-43210' },
    ])('accepts %j', (overrides) => {
      expect(createEnquirySchema(SPACE).safeParse({ ...VALUES, ...overrides }).success).toBe(true);
    });

    it.each([
      ['Choose a date from today to one year ahead', { startDate: '2027-01-08' }],
      ['Choose a date from today to one year ahead', { startDate: '2028-01-10' }],
      ['This space seats up to 40', { teamSize: 41 }],
      ['Choose 1 to 30 days, or 1 to 60 months', { plan: 'day', duration: 31 }],
      ['Choose one of this space’s options', { planOptionId: 'archived' }],
      ['Keep your message to 1,000 characters', { message: 'a'.repeat(1001) }],
      ['Enter your name', { contactName: '  ' }],
      ['Enter a 10-digit Indian mobile number', { contactPhone: '5876543210' }],
    ])('rejects with "%s"', (message, overrides) => {
      const { error } = createEnquirySchema(SPACE).safeParse({ ...VALUES, ...overrides });

      expect(error?.issues).toMatchObject([{ message }]);
    });

    it('ignores the capacity of a virtual office', () => {
      const schema = createEnquirySchema({ ...SPACE, type: 'virtual_office' });

      expect(schema.safeParse({ ...VALUES, teamSize: 500 }).success).toBe(true);
    });
  });

  describe('buildInitialValues from a previous enquiry', () => {
    it.each([
      ['keeps a future start date', { startDate: '2027-02-01' }, { startDate: '2027-02-01' }],
      ['replaces a past start date', { startDate: '2027-01-08' }, { startDate: '2027-01-11' }],
      ['replaces an archived option', { planOptionId: 'archived' }, { planOptionId: 'desk' }],
      ['resets a duration of another plan', { plan: 'day', duration: 20 }, { duration: 1 }],
    ] as const)('%s', (_title, overrides, expectedValues) => {
      const previousEnquiry = buildEnquiry(overrides);

      const values = buildInitialValues({ space: SPACE, user: null, searchTeamSize: 1, previousEnquiry });

      expect(values).toMatchObject(expectedValues);
    });
  });
});

describe('buildDuplicateDraft', () => {
  it.each([
    [{}, ''],
    [{ message: 'Any news?' }, 'Any news?'],
    [{ message: 'We have grown.', teamSize: 8 }, 'We have grown.\nTeam size: 8'],
    [{ startDate: '2027-03-01', duration: 1 }, 'Start date: Mon, 1 Mar 2027\nDuration: 1 month'],
    [{ contactPhone: '+919123456789' }, 'Mobile number: +91 91234 56789'],
  ])('describes the changes %j', (changes, expectedDraft) => {
    expect(buildDuplicateDraft({ ...VALUES, ...changes }, buildEnquiry())).toBe(expectedDraft);
  });
});
