import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/notification/useNotificationPermission';

export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-outline"
      message={t('notification.prompt')}
      action={{ label: t('notification.turnOn'), onPress: enableNotifications }}
    />
  );
}
