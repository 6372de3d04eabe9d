import { hourMs } from '@petri/contract/berlinTime';
import type { WeatherAtWater } from '@petri/contract/weather';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnSurface } from '@/components/charts/ColumnSurface';
import { Stepper } from '@/components/charts/Stepper';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useWeatherText } from '@/locales/weather';
import { ChartLane, percent } from './ChartLane';
import { lightSpans } from './daylight';
import { WindArrow } from './symbols';
import { TimeAxis } from './TimeAxis';
import { noValue } from './weatherUnits';
import { hourFields, hourQuantities, useWording, type HourQuantity } from './wording';

interface Props {
  weather: WeatherAtWater;
  /** One for each hour of the weather. */
  scores?: readonly (number | null)[];
  now: number;
}

/** All quantities on one time axis. Touching it moves a readout through every lane. */
export function HourChart({ weather: { hours, sun }, scores, now }: Props): ReactElement | null {
  const t = useWeatherText();
  const { amount, withUnit, reading, moment } = useWording(now);
  const [chosenTime, setChosenTime] = useState<string>();
  const lanes = useMemo(
    () =>
      hourQuantities.map((quantity) => ({
        quantity,
        values: hours.map((hour) => hour[hourFields[quantity]]),
      })),
    [hours],
  );
  const selected = Math.max(
    0,
    hours.findIndex(({ time }) => time === chosenTime),
  );
  const hour = hours[selected];
  if (!hour) return null;

  const start = Date.parse(hour.time) - selected * hourMs;
  const shared = { selected, shading: lightSpans(start, start + hours.length * hourMs, sun) };
  const select = (index: number): void => setChosenTime(hours[index]?.time);
  const step = (to: number): number | undefined => (to in hours ? to : undefined);

  function rangeOf(quantity: HourQuantity, values: (number | null)[]): string {
    const known = values.filter((value) => value !== null);
    if (known.length === 0) return '';
    const [lowest, highest] = [Math.min(...known), Math.max(...known)];
    const top = withUnit(quantity, highest);
    return amount(quantity, lowest) === amount(quantity, highest)
      ? top
      : `${amount(quantity, lowest)} … ${top}`;
  }

  return (
    <Panel label={t('chart')}>
      <Stepper
        back={{ label: t('earlier'), to: step(selected - 1) }}
        forward={{ label: t('later'), to: step(selected + 1) }}
        onStep={select}
      >
        <Text role="status" variant="figure" centered>
          {moment(hour.time)}
        </Text>
      </Stepper>
      <View style={styles.lanes}>
        <TimeAxis hours={hours} />
        {scores && (
          <ChartLane
            {...shared}
            lane="score"
            name={t('forecast')}
            range=""
            values={scores}
            readout={`${scores[selected] ?? noValue} / 100`}
          />
        )}
        {lanes.map(({ quantity, values }) => (
          <ChartLane
            {...shared}
            key={quantity}
            lane={quantity}
            name={t(quantity)}
            values={values}
            range={rangeOf(quantity, values)}
            readout={reading(quantity, hour)}
          >
            {quantity === 'wind' && (
              <View style={styles.arrows}>
                {hours.map(
                  (each, index) =>
                    index % 3 === 1 && (
                      <View
                        key={each.time}
                        style={[styles.arrow, { left: percent((index + 0.5) / hours.length) }]}
                      >
                        <WindArrow hour={each} />
                      </View>
                    ),
                )}
              </View>
            )}
          </ChartLane>
        ))}
        <TimeAxis hours={hours} />
        <ColumnSurface columns={hours.length} onTouch={select} />
      </View>
      <Text variant="caption" color="muted">
        {t('chartHint')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  lanes: { gap: space.sm },
  arrows: { height: space.md },
  arrow: { position: 'absolute', marginLeft: -6 },
});
