import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { hourMs } from '@petri/contract/berlinTime';
import type { WeatherAtWater } from '@petri/contract/weather';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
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
  const width = useRef(1);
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
  const select = (index: number): void =>
    setChosenTime(hours[Math.min(hours.length - 1, Math.max(0, index))]?.time);
  const selectTouched = ({ nativeEvent }: GestureResponderEvent): void =>
    select(Math.floor((nativeEvent.locationX / width.current) * hours.length));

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
      <Row style={styles.stepper}>
        <IconButton
          icon={mdiChevronLeft}
          label={t('earlier')}
          disabled={selected === 0}
          onPress={() => select(selected - 1)}
        />
        <Text role="status" variant="figure" centered style={styles.fill}>
          {moment(hour.time)}
        </Text>
        <IconButton
          icon={mdiChevronRight}
          label={t('later')}
          disabled={selected === hours.length - 1}
          onPress={() => select(selected + 1)}
        />
      </Row>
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
        {/* Without children of its own, a touch's locationX is measured from the chart's edge. */}
        <View
          testID="chart-surface"
          style={StyleSheet.absoluteFill}
          onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouched}
          onResponderMove={selectTouched}
        />
      </View>
      <Text variant="caption" color="muted">
        {t('chartHint')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stepper: { margin: -space.sm },
  lanes: { gap: space.sm },
  arrows: { height: space.md },
  arrow: { position: 'absolute', marginLeft: -6 },
});
