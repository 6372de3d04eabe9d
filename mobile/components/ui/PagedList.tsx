import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { itemsOf, type PagedQuery } from '@/hooks/paging';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/errorText';
import { isRefusal } from '@/services/apiError';
import { Notice } from './Notice';
import { QueryPlaceholder } from './QueryView';
import { useRefresh } from './Refresh';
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
  const refresh = useRefresh(query.refetch);
  const data = isRefusal(query.error) ? undefined : query.data;
  const shown = useMemo(() => rows ?? (itemsOf(data) as unknown as Row[]), [rows, data]);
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
      refreshControl={refresh.control}
      onEndReached={
        query.hasNextPage && !query.isFetching && !query.isFetchNextPageError ? loadMore : undefined
      }
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={[styles.header, Boolean(header) && !refresh.button && styles.headerEnd]}>
          {header}
          {data && query.isRefetchError && <Notice accent="amber" message={t('stale')} />}
          {shown.length > 0 && refresh.button}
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
          {data && shown.length === 0 && refresh.button}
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
