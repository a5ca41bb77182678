import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { EnquiryFilter } from '@/hooks/enquiries/useEnquiries';

const ICONS = {
  seeker: { icon: 'chatbubbles', badgeIcon: 'add' },
  operator: { icon: 'file-tray', badgeIcon: 'notifications-outline' },
  needsReply: { icon: 'file-tray', badgeIcon: 'checkmark' },
  filtered: { icon: 'chatbubbles', badgeIcon: 'search' },
} as const;

interface EmptyEnquiryListProps {
  filter: EnquiryFilter;
  onClearFilter: () => void;
}

function getVariant({ role, status, spaceId }: EnquiryFilter): keyof typeof ICONS {
  if (status === 'needsReply') return 'needsReply';
  return status === 'all' && spaceId === undefined ? role : 'filtered';
}

export function EmptyEnquiryList({ filter, onClearFilter }: EmptyEnquiryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const variant = getVariant(filter);
  const showAllAction = { label: t('enquiry.list.empty.showAll'), onPress: onClearFilter };
  const actions = {
    seeker: { label: t('enquiry.list.empty.findSpace'), onPress: (): void => navigation.navigate('Results') },
    operator: undefined,
    needsReply: showAllAction,
    filtered: showAllAction,
  };

  return (
    <EmptyState
      {...ICONS[variant]}
      title={t(`enquiry.list.empty.${variant}.title`)}
      message={t(`enquiry.list.empty.${variant}.message`)}
      primaryAction={actions[variant]}
    />
  );
}
