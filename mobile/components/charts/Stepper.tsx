import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';

interface Step {
  label: string;
  /** The column that it leads to, or undefined at the chart's end. */
  to: number | undefined;
}

interface Props {
  back: Step;
  forward: Step;
  onStep: (column: number) => void;
  /** The readout of the chosen column. */
  children: ReactNode;
}

/** Moves through a chart column by column, for a thumb, a keyboard or a screen reader. */
export function Stepper({ back, forward, onStep, children }: Props): ReactElement {
  const button = (icon: string, { label, to }: Step): ReactElement => (
    <IconButton
      icon={icon}
      label={label}
      disabled={to === undefined}
      onPress={() => to !== undefined && onStep(to)}
    />
  );
  return (
    <Row gap="xs" style={styles.stepper}>
      {button(mdiChevronLeft, back)}
      <View style={styles.readout}>{children}</View>
      {button(mdiChevronRight, forward)}
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { margin: -space.sm }, readout: { flex: 1 } });
