import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useOpenSimilarSpaces } from '@/hooks/search/useOpenSimilarSpaces';
import { useDraft } from '@/store/draft.store';
import { getCounterpartName } from '@/utils/enquiries/enquiryLabels';

function getReadOnlyReason(
  enquiry: Schema<'Enquiry'>,
): 'seekerDeleted' | 'expired' | 'unavailable' | 'closed' {
  if (enquiry.isSeekerDeleted) return 'seekerDeleted';
  if (enquiry.status === 'expired') return 'expired';
  return enquiry.viewerRole === 'seeker' ? 'unavailable' : 'closed';
}

/** Replaces the composer in a thread that takes no message. */
export function ReadOnlyThreadBar({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSimilarSpaces = useOpenSimilarSpaces(enquiry);
  const draft = useDraft(enquiry.id).trim();

  function openPrefilledForm(): void {
    navigation.navigate('EnquiryForm', { spaceId: enquiry.space.id, previousEnquiryId: enquiry.id });
  }

  return (
    <BottomBar>
      {draft !== '' && (
        <Card variant="outlined">
          <Typography variant="caption" color="textSecondary">
            {t('thread.readOnly.draft')}
          </Typography>
          <Typography variant="small" numberOfLines={3} selectable>
            {draft}
          </Typography>
        </Card>
      )}
      <Typography variant="small" color="textSecondary" align="center">
        {t(`thread.readOnly.${getReadOnlyReason(enquiry)}`, { name: getCounterpartName(enquiry) })}
      </Typography>
      {enquiry.allowedActions.canEnquireAgain && (
        <Button label={t('thread.enquireAgain')} onPress={openPrefilledForm} />
      )}
      {enquiry.viewerRole === 'seeker' && (
        <Button label={t('thread.similarSpaces')} variant="outline" onPress={openSimilarSpaces} />
      )}
    </BottomBar>
  );
}
