import {
  mdiAccountOutline,
  mdiBellOutline,
  mdiCancel,
  mdiDeleteOutline,
  mdiLockOutline,
  mdiMessageTextOutline,
  mdiShieldOutline,
} from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { useFormat } from '@/hooks/format';
import { useAccountText } from '@/locales/account';
import { useReportText } from '@/locales/reports';
import { useProfile } from '@/store/session';

/** The settings that belong to the signed-in account. */
export function AccountPanels(): ReactElement | null {
  const t = useAccountText();
  const reportText = useReportText();
  const format = useFormat();
  const profile = useProfile();
  if (!profile) return null;
  const { bannedUntil, banReason } = profile;
  return (
    <>
      {bannedUntil && new Date(bannedUntil) > new Date() && (
        <Notice
          accent="amber"
          message={t('banned', { until: format.dateTime(bannedUntil), reason: banReason ?? '' })}
        />
      )}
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
          <ListRow
            icon={mdiShieldOutline}
            title={t('moderation')}
            onPress={() => router.push('/moderation')}
          />
        )}
        <ListRow
          icon={mdiMessageTextOutline}
          title={t('feedback')}
          onPress={() => router.push('/settings/feedback')}
        />
        <ListRow
          icon={mdiLockOutline}
          title={t('changePassword')}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          danger
          icon={mdiDeleteOutline}
          title={t('delete')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </Panel>
    </>
  );
}
