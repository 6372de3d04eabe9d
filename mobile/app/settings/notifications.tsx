import type { ReactElement } from 'react';
import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useNotificationText } from '@/locales/notifications';

export default function NotificationSettingsScreen(): ReactElement {
  const t = useNotificationText();
  return (
    <Screen header={<StackHeader title={t('settings')} />}>
      <RequireAccount>
        <NotificationToggles />
      </RequireAccount>
    </Screen>
  );
}
