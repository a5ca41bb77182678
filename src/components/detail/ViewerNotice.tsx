import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { Notice } from '@/components/ui/Notice';

/** The signed-in user's relation to the space, if there is one. */
export function ViewerNotice({ viewer }: { viewer: Schema<'SpaceViewer'> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openEnquiry] = viewer.openEnquiries;

  if (viewer.isOwnSpace)
    return <Notice tone="info" icon="business-outline" message={t('space.notices.ownSpace')} />;
  if (!openEnquiry) return null;
  return (
    <Notice
      tone="info"
      icon="chatbubbles-outline"
      message={t('space.notices.openEnquiry')}
      action={{
        label: t('space.view'),
        accessibilityLabel: t('space.viewOpenEnquiry'),
        onPress: () => navigation.navigate('EnquiryThread', { enquiryId: openEnquiry.id }),
      }}
    />
  );
}
