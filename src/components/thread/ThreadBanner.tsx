import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import type { InlineButtonProps } from '@/components/ui/InlineButton';
import { Notice } from '@/components/ui/Notice';
import { useDismissReply } from '@/hooks/enquiries/useEnquiry';
import { useOpenSimilarSpaces } from '@/hooks/search/useOpenSimilarSpaces';
import { showErrorToast } from '@/store/toast.store';
import { formatReplyDue } from '@/utils/enquiries/enquiryLabels';

const REPLY_TONES = {
  seeker: { due: 'brand', overdue: 'warning' },
  operator: { due: 'warning', overdue: 'danger' },
} as const;

/** The thread's next step: an awaited reply, or an invitation to review. */
export function ThreadBanner({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissMutation = useDismissReply(enquiry.id);
  const openSimilarSpaces = useOpenSimilarSpaces(enquiry);

  const { viewerRole, isOverdue, allowedActions } = enquiry;
  const replyDue = formatReplyDue(enquiry);

  function dismissReply(): void {
    dismissMutation.mutate(undefined, { onError: showErrorToast });
  }

  function getReplyAction(): InlineButtonProps | undefined {
    if (allowedActions.canDismissReply) return { label: t('thread.dismissReply'), onPress: dismissReply };
    if (viewerRole === 'operator' || !isOverdue) return undefined;
    return { label: t('thread.similarSpaces'), onPress: openSimilarSpaces };
  }

  if (replyDue !== null) {
    const tone = REPLY_TONES[viewerRole][isOverdue ? 'overdue' : 'due'];
    return (
      <Notice variant="banner" tone={tone} icon="time-outline" message={replyDue} action={getReplyAction()} />
    );
  }
  if (enquiry.status !== 'closed' || !allowedActions.canReview) return null;
  return (
    <Notice
      variant="banner"
      icon="star-outline"
      message={t('thread.reviewInvitation')}
      action={{
        label: t('review.write'),
        onPress: () => navigation.navigate('ReviewForm', { spaceId: enquiry.space.id }),
      }}
    />
  );
}
