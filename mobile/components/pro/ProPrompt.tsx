import { mdiWaves, mdiWeatherPartlyCloudy } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormat } from '@/hooks/format';
import { useProPromptText } from '@/locales/proPrompt';
import { useProfile } from '@/store/session';

const icons = { weather: mdiWeatherPartlyCloudy, levels: mdiWaves };

/** Stands in for a Pro feature and leads to the Pro overview. */
export function ProPrompt({ feature }: { feature: keyof typeof icons }): ReactElement {
  const t = useProPromptText();
  const format = useFormat();
  const ended = useProfile()?.proUntil;
  return (
    <EmptyState
      icon={icons[feature]}
      title={t(`${feature}Title`)}
      message={ended ? t('ended', { date: format.date(ended) }) : t(`${feature}Message`)}
      action={{ label: t('open'), onPress: () => router.push('/pro') }}
    />
  );
}
