import { describeTeamFit } from '@/utils/spaces/planOptionLabels';

import { buildPlanOption } from '../../../dev/mock-api/records/discovery';

it.each([
  ['₹51,000 for 6', { teamTotalInr: 51_000 }],
  ['Office for 8', { isPerSeat: false, seats: 8 }],
  ['Seats 4 of your 6', { isPerSeat: false, seats: 4, teamTotalInr: null }],
  ['Any team size', { isPerSeat: false, seats: 1 }],
])('describes an option for a team of six as "%s"', (expectedText, overrides) => {
  expect(describeTeamFit(buildPlanOption(overrides), 6)).toBe(expectedText);
});
