import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCommonText } from '@/locales/common';

export default function WeatherScreen(): ReactElement {
  const t = useCommonText();
  return <Screen header={<TabHeader title={t('weather')} />} />;
}
