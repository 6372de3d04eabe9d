import { lazy, startTransition, Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as parts from './victoryParts';

type Victory = typeof parts;
type Draw = (victory: Victory, size: { width: number; height: number }) => ReactNode;

// The only import() of the library: whatever two lazy chunks share moves into the start-up bundle.
const Drawing = lazy(async () => {
  const victory = await import('./victoryParts');
  return {
    default: ({ draw, width, height }: { draw: Draw; width: number; height: number }) =>
      draw(victory, { width, height }),
  };
});

interface Props {
  height: number;
  /** What the chart shows, for a screen reader. */
  label: string;
  children: Draw;
}

/** Keeps room for a chart, and draws it as wide as that room once the chart library has loaded. */
export function ChartCanvas({ height, label, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      // As a transition, drawing yields to touches, and React does not hold it back for 300 ms after loading.
      onLayout={({ nativeEvent }) => startTransition(() => setWidth(nativeEvent.layout.width))}
    >
      <View aria-hidden style={styles.drawing}>
        <Suspense>{width > 0 && <Drawing draw={children} width={width} height={height} />}</Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a phone, victory's container would take the touches that should scroll the page.
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
