import { berlinClock } from '@petri/contract/berlinTime';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { percent } from './ChartLane';

/** Marks every sixth hour, and midnight with the day that it begins. */
export const TimeAxis = memo(function TimeAxis({
  hours,
}: {
  hours: readonly { time: string }[];
}): ReactElement {
  const format = useFormat();
  return (
    <View aria-hidden style={styles.axis}>
      {hours.map(({ time }, index) => {
        const { hour } = berlinClock(new Date(time));
        if (hour % 6 !== 0) return null;
        return (
          <Text
            key={time}
            variant="tiny"
            color={hour === 0 ? 'text' : 'muted'}
            centered
            maxFontSizeMultiplier={1.2}
            style={[styles.mark, { left: percent((index + 0.5) / hours.length) }]}
          >
            {hour === 0 ? format.weekday(time) : hour}
          </Text>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { height: space.md },
  mark: { position: 'absolute', width: space.xl, marginLeft: -space.md },
});
