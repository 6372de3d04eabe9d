import type { ReactElement } from 'react';
import { YearList } from '@/components/statistics/YearList';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStatisticsText } from '@/locales/statistics';

export default function YearListScreen(): ReactElement {
  const t = useStatisticsText();
  return (
    <Screen header={<StackHeader title={t('yearList')} />}>
      <RequireAccount>
        <YearList />
      </RequireAccount>
    </Screen>
  );
}
