import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { WaterFinder } from '@/components/waters/WaterFinder';
import { useWeatherText } from '@/locales/weather';

export default function AddWaterScreen(): ReactElement {
  const t = useWeatherText();
  return (
    <Screen header={<StackHeader title={t('addWater')} />}>
      <RequireAccount>
        <WaterFinder />
      </RequireAccount>
    </Screen>
  );
}
