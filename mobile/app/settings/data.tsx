import type { ReactElement } from 'react';
import { OwnDataDownload } from '@/components/settings/OwnDataDownload';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAccountText } from '@/locales/account';

export default function OwnDataScreen(): ReactElement {
  const t = useAccountText();
  return (
    <Screen header={<StackHeader title={t('ownData')} />}>
      <RequireAccount>
        <OwnDataDownload />
      </RequireAccount>
    </Screen>
  );
}
