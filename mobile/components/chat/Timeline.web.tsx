import { Fragment, useImperativeHandle, useRef, type ReactElement, type UIEvent } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import type { TimelineProps } from './timelineProps';

// In a browser FlashList drifts when rows of unknown height are added above. A reversed column is
// measured from its end, where `scrollTop` is 0, so there nothing needs correcting.
const scroller = {
  flex: 1,
  minHeight: 0,
  display: 'flex',
  flexDirection: 'column-reverse',
  overflowY: 'auto',
  paddingBottom: space.between,
} as const;
/** The browser would otherwise keep the header in view, which moves up with each older page. */
const neverAnchor = { display: 'grid', overflowAnchor: 'none' } as const;

export function Timeline<Item>({
  ref,
  data,
  keyExtractor,
  renderItem,
  header,
  onStartReached,
}: TimelineProps<Item>): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => element.current?.scrollTo({ top: 0 }) }), []);
  function watchStart({ currentTarget: { scrollHeight, scrollTop, clientHeight } }: UIEvent): void {
    const above = scrollHeight - clientHeight + scrollTop;
    if (above < clientHeight / 2) onStartReached();
  }
  return (
    <div ref={element} tabIndex={0} onScroll={watchStart} style={scroller}>
      <View>
        <div style={neverAnchor}>{header}</div>
        {data.map((item, index) => (
          <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
        ))}
      </View>
    </div>
  );
}
