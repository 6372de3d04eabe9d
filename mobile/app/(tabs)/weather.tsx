import { mdiPlus } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ProPrompt } from '@/components/pro/ProPrompt';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { MyWatersWeather } from '@/components/weather/MyWatersWeather';
import { useIsPro } from '@/hooks/pro';
import { useCommonText } from '@/locales/common';
import { useWeatherText } from '@/locales/weather';

export default function WeatherScreen(): ReactElement {
  const title = useCommonText()('weather');
  const t = useWeatherText();
  const isPro = useIsPro();
  const add = (
    <IconButton
      variant="solid"
      icon={mdiPlus}
      label={t('addWater')}
      onPress={() => router.push('/weather/add')}
    />
  );
  return (
    <Screen header={<TabHeader title={title} right={isPro && add} />} scroll={!isPro}>
      {isPro ? <MyWatersWeather /> : <ProPrompt feature="weather" />}
    </Screen>
  );
}
