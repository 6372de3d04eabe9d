import { notificationTypes, type NotificationType } from '@petri/contract/notifications';
import type { ReactElement } from 'react';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useNotificationSettings, useTypeSwitch } from '@/hooks/notifications';
import { useNotificationText } from '@/locales/notifications';

function TypeToggle({ type, enabled }: { type: NotificationType; enabled: boolean }): ReactElement {
  const t = useNotificationText();
  const { mutate, isPending, variables } = useTypeSwitch(type);
  return <Toggle label={t(`${type}Toggle`)} value={isPending ? variables : enabled} onChange={mutate} />;
}

export function NotificationToggles(): ReactElement {
  const t = useNotificationText();
  return (
    <QueryView query={useNotificationSettings()}>
      {(settings) => (
        <>
          <Panel rows>
            {notificationTypes.map((type) => (
              <TypeToggle key={type} type={type} enabled={settings[type]} />
            ))}
          </Panel>
          <Text variant="small" color="muted">
            {t('whileOpen')}
          </Text>
        </>
      )}
    </QueryView>
  );
}
