import { mdiCogOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NotificationList } from '@/components/notifications/NotificationList';
import { IconButton } from '@/components/ui/IconButton';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useNotificationText } from '@/locales/notifications';

export default function NotificationsScreen(): ReactElement {
  const t = useNotificationText();
  const settings = (
    <IconButton
      icon={mdiCogOutline}
      label={t('settings')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
  return (
    <Screen scroll={false} header={<StackHeader title={t('title')} right={settings} />}>
      <RequireAccount>
        <NotificationList />
      </RequireAccount>
    </Screen>
  );
}
