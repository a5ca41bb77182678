import { describe, expect, it } from 'vitest';

import { ruleBasedLlmClient } from '../../dev/assistant/ruleBasedLlmClient.js';
import { EMPTY_CRITERIA } from '../support/assistantFakes.js';

const CONTEXT = {
  currentCriteria: { teamSize: 4, budgetMaxInr: 25_000, localities: ['Domlur'] },
  locationNames: ['Bengaluru', 'Bombay', 'Pune', 'Delhi', 'New Delhi', 'Gurgaon', 'Indiranagar', 'MG Road'],
};

const PHRASINGS = {
  amounts: [
    ['under 25k', { budgetMaxInr: 25_000 }],
    ['budget 25 K', { budgetMaxInr: 25_000 }],
    ['upto 1.5 lakh', { budgetMaxInr: 150_000 }],
    ['max 1.2L', { budgetMaxInr: 120_000 }],
    ['around 2 lacs', { budgetMaxInr: 200_000 }],
    ['within 1 cr', { budgetMaxInr: 10_000_000 }],
    ['₹60,000', { budgetMaxInr: 60_000 }],
    ['Rs.1,20,000/-', { budgetMaxInr: 120_000 }],
    ['INR 45000', { budgetMaxInr: 45_000 }],
    ['twenty five thousand rupees', { budgetMaxInr: 25_000 }],
    ['30 hazaar tak', { budgetMaxInr: 30_000 }],
    ['not more than 40k', { budgetMaxInr: 40_000 }],
    ['above 40k', { budgetMinInr: 40_000 }],
    ['20-30k', { budgetMinInr: 20_000, budgetMaxInr: 30_000 }],
    ['between 80k and 1 lakh', { budgetMinInr: 80_000, budgetMaxInr: 100_000 }],
    ['8k per seat', { budgetMaxInr: 8000, isBudgetPerSeat: true }],
    ['6000 pp', { budgetMaxInr: 6000, isBudgetPerSeat: true }],
    ['one and a half lakh', { budgetMaxInr: 150_000 }],
    ['half a lakh', { budgetMaxInr: 50_000 }],
    ['under 149999', { budgetMaxInr: 149_999 }],
    ['560034, call 9876543210', {}],
    ['30k pm', { budgetMaxInr: 30_000, plan: 'monthly' }],
    ['for 500 a day', { budgetMaxInr: 500, plan: 'day' }],
  ],
  'team sizes': [
    ['for 4', { teamSize: 4 }],
    ['6-seater', { teamSize: 6 }],
    ['team of twelve', { teamSize: 12 }],
    ['150 pax', { teamSize: 150 }],
    ['8-10 people', { teamSize: 10 }],
    ['we are 7', { teamSize: 7 }],
    ['40 workstations', { teamSize: 40 }],
    ['3 nos', { teamSize: 3 }],
    ['just me', { teamSize: 1 }],
    ['for 3 days', { plan: 'day' }],
    ['from tomorrow for 6 months', { plan: 'monthly' }],
    ['from 15 March 2027', {}],
  ],
  locations: [
    ['pune', { localities: ['pune'] }],
    ['try Bombay', { localities: ['Bombay'] }],
    ['in New Delhi please', { localities: ['New Delhi'] }],
    ['indira nagar or M.G. Road', { localities: ['indira nagar', 'M.G. Road'] }],
    ['in Baner, Pune', { localities: ['Baner', 'Pune'] }],
    ['in sector 44 gurgaon', { localities: ['sector 44', 'gurgaon'] }],
    ['near Indiranagar or hsr', { localities: ['Indiranagar', 'hsr'] }],
    ['hsr blr', { localities: ['hsr', 'Bengaluru'] }],
    ['in Wakad, Pune', { localities: ['Pune', 'Wakad'] }],
    ['at reasonable rates', {}],
    ['in T. Nagar', { localities: ['T. Nagar'] }],
    ['in Port Blair for 2', { localities: ['Port Blair'], teamSize: 2 }],
    ['in Pune, quiet and sunny', { localities: ['Pune'] }],
    ['near me in a quiet building in February', {}],
  ],
  amenities: [
    ['near metro station', { amenities: ['near_metro'] }],
    ['AC, wi-fi and power backup', { amenities: ['wifi', 'power_backup', 'air_conditioning'] }],
    ['open 24x7', { amenities: ['access_24x7'] }],
    ['conference room, chai, canteen', { amenities: ['meeting_rooms', 'tea_coffee', 'cafeteria'] }],
    ['parking for 2 cars', { amenities: ['parking'] }],
  ],
  'follow-ups': [
    ['no need for parking', { removedAmenities: ['parking'] }],
    ['AC not required', { removedAmenities: ['air_conditioning'] }],
    ['not cabin, coworking', { types: ['coworking'] }],
    ['also hsr', { localities: ['Domlur', 'hsr'] }],
    ['also Pune', { localities: ['Pune'] }],
    ['any budget', { removedFilters: ['budget'] }],
    ['anywhere in the city', { removedFilters: ['localities'] }],
    ['two more people', { teamSize: 6 }],
    ['something cheaper', { budgetMaxInr: 20_000 }],
    ['rated above 4.5', { minRating: 4.5 }],
    ['4+ stars', { minRating: 4 }],
  ],
  'whole requests': [
    [
      'private cabin for 4 under 25000 a month',
      { types: ['private_office'], teamSize: 4, budgetMaxInr: 25_000, plan: 'monthly' },
    ],
    ['A cabin for 6, under 60k', { types: ['private_office'], teamSize: 6, budgetMaxInr: 60_000 }],
    ['cabin baner pune', { types: ['private_office'], localities: ['baner', 'pune'] }],
    ['privatecabin for4 under25k', { types: ['private_office'], teamSize: 4, budgetMaxInr: 25_000 }],
    ['3 hot desks for today', { types: ['hot_desk'], teamSize: 3, plan: 'day' }],
    ['CO-WORKING or flexi desk', { types: ['coworking', 'hot_desk'] }],
    [
      'satellite office, 50 employees, 5 lakhs',
      { types: ['managed_office'], teamSize: 50, budgetMaxInr: 500_000 },
    ],
    ['address for GST registration', { types: ['virtual_office'], amenities: ['gst_registration'] }],
    [
      'mujhe Andheri mein 5 logon ke liye cabin chahiye',
      { types: ['private_office'], teamSize: 5, localities: ['Andheri'] },
    ],
  ],
};

describe.each(Object.entries(PHRASINGS))('%s', (_subject, phrasings) => {
  it.each(phrasings)('parses %j', async (text, expectedCriteria) => {
    const criteria = await ruleBasedLlmClient.parseCriteria(text, CONTEXT);

    expect(criteria).toEqual({ ...EMPTY_CRITERIA, ...expectedCriteria });
  });
});
