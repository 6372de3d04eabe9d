import type { ReactElement } from 'react';
import { DeleteAccountForm } from '@/components/settings/DeleteAccountForm';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAccountText } from '@/locales/account';

export default function DeleteAccountScreen(): ReactElement {
  const t = useAccountText();
  return (
    <Screen header={<StackHeader title={t('delete')} />}>
      <RequireAccount>
        <DeleteAccountForm />
      </RequireAccount>
    </Screen>
  );
}
