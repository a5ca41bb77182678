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
  const isSpaceLive = row.spaceStatus === 'live';
  return {
    canSend: isActionAllowed(status, `${role}Message`) && (isOpen || isSpaceLive),
    canClose: isOpen,
    canDismissReply: role === 'operator' && row.firstReplyAt !== null && row.replyDueDate !== null,
    canReview: role === 'seeker' && row.canSeekerReview,
    canEnquireAgain: role === 'seeker' && status === 'expired' && isSpaceLive,
  };
}

function buildSpaceView(row: EnquiryRow): Enquiry['space'] {
  return {
    id: row.spaceId,
    name: row.spaceName,
    cardPhotoUrl: row.coverPhotoUrl && getCardPhotoUrl(row.coverPhotoUrl),
    locality: row.locality,
    cityId: row.cityId,
    cityName: row.cityName,
    type: row.spaceType,
    status: row.spaceStatus,
    medianReplyHours: row.medianReplyHours,
  };
}

/** The enquiry as its participant `viewerId` sees it at `now`. */
export function buildEnquiryView(row: EnquiryRow, viewerId: string, now: Date): Enquiry {
  const viewerRole = getParticipantRole(row, viewerId);
  const status = getCurrentStatus(row, now);
  const readSequence = row[`${viewerRole}ReadSequence`];
  const replyDueDate = status === 'expired' ? null : row.replyDueDate;
  return {
    id: row.id,
    viewerRole,
    seekerId: row.seekerId,
    isSeekerDeleted: row.seekerId === null,
    spaceId: row.spaceId,
    space: buildSpaceView(row),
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
