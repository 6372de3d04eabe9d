import type { Pin } from '@petri/contract/map';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useMapText } from '@/locales/map';

interface Props {
  query: UseQueryResult<Pin[]>;
  /** Given while a filter is set. */
  onReset?: () => void;
}

/** Says why the map shows no pins, or old ones. */
export function MapStatus({ query, onReset }: Props): ReactElement | null {
  const t = useMapText();
  if (query.isPaused) return <Notice accent="amber" message={t('offline')} />;
  if (query.isError) {
    const retry = { label: t('retry'), onPress: () => void query.refetch() };
    return <Notice accent="red" message={t('failed')} action={retry} />;
  }
  if (query.isPending) return <Notice message={t('loading')} />;
  if (query.isPlaceholderData || query.data.length > 0) return null;
  if (!onReset) return <Notice message={t('empty')} />;
  return <Notice message={t('noMatch')} action={{ label: t('reset'), onPress: onReset }} />;
}
