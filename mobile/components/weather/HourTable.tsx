import { berlinClock, hourMs } from '@petri/contract/berlinTime';
import type { WeatherAtWater } from '@petri/contract/weather';
import { memo, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { colors, fonts, space, type ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useWeatherText } from '@/locales/weather';
import { lightAt } from './daylight';
import { scoreAccent } from './ScoreMeter';
import { SkyIcon, WindArrow } from './symbols';
import { noValue } from './weatherUnits';
import { hourFields, hourQuantities, useWording } from './wording';

/** Each column's share of the width. */
const shares = { time: 40, temperature: 34, precipitation: 42, wind: 42, cloud: 52, pressure: 44, score: 36 };
// Seven columns have no room for the largest text sizes; a screen reader gets each cell in full.
const largestText = 1.15;

interface CellProps {
  column: keyof typeof shares;
  text: string;
  label?: string;
  color?: ColorName;
  children?: ReactNode;
}

function Cell({ column, text, label, color, children }: CellProps): ReactElement {
  const isFirst = column === 'time';
  return (
    <View
      role={isFirst ? 'rowheader' : 'cell'}
      accessible
      aria-label={label}
      style={[styles.cell, isFirst && styles.first, { flex: shares[column] }]}
    >
      {children}
      <Text
        variant="badge"
        color={color}
        maxFontSizeMultiplier={largestText}
        style={[
          column !== 'score' && styles.light,
          children !== undefined && styles.beside,
          column === 'cloud' && styles.wider,
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

function Heading({ column, text }: Pick<CellProps, 'column' | 'text'>): ReactElement {
  return (
    <Text
      role="columnheader"
      variant="tiny"
      color="muted"
      maxFontSizeMultiplier={1}
      style={{ flex: shares[column], textAlign: column === 'time' ? 'left' : 'right' }}
    >
      {text}
    </Text>
  );
}

interface Props {
  weather: WeatherAtWater;
  scores?: readonly (number | null)[];
  now: number;
}

export const HourTable = memo(function HourTable({
  weather: { hours, sun },
  scores,
  now,
}: Props): ReactElement {
  const t = useWeatherText();
  const format = useFormat();
  const { amount, symbol, reading, day } = useWording(now);
  return (
    <Panel label={t('table')} rows>
      <View role="table" aria-label={t('table')}>
        {hours.map((hour, index) => {
          const { time } = hour;
          const score = scores?.[index] ?? null;
          const isDark = lightAt(Date.parse(time) + hourMs / 2, sun) !== 'day';
          return (
            <Fragment key={time}>
              {(index === 0 || berlinClock(new Date(time)).hour === 0) && (
                <View style={styles.heading}>
                  <View role="row">
                    <Text
                      role="columnheader"
                      variant="label"
                      color="primary"
                    >{`${day(time)} · ${format.dayMonth(time)}`}</Text>
                  </View>
                  <View role="row" style={styles.columns}>
                    <Heading column="time" text={t('time')} />
                    {hourQuantities.map((quantity) => (
                      <Heading
                        key={quantity}
                        column={quantity}
                        text={`${t(quantity === 'wind' ? quantity : `${quantity}Short`)}\n${symbol(quantity)}`}
                      />
                    ))}
                    {scores && <Heading column="score" text={t('score')} />}
                  </View>
                </View>
              )}
              <View role="row" style={[styles.row, isDark && styles.dark]}>
                <Cell column="time" text={format.time(time)} color="muted" />
                {hourQuantities.map((quantity) => {
                  const value = hour[hourFields[quantity]];
                  const rainColor = value ? 'blue' : 'muted';
                  return (
                    <Cell
                      key={quantity}
                      column={quantity}
                      text={amount(quantity, value)}
                      label={`${t(quantity)} ${reading(quantity, hour)}`}
                      color={quantity === 'precipitation' ? rainColor : 'text'}
                    >
                      {quantity === 'wind' ? (
                        <WindArrow hour={hour} />
                      ) : quantity === 'cloud' ? (
                        <SkyIcon hour={hour} sun={sun} size={16} />
                      ) : undefined}
                    </Cell>
                  );
                })}
                {scores && (
                  <Cell
                    column="score"
                    text={String(score ?? noValue)}
                    label={`${t('forecast')} ${score ?? noValue}`}
                    color={score === null ? 'muted' : scoreAccent(score)}
                  />
                )}
              </View>
            </Fragment>
          );
        })}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  heading: { gap: space.sm, padding: space.sm, paddingTop: space.between, backgroundColor: colors.field },
  columns: { flexDirection: 'row' },
  row: {
    flexDirection: 'row',
    minHeight: space.xl,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  dark: { backgroundColor: colors.page },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  first: { justifyContent: 'flex-start' },
  light: { fontFamily: fonts.semibold },
  beside: { minWidth: 20, textAlign: 'right' },
  wider: { minWidth: 26 },
});
