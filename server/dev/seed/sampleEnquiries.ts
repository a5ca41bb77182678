import type { UserRole } from '../../src/db/schema.js';

type SampleStep = { hoursAgo: number; role: UserRole } & ({ message: string } | { closeReason: string });

export interface SampleEnquiry {
  /** Absent for the test seeker's own enquiries. */
  seekerName?: string;
  spaceIndex: number;
  optionLabel: string;
  teamSize: number;
  duration: number;
  hoursAgo: number;
  message: string;
  steps: SampleStep[];
}

export const SAMPLE_ENQUIRIES: SampleEnquiry[] = [
  {
    spaceIndex: 2,
    optionLabel: 'Day pass',
    teamSize: 1,
    duration: 5,
    hoursAgo: 620,
    message: 'I am in town for a project. Is there a quiet corner for calls?',
    steps: [
      {
        hoursAgo: 617,
        role: 'operator',
        message: 'Yes, the mezzanine is a quiet zone. Come in any time after 9.',
      },
      { hoursAgo: 480, role: 'seeker', closeReason: 'All set, thank you!' },
    ],
  },
  {
    spaceIndex: 3,
    optionLabel: 'Dedicated desk',
    teamSize: 4,
    duration: 12,
    hoursAgo: 400,
    message: 'Do you offer a lower rate for a one-year agreement?',
    steps: [],
  },
  {
    seekerName: 'Sana Khan',
    spaceIndex: 1,
    optionLabel: '4-seat cabin',
    teamSize: 2,
    duration: 6,
    hoursAgo: 150,
    message: 'Is a cabin with a window free?',
    steps: [
      { hoursAgo: 148, role: 'operator', message: 'It is. Would you like to see it on Monday?' },
      { hoursAgo: 147, role: 'seeker', message: 'Monday at 11 works for us.' },
      { hoursAgo: 146, role: 'operator', message: 'See you on Monday!' },
      { hoursAgo: 145, role: 'operator', closeReason: 'Visit booked' },
    ],
  },
  {
    seekerName: 'Kabir Shah',
    spaceIndex: 0,
    optionLabel: 'Dedicated desk',
    teamSize: 25,
    duration: 12,
    hoursAgo: 110,
    message: 'We need a satellite office for sales.',
    steps: [],
  },
  {
    seekerName: 'Dev Patel',
    spaceIndex: 1,
    optionLabel: '4-seat cabin',
    teamSize: 4,
    duration: 3,
    hoursAgo: 30,
    message: 'Can we bring our own monitors?',
    steps: [
      {
        hoursAgo: 28,
        role: 'operator',
        message: 'Of course. The cabin locks, so you can leave them overnight.',
      },
      { hoursAgo: 8, role: 'seeker', message: 'Is the deposit refundable?' },
    ],
  },
  {
    spaceIndex: 1,
    optionLabel: '4-seat cabin',
    teamSize: 4,
    duration: 6,
    hoursAgo: 4,
    message: 'Could we visit this week?',
    steps: [],
  },
  {
    spaceIndex: 0,
    optionLabel: 'Dedicated desk',
    teamSize: 6,
    duration: 3,
    hoursAgo: 3,
    message: 'Can the six desks be together? We have two cars too.',
    steps: [
      {
        hoursAgo: 1,
        role: 'operator',
        message: 'Hello! We have a six-desk bay by the window on the second floor.',
      },
      { hoursAgo: 1, role: 'operator', message: 'Yes, both parking slots are included.' },
    ],
  },
];
