import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountMenu } from '@/components/catches/AccountMenu';
import { Logbook } from '@/components/catches/Logbook';
import { PersonalStatistics } from '@/components/statistics/PersonalStatistics';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCatchText } from '@/locales/catches';
import { useCommonText } from '@/locales/common';
import { useStatisticsText } from '@/locales/statistics';
import { refreshCatchData } from '@/services/drafts/catchChanges';
import { useProfile } from '@/store/session';

const segments = ['catches', 'statistics'] as const;

export default function LogbookScreen(): ReactElement {
  const t = useCatchText();
  const labelOf = useStatisticsText();
  const title = useCommonText()('logbook');
  const profile = useProfile();
  const showsStatistics = useLocalSearchParams().segment === 'statistics';
  const Content = showsStatistics ? PersonalStatistics : Logbook;
  return (
    <Screen
      scroll={!profile || showsStatistics}
      onRefresh={profile ? refreshCatchData : undefined}
      header={
        <>
          <TabHeader title={title} count={profile?.catchCount} right={<AccountMenu />} />
          {profile && (
            <Segments
              gutter
              options={segments.map((value) => ({ value, label: labelOf(value) }))}
              value={showsStatistics ? 'statistics' : 'catches'}
              onChange={(segment) => router.setParams({ segment })}
            />
          )}
        </>
      }
    >
      <RequireAccount message={t('signInMessage')}>
        {profile && <Content accountId={profile.id} />}
      </RequireAccount>
    </Screen>
  );
}
