import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Fills the width, and scrolls sideways when the labels need more. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
  choiceLabel,
  gutter,
}: Props<Value>): ReactElement {
  return (
    <ChipRow gutter={gutter}>
      <View role={choiceLabel ? 'radiogroup' : 'tablist'} aria-label={choiceLabel} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={choiceLabel ? 'radio' : 'tab'}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            grow
          />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({ group: { flexGrow: 1, flexDirection: 'row', gap: space.sm } });
