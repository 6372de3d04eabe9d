import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  icon?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row that is a switch as a whole. */
export function Toggle({ label, hint, icon, value, onChange, disabled }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        right={
          <View style={[styles.track, value && styles.trackOn, disabled && styles.dimmed]}>
            <View style={[styles.knob, value && styles.knobOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The hint may say why the switch is disabled, so only the switch dims.
  row: { opacity: 1 },
  dimmed: { opacity: 0.4 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  knob: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.muted },
  knobOn: { backgroundColor: colors.onPrimary },
});
