import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/constants/theme';

/** Room for the error or hint below a field. */
const margin = space.xl;

/** Props for a scroll view that the keyboard shrinks: iOS would leave the field being typed in out of sight. */
export function useFocusedFieldInView(scroller: RefObject<ScrollView | null>): ScrollViewProps {
  const content = useRef<View>(null);
  const scrolled = useRef(0);
  if (Platform.OS === 'web') return {};
  return {
    innerViewRef: content as RefObject<View>,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      if (!content.current) return;
      // Measuring fails quietly for a field outside the content, as in the footer or a sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + margin - layout.height);
        if (y > scrolled.current) scroller.current?.scrollTo({ y });
      });
    },
  };
}
