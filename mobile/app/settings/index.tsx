import { mdiCrownOutline } from '@mdi/js';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountPanels } from '@/components/settings/AccountPanels';
import { DevicePanels } from '@/components/settings/DevicePanels';
import { SessionButton } from '@/components/settings/SessionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useSettingsText } from '@/locales/settings';

export default function SettingsScreen(): ReactElement {
  const t = useSettingsText();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <AccountPanels />
      <DevicePanels />
      <Panel rows>
        <ListRow icon={mdiCrownOutline} title={t('pro')} onPress={() => router.push('/pro')} />
      </Panel>
      <SessionButton />
      <Text variant="caption" color="muted" centered>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
