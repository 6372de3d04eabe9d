import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import type { TimelineProps } from './timelineProps';

const fromBottom = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function Timeline<Item>({ ref, header, ...rows }: TimelineProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToEnd() }), []);
  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={fromBottom}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      {...rows}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.between } });
