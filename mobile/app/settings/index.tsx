import { mdiCrownOutline, mdiMessageTextOutline } from '@mdi/js';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { AccountNotices } from '@/components/moderation/AccountNotices';
import { AccountPanel, ProfilePanel } from '@/components/settings/AccountPanels';
import { DevicePanels } from '@/components/settings/DevicePanels';
import { SessionButton } from '@/components/settings/SessionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useAccountText } from '@/locales/account';
import { useSettingsText } from '@/locales/settings';
import { useProfile } from '@/store/session';

export default function SettingsScreen(): ReactElement {
  const t = useSettingsText();
  const accountText = useAccountText();
  const profile = useProfile();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <AccountNotices />
      {profile && <ProfilePanel profile={profile} />}
      <DevicePanels />
      <Panel rows>
        <ListRow icon={mdiCrownOutline} title={t('pro')} onPress={() => router.push('/pro')} />
        {profile && (
          <ListRow
            icon={mdiMessageTextOutline}
            title={accountText('feedback')}
            onPress={() => router.push('/settings/feedback')}
          />
        )}
      </Panel>
      {profile && <AccountPanel profile={profile} />}
      <SessionButton />
      <LegalLinks />
      <Text variant="caption" color="muted" centered>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
