import type { ReactElement } from 'react';
import { PasswordForm } from '@/components/settings/PasswordForm';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAccountText } from '@/locales/account';

export default function PasswordScreen(): ReactElement {
  const t = useAccountText();
  return (
    <Screen header={<StackHeader title={t('changePassword')} />}>
      <RequireAccount>
        <PasswordForm />
      </RequireAccount>
    </Screen>
  );
}
