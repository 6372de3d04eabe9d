import type { ReactElement } from 'react';
import { AccountMenu } from '@/components/catches/AccountMenu';
import { Logbook } from '@/components/catches/Logbook';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCatchText } from '@/locales/catches';
import { useCommonText } from '@/locales/common';
import { useProfile } from '@/store/session';

export default function LogbookScreen(): ReactElement {
  const t = useCatchText();
  const title = useCommonText()('logbook');
  const profile = useProfile();
  return (
    <Screen
      scroll={!profile}
      header={<TabHeader title={title} count={profile?.catchCount} right={<AccountMenu />} />}
    >
      <RequireAccount message={t('signInMessage')}>
        {profile && <Logbook accountId={profile.id} />}
      </RequireAccount>
    </Screen>
  );
}
