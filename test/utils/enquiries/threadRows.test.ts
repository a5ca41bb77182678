import type { Schema } from '@/api/types';
import { buildThreadRows, type ThreadContent } from '@/utils/enquiries/threadRows';

import { buildMessage } from '../../../dev/mock-api/records/enquiries';

function buildRows(entries: Partial<Schema<'EnquiryMessage'>>[], overrides: Partial<ThreadContent> = {}) {
  return buildThreadRows({
    enquiry: { viewerRole: 'seeker', counterpartReadSequence: 0 },
    messages: entries.map((entry, index) => buildMessage({ sequence: index + 1, ...entry })),
    pendingMessages: [],
    unreadRange: { after: 0, through: 0 },
    ...overrides,
  });
}

describe('buildThreadRows', () => {
  it('starts a new day at midnight in India', () => {
    const rows = buildRows([{ createdAt: '2027-01-08T18:29:00Z' }, { createdAt: '2027-01-08T18:30:00Z' }]);

    expect(rows.filter(({ type }) => type === 'day')).toMatchObject([
      { date: '2027-01-08' },
      { date: '2027-01-09' },
    ]);
  });

  it('puts the unread divider before the first unread message', () => {
    const reply = { senderRole: 'operator' } as const;

    const rows = buildRows([{}, reply, reply], { unreadRange: { after: 1, through: 3 } });

    expect(rows[2]).toMatchObject({ type: 'unread', count: 2 });
  });

  it('omits the unread divider when only the first message is unread', () => {
    const rows = buildRows([{}], {
      enquiry: { viewerRole: 'operator', counterpartReadSequence: 1 },
      unreadRange: { after: 0, through: 1 },
    });

    expect(rows.map(({ type }) => type)).toEqual(['day', 'message']);
  });

  it('omits the unread divider until the first unread message has loaded', () => {
    const replies = [3, 4].map((sequence) => ({ sequence, senderRole: 'operator' }) as const);

    const rows = buildRows(replies, { unreadRange: { after: 1, through: 4 } });

    expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'message']);
  });

  it('marks only the last read message as seen', () => {
    const rows = buildRows([{}, {}, {}], { enquiry: { viewerRole: 'seeker', counterpartReadSequence: 2 } });

    expect(rows.slice(1)).toMatchObject([{ isSeen: false }, { isSeen: true }, { isSeen: false }]);
  });

  it.each([
    ['from the same sender a minute later', { createdAt: '2027-01-08T04:12:00Z' }, false],
    ['from the same sender an hour later', { createdAt: '2027-01-08T05:11:00Z' }, true],
    ['from the other side', { senderRole: 'operator' }, true],
    ['a status event', { kind: 'closed' }, true],
  ] as const)('sets showsTime when the next entry is %s', (_description, nextEntry, showsTime) => {
    const rows = buildRows([{ createdAt: '2027-01-08T04:11:00Z' }, nextEntry]);

    expect(rows[1]).toMatchObject({ showsTime });
  });
});
