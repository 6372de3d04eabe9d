import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { space } from '@/constants/theme';
import { Chip, ChipRow } from './Chip';

interface Props<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Makes it a labelled choice in a form instead of a row of tabs. */
  choiceLabel?: string;
  /** Adds the side gutter, for use directly below a header. */
  gutter?: boolean;
}

/** Fills the width, and scrolls sideways when the labels need more, to where the chosen one shows. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
  choiceLabel,
  gutter,
}: Props<Value>): ReactElement {
  const row = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState<Partial<Record<Value, number>>>({});
  const centre = centres[value];
  useEffect(() => {
    if (centre === undefined || width === 0) return;
    row.current?.scrollTo({
      x: Math.max(0, centre + (gutter ? space.gutter : 0) - width / 2),
      animated: false,
    });
  }, [centre, width, gutter]);

  return (
    <ChipRow ref={row} gutter={gutter} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View role={choiceLabel ? 'radiogroup' : 'tablist'} aria-label={choiceLabel} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={choiceLabel ? 'radio' : 'tab'}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentres((known) => ({ ...known, [option.value]: layout.x + layout.width / 2 }))
            }
            grow
          />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({ group: { flexGrow: 1, flexDirection: 'row', gap: space.sm } });
