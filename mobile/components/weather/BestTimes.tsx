import { hourMs } from '@petri/contract/berlinTime';
import { bestWindows, type BiteWindow, type ScoredHour } from '@petri/contract/catchForecast';
import type { WeatherHour } from '@petri/contract/weather';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useWeatherText } from '@/locales/weather';
import { scoreAccent } from './ScoreMeter';
import { useWording } from './wording';

interface Props {
  scores: readonly ScoredHour[];
  hours: readonly WeatherHour[];
  now: number;
}

export function BestTimes({ scores, hours, now }: Props): ReactElement {
  const t = useWeatherText();
  const { span, withUnit } = useWording(now);
  const windows = bestWindows(scores);

  /** Mean temperature, strongest wind and all rain, each only if every hour of the window has it. */
  function conditions({ from, until }: BiteWindow): string {
    const length = (Date.parse(until) - Date.parse(from)) / hourMs;
    const inside = hours.filter(({ time }) => time >= from && time < until);
    const say = (field: 'tempC' | 'windMs' | 'precipMm', text: (values: number[]) => string): string[] => {
      const values = inside.flatMap((hour) => hour[field] ?? []);
      return values.length === length ? [text(values)] : [];
    };
    const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
    return [
      ...say('tempC', (values) => withUnit('temperature', sum(values) / length)),
      ...say('windMs', (values) => withUnit('wind', Math.max(...values))),
      ...say('precipMm', (values) => (sum(values) > 0 ? withUnit('precipitation', sum(values)) : t('dry'))),
    ].join(' · ');
  }

  return (
    <Panel label={t('bestWindows')} rows={windows.length > 0}>
      {windows.length === 0 && <Text color="muted">{t('noWindow')}</Text>}
      {windows.map((window) => (
        <ListRow
          key={window.from}
          title={span(window)}
          subtitle={conditions(window)}
          right={
            <Text variant="figure" color={scoreAccent(window.peak)}>
              {window.peak}
            </Text>
          }
        />
      ))}
    </Panel>
  );
}
