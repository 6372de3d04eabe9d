import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { itemsOf, type PagedQuery } from '@/hooks/paging';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/errorText';
import { isRefusal } from '@/services/apiError';
import { Notice } from './Notice';
import { QueryPlaceholder } from './QueryView';
import { useHeaderRefresh, usePullToRefresh } from './Refresh';
import { Spinner } from './Spinner';

interface Props<Item, Row> extends Omit<FlashListProps<Row>, 'data'> {
  query: PagedQuery<Item>;
  /** Rows to show in place of the query's items, such as items with day headings. */
  rows?: readonly Row[];
  /** Scrolls with the list, and also shows while it is empty. */
  header?: ReactNode;
  empty: ReactElement;
  /** Rows touch each other instead of standing apart as panels. */
  joined?: boolean;
  ref?: Ref<FlashListRef<Row>>;
}

const Gap = (): ReactElement => <View style={styles.gap} />;
const keyById = (row: unknown, index: number): string => (row as { id?: string }).id ?? String(index);

/** A list that loads its next page near the end, with every state of its query. It brings the side gutter. */
export function PagedList<Item, Row = Item>({
  query,
  rows,
  header,
  empty,
  joined,
  ...list
}: Props<Item, Row>): ReactElement {
  const t = useCommonText();
  const refreshControl = usePullToRefresh(query.refetch);
  useHeaderRefresh(query.refetch);
  const data = isRefusal(query.error) ? undefined : query.data;
  const shown = useMemo(() => rows ?? (itemsOf(data) as unknown as Row[]), [rows, data]);
  const isStale = data !== undefined && query.isRefetchError;
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });

  return (
    <FlashList
      data={shown}
      keyExtractor={keyById}
      ItemSeparatorComponent={joined ? undefined : Gap}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // New rows at the top should come into view, not stay above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={
        query.hasNextPage && !query.isFetching && !query.isFetchNextPageError ? loadMore : undefined
      }
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={[styles.header, (Boolean(header) || isStale) && styles.headerEnd]}>
          {header}
          {isStale && <Notice accent="amber" message={t('stale')} />}
        </View>
      }
      ListEmptyComponent={data ? empty : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && !query.isPaused && <Spinner />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Notice
              accent="red"
              message={errorText(query.error)}
              action={{ label: t('retry'), onPress: loadMore }}
            />
          )}
        </View>
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
  gap: { height: space.between },
  header: { gap: space.between },
  headerEnd: { paddingBottom: space.between },
  footer: { paddingTop: space.sm },
});
