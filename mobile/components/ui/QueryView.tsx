import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/errorText';
import { ApiError, isRefusal } from '@/services/apiError';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

/** Shows a query's data, or why there is none. Data outlives a failed refetch, but not the server's refusal. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined || isRefusal(query.error) ? (
    <QueryPlaceholder query={query} />
  ) : (
    children(query.data)
  );
}

/** The loading, offline or error state of a query that has nothing to show. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactElement {
  const t = useCommonText();
  const { error, fetchStatus } = query;
  const retry = { label: t('retry'), onPress: () => void query.refetch() };
  const status = error instanceof ApiError ? error.status : undefined;

  if (fetchStatus === 'fetching' || (fetchStatus === 'idle' && !error)) return <Spinner />;
  if (status === 404 || status === 410) {
    return (
      <EmptyState
        icon={mdiMapMarkerQuestionOutline}
        accent="muted"
        title={t('notFound')}
        message={t('notFoundHint')}
      />
    );
  }
  if (fetchStatus === 'paused' || status === 0) {
    return (
      <EmptyState
        icon={mdiCloudOffOutline}
        accent="amber"
        title={t('noConnection')}
        message={t('noConnectionHint')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      accent="red"
      title={t('failed')}
      message={errorText(error)}
      action={retry}
    />
  );
}
