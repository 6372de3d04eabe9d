import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface Props {
  columns: number;
  /** While a finger is down. */
  onTouch: (column: number) => void;
  /** When it lifts close to where it came down. */
  onTap?: (column: number) => void;
}

const tapSlop = 10;

/** Lies over a chart as one large target, since its columns are too narrow to be targets of their own. */
export function ColumnSurface({ columns, onTouch, onTap }: Props): ReactElement {
  const width = useRef(1);
  const start = useRef({ pageX: 0, pageY: 0 });
  const columnOf = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.min(columns - 1, Math.max(0, Math.floor((nativeEvent.locationX / width.current) * columns)));
  return (
    // Without children of its own, a touch's locationX is measured from the chart's edge.
    <View
      testID="chart-surface"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        start.current = { pageX: event.nativeEvent.pageX, pageY: event.nativeEvent.pageY };
        onTouch(columnOf(event));
      }}
      onResponderMove={(event) => onTouch(columnOf(event))}
      onResponderRelease={(event) => {
        const { pageX, pageY } = event.nativeEvent;
        const moved = Math.hypot(pageX - start.current.pageX, pageY - start.current.pageY);
        if (moved <= tapSlop) onTap?.(columnOf(event));
      }}
    />
  );
}
