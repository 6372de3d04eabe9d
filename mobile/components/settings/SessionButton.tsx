import { mdiLogin, mdiLogout } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { signOut } from '@/hooks/account';
import { useCommonText } from '@/locales/common';
import { useSettingsText } from '@/locales/settings';
import { openSignIn } from '@/services/navigation';
import { useWaitingCount } from '@/store/drafts';
import { confirm } from '@/store/overlays';
import { useAccountId } from '@/store/session';

export function SessionButton(): ReactElement {
  const t = useSettingsText();
  const common = useCommonText();
  const signedIn = useAccountId() !== null;
  const waiting = useWaitingCount();

  async function leave(): Promise<void> {
    const warning = {
      title: t('draftsWait', { count: waiting }),
      message: t('draftsWaitHint'),
      confirmLabel: t('signOut'),
    };
    if (waiting > 0 && !(await confirm(warning))) return;
    await signOut();
    router.dismissTo('/waters');
  }

  return signedIn ? (
    <Button variant="danger" icon={mdiLogout} label={t('signOut')} onPress={leave} />
  ) : (
    <Button icon={mdiLogin} label={common('signIn')} onPress={openSignIn} />
  );
}
