import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { Notice } from '@/components/ui/Notice';

interface OpenEnquiryNoticeProps {
  space: Schema<'SpaceDetail'>;
  planOptionId: string;
}

export function OpenEnquiryNotice({ space, planOptionId }: OpenEnquiryNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEnquiry = space.viewer?.openEnquiries.find((enquiry) => enquiry.planOptionId === planOptionId);

  if (!openEnquiry) return null;
  return (
    <Notice
      icon="chatbubbles-outline"
      message={t('enquiry.form.openEnquiry')}
      action={{
        label: t('enquiry.form.viewOpenEnquiry'),
        onPress: () => navigation.navigate('EnquiryThread', { enquiryId: openEnquiry.id }),
      }}
    />
  );
}
