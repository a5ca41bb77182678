import { buildIdentity, buildUser } from './auth';
import { addEnquiry, addMessage, buildActions, NO_REPLY_DUE } from './enquiries';
import type { MockRecords } from './index';

export const MOCK_OPERATOR_EMAIL = 'operator@example.com';

/** One enquiry in each status, and one for an operator's inbox. Tests arrange their own. */
export function addSampleEnquiries(records: MockRecords): void {
  const [firstSpace, secondSpace, thirdSpace] = records.spaces;

  const expiredEnquiry = addEnquiry(records, {
    ...NO_REPLY_DUE,
    space: thirdSpace,
    status: 'expired',
    allowedActions: buildActions({ canEnquireAgain: true }),
  });
  addMessage(records, expiredEnquiry, { kind: 'expired', senderRole: null, body: '' });

  const closedEnquiry = addEnquiry(records, {
    ...NO_REPLY_DUE,
    space: secondSpace,
    status: 'closed',
    allowedActions: buildActions({ canSend: true }),
  });
  addMessage(records, closedEnquiry, { kind: 'closed', body: 'Our plans changed.' });

  addEnquiry(records, { space: secondSpace });

  const reply = { senderRole: 'operator', body: 'Yes, in a bay by the window.' } as const;
  const repliedEnquiry = addEnquiry(records, {
    ...NO_REPLY_DUE,
    space: firstSpace,
    status: 'replied',
    lastMessage: reply,
    unreadCount: 1,
    counterpartReadSequence: 2,
  });
  addMessage(records, repliedEnquiry, reply);

  records.users.push(buildUser({ role: 'operator', identities: [buildIdentity(MOCK_OPERATOR_EMAIL)] }));
  addEnquiry(records, { space: firstSpace, viewerRole: 'operator', contactName: 'Kabir Shah' });
}
