import type { Plan, SpaceType } from '../../src/db/schema.js';

interface Range {
  min: number;
  max: number;
}

export interface OptionTemplate {
  plan: Plan;
  label: string;
  seats: number;
  seatPriceInr: Range;
  /** The share of spaces that offer the option. */
  probability: number;
}

interface SpaceProfile {
  capacity: Range;
  coverImages: string[];
  options: OptionTemplate[];
}

function buildOption(
  plan: Plan,
  label: string,
  seats: number,
  [min, max]: [number, number],
  probability: number,
): OptionTemplate {
  return { plan, label, seats, seatPriceInr: { min, max }, probability };
}

export const SPACE_PROFILES: Record<SpaceType, SpaceProfile> = {
  coworking: {
    capacity: { min: 30, max: 240 },
    coverImages: [
      'open-plan-01',
      'open-plan-02',
      'open-plan-03',
      'open-plan-04',
      'open-plan-05',
      'open-plan-06',
    ],
    options: [
      buildOption('monthly', 'Dedicated desk', 1, [5500, 15_000], 1),
      buildOption('monthly', '8-desk team bay', 8, [5200, 14_000], 0.6),
      buildOption('day', 'Day pass', 1, [350, 1000], 0.75),
    ],
  },
  hot_desk: {
    capacity: { min: 4, max: 60 },
    coverImages: ['hot-desk-01', 'hot-desk-02', 'hot-desk-03', 'cafe-01', 'lounge-03'],
    options: [
      buildOption('day', 'Day pass', 1, [250, 800], 1),
      buildOption('monthly', 'Flexi desk', 1, [4000, 10_000], 0.6),
    ],
  },
  private_office: {
    capacity: { min: 10, max: 60 },
    coverImages: [
      'private-cabin-01',
      'private-cabin-02',
      'private-cabin-03',
      'private-cabin-04',
      'private-cabin-05',
    ],
    options: [
      buildOption('monthly', '2-seat cabin', 2, [6500, 20_000], 0.4),
      buildOption('monthly', '4-seat cabin', 4, [5700, 19_000], 1),
      buildOption('monthly', '6-seat cabin', 6, [5600, 18_000], 0.75),
      buildOption('monthly', '10-seat cabin', 10, [5500, 17_000], 0.45),
      buildOption('day', '4-seat day cabin', 4, [500, 1200], 0.35),
    ],
  },
  managed_office: {
    capacity: { min: 60, max: 500 },
    coverImages: ['managed-office-01', 'managed-office-02', 'meeting-room-01', 'meeting-room-02'],
    options: [
      buildOption('monthly', 'Managed seat', 1, [8000, 20_000], 0.7),
      buildOption('monthly', '25-seat suite', 25, [7400, 18_500], 1),
      buildOption('monthly', '60-seat floor', 60, [6800, 17_000], 0.6),
    ],
  },
  virtual_office: {
    capacity: { min: 1, max: 1 },
    coverImages: ['reception-01', 'reception-02', 'lounge-01', 'lounge-02'],
    options: [
      buildOption('monthly', 'Business address', 1, [600, 1400], 1),
      buildOption('monthly', 'Address for GST registration', 1, [1100, 2000], 0.85),
      buildOption('monthly', 'Address for company registration', 1, [1500, 2600], 0.6),
    ],
  },
};
