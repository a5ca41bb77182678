import { render, screen } from '@testing-library/react-native';

import { SpacePrice } from '@/components/spaces/SpacePrice';

import { buildPlanOption, buildSpace } from '../../../dev/mock-api/records/discovery';

const OFFICE = { isPerSeat: false, seats: 4, priceInr: 40_000 };

it.each([
  ['one seat', {}, '₹8,500 /month', 'Per seat, + GST'],
  ['a team', { teamTotalInr: 51_000 }, '₹51,000 /month', '₹8,500 × 6 seats, + GST'],
  ['a price with GST', { gstIncluded: true }, '₹8,500 /month', 'Per seat, GST included'],
  ['an office', OFFICE, '₹40,000 /month', 'Office for 4, + GST'],
  ['a smaller office', { ...OFFICE, teamTotalInr: null }, '₹40,000 /month', 'Largest office seats 4, + GST'],
  ['a virtual office', { isPerSeat: false, priceInr: 900 }, '₹900 /month', 'Business address, + GST'],
])('words the price of %s', (_description, option, expectedAmount, expectedBasis) => {
  const space = buildSpace({ planOptions: [buildPlanOption(option)] });

  render(<SpacePrice space={space} plan="monthly" />);

  expect(screen.root).toHaveTextContent(expectedAmount + expectedBasis);
});

it('replaces the price of a paused space', () => {
  render(<SpacePrice space={buildSpace({ status: 'paused' })} plan="monthly" />);

  expect(screen.root).toHaveTextContent('Not currently available');
});

it('names the plan that a space does not offer', () => {
  render(<SpacePrice space={buildSpace({ matchedOption: null })} plan="day" />);

  expect(screen.root).toHaveTextContent('No day plan');
});
