import type { ReactElement } from 'react';
import { PasswordForm } from '@/components/settings/PasswordForm';
import { Notice } from '@/components/ui/Notice';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAccountText } from '@/locales/account';
import { useProfile } from '@/store/session';

export default function PasswordScreen(): ReactElement {
  const t = useAccountText();
  const hasPassword = useProfile()?.hasPassword;
  return (
    <Screen header={<StackHeader title={t('changePassword')} />}>
      <RequireAccount>{hasPassword ? <PasswordForm /> : <Notice message={t('noPassword')} />}</RequireAccount>
    </Screen>
  );
}
