import { mdiThermometerWater } from '@mdi/js';
import { hourMs } from '@petri/contract/berlinTime';
import { currentLevelHours, type GaugeAverage, type GaugeReading } from '@petri/contract/levels';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { weatherUnits } from '@/components/weather/weatherUnits';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useLevelText } from '@/locales/levels';
import { meanAt } from './levelSeries';

interface Props {
  reading: GaugeReading;
  means: readonly GaugeAverage[];
  now: number;
}

export function NewestLevel({ reading, means, now }: Props): ReactElement {
  const t = useLevelText();
  const format = useFormat();
  const { withUnit } = weatherUnits(useNotation());
  const { gaugeId, measuredAt, levelCm, waterTempC } = reading;
  const isCurrent = now - Date.parse(measuredAt) <= currentLevelHours * hourMs;
  const mean = meanAt(means, measuredAt);
  const difference = Math.round(levelCm - (mean?.meanLevelCm ?? levelCm));
  const time = isCurrent
    ? `${format.day(measuredAt)}, ${format.time(measuredAt)}`
    : format.dateTime(measuredAt);

  return (
    <Panel
      label={t(isCurrent ? 'current' : 'outdated')}
      right={<Tag label={t('gauge', { gauge: gaugeId })} />}
    >
      <View>
        <Text variant="display" color={isCurrent ? 'primary' : 'muted'}>
          {format.number(levelCm)}
          <Text variant="strong" color="muted">
            {' cm'}
          </Text>
        </Text>
        <Text variant="small" color={isCurrent ? 'muted' : 'amber'}>
          {t('measured', { time })}
        </Text>
      </View>
      {mean && (
        <Text>
          {t(difference > 0 ? 'above' : difference < 0 ? 'below' : 'level', {
            value: format.number(Math.abs(difference)),
            month: format.month(mean.month),
          })}
        </Text>
      )}
      {waterTempC !== null && (
        <Row>
          <Icon path={mdiThermometerWater} size={18} color="blue" />
          <Text>{t('temperature', { value: withUnit('waterTemperature', waterTempC) })}</Text>
        </Row>
      )}
    </Panel>
  );
}
