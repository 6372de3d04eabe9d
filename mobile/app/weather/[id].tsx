import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SaveWaterButton } from '@/components/waters/SaveWaterButton';
import { WaterWeather } from '@/components/weather/WaterWeather';
import { useIsPro } from '@/hooks/pro';
import { useWater } from '@/hooks/waters';
import { refreshWeather } from '@/hooks/weather';
import { useCommonText } from '@/locales/common';

export default function WaterWeatherScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: water } = useWater(id);
  const isPro = useIsPro();
  const t = useCommonText();
  return (
    <Screen
      header={
        <StackHeader
          title={water?.name ?? t('weather')}
          right={water && isPro && <SaveWaterButton water={water} />}
        />
      }
      onRefresh={isPro ? refreshWeather : undefined}
    >
      <WaterWeather waterId={id} />
    </Screen>
  );
}
