import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/format';
import { useReportText } from '@/locales/reports';
import { useProfile } from '@/store/session';

/** What a moderator has done to the signed-in account, and why. */
export function AccountNotices(): ReactElement | null {
  const t = useReportText();
  const format = useFormat();
  const profile = useProfile();
  if (!profile) return null;
  const { bannedUntil, banReason, profileResetReason } = profile;
  return (
    <>
      {bannedUntil && new Date(bannedUntil) > new Date() && (
        <Notice
          accent="amber"
          message={t('banned', { until: format.dateTime(bannedUntil), reason: banReason ?? '' })}
        />
      )}
      {profileResetReason ? (
        <Notice accent="amber" message={t('profileReset', { reason: profileResetReason })} />
      ) : null}
    </>
  );
}
