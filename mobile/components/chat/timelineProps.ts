import type { ReactElement, Ref } from 'react';

export interface TimelineHandle {
  scrollToEnd: () => void;
}

/** A list that starts at its end and holds still while rows are added at its start. */
export interface TimelineProps<Item> {
  ref: Ref<TimelineHandle>;
  data: Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  header: ReactElement | undefined;
  onStartReached: () => void;
}
