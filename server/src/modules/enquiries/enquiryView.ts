import type { EnquiryStatus, UserRole } from '../../db/schema.js';
import { getCardPhotoUrl } from '../photos/photo.urls.js';
import type { Enquiry } from './enquiry.schemas.js';
import { getCurrentStatus, isActionAllowed, OPEN_STATUSES } from './enquiryStatus.js';
import type { EnquiryRow } from './enquiryView.repository.js';
import { getCounterpartRole, getParticipantRole } from './participants.js';

function getAllowedActions(
  row: EnquiryRow,
  status: EnquiryStatus,
  role: UserRole,
): Enquiry['allowedActions'] {
  const isOpen = OPEN_STATUSES.includes(status);
  const hasFirstReply = row.firstReplyAt !== null;
  const isSpaceLive = row.space.status === 'live';
  return {
    canSend: isActionAllowed(status, `${role}Message`) && (isOpen || isSpaceLive),
    canClose: isOpen,
    canDismissReply: role === 'operator' && hasFirstReply && row.replyDueDate !== null,
    canReview: role === 'seeker' && hasFirstReply && row.canReviewSpace,
    canEnquireAgain: role === 'seeker' && status === 'expired' && isSpaceLive,
  };
}

/** The enquiry as its participant `viewerId` sees it at `now`. */
export function buildEnquiryView(row: EnquiryRow, viewerId: string, now: Date): Enquiry {
  const viewerRole = getParticipantRole(row, viewerId);
  const status = getCurrentStatus(row, now);
  const readSequence = row[`${viewerRole}ReadSequence`];
  const replyDueDate = status === 'expired' ? null : row.replyDueDate;
  const { space } = row;
  return {
    id: row.id,
    viewerRole,
    seekerId: row.seekerId,
    isSeekerDeleted: row.seekerId === null,
    spaceId: row.spaceId,
    space: { ...space, cardPhotoUrl: space.cardPhotoUrl && getCardPhotoUrl(space.cardPhotoUrl) },
    planOptionId: row.planOptionId,
    planOption: {
      label: row.optionLabel,
      seats: row.optionSeats,
      priceInr: row.optionPriceInr,
      gstIncluded: row.optionGstIncluded,
    },
    plan: row.plan,
    teamSize: row.teamSize,
    startDate: row.startDate,
    duration: row.duration,
    estimatedTotalInr: row.estimatedTotalInr,
    message: row.message,
    contactName: row.contactName,
    contactPhone: row.contactPhone,
    status,
    createdAt: row.createdAt,
    firstReplyAt: row.firstReplyAt,
    lastActivityAt: row.lastActivityAt,
    lastMessage: row.lastMessage,
    lastSequence: row.lastSequence,
    readSequence,
    counterpartReadSequence: row[`${getCounterpartRole(viewerRole)}ReadSequence`],
    unreadCount: row.lastSequence - readSequence,
    needsReply: replyDueDate !== null,
    replyDueDate,
    isOverdue: row.isOverdue,
    allowedActions: getAllowedActions(row, status, viewerRole),
  };
}
