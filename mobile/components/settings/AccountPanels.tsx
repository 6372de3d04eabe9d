import {
  mdiAccountOutline,
  mdiBellOutline,
  mdiCancel,
  mdiDeleteOutline,
  mdiDownloadOutline,
  mdiLockOutline,
  mdiShieldOutline,
} from '@mdi/js';
import type { Profile } from '@petri/contract/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useAccountText } from '@/locales/account';
import { useReportText } from '@/locales/reports';

export function ProfilePanel({ profile }: { profile: Profile }): ReactElement {
  const t = useAccountText();
  const reportText = useReportText();
  return (
    <Panel rows>
      <ListRow icon={mdiAccountOutline} title={t('profile')} onPress={() => router.push('/profile/edit')} />
      <ListRow
        icon={mdiBellOutline}
        title={t('notifications')}
        onPress={() => router.push('/settings/notifications')}
      />
      <ListRow
        icon={mdiCancel}
        title={reportText('blockedTitle')}
        onPress={() => router.push('/settings/blocked')}
      />
      {profile.role === 'moderator' && (
        <ListRow icon={mdiShieldOutline} title={t('moderation')} onPress={() => router.push('/moderation')} />
      )}
    </Panel>
  );
}

export function AccountPanel({ profile }: { profile: Profile }): ReactElement {
  const t = useAccountText();
  return (
    <Panel rows label={t('account')}>
      <ListRow
        left={<Avatar angler={profile} size={36} />}
        title={profile.displayName}
        subtitle={profile.email ?? undefined}
      />
      {profile.hasPassword && (
        <ListRow
          icon={mdiLockOutline}
          title={t('changePassword')}
          onPress={() => router.push('/settings/password')}
        />
      )}
      <ListRow icon={mdiDownloadOutline} title={t('ownData')} onPress={() => router.push('/settings/data')} />
      <ListRow
        danger
        icon={mdiDeleteOutline}
        title={t('delete')}
        onPress={() => router.push('/settings/delete-account')}
      />
    </Panel>
  );
}
