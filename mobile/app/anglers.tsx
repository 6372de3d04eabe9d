import type { ReactElement } from 'react';
import { AnglerSearch } from '@/components/anglers/AnglerSearch';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAnglerText } from '@/locales/anglers';

export default function AnglersScreen(): ReactElement {
  const t = useAnglerText();
  return (
    <Screen scroll={false} header={<StackHeader title={t('find')} />}>
      <RequireAccount>
        <AnglerSearch />
      </RequireAccount>
    </Screen>
  );
}
