import { mdiBellOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadCount } from '@/hooks/notifications';
import { useNotificationText } from '@/locales/notifications';

export function NotificationBell(): ReactElement {
  const t = useNotificationText();
  const count = useUnreadCount();
  return (
    <IconButton
      variant="panel"
      icon={mdiBellOutline}
      label={count > 0 ? t('titleUnread', { count }) : t('title')}
      badge={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
