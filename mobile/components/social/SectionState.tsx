import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/errorText';

interface Props {
  query: Pick<UseQueryResult, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  empty: string;
}

/** Why a section of a screen lists nothing, in a line that leaves the rest of the screen its room. */
export function SectionState({ query, empty }: Props): ReactElement {
  const t = useCommonText();
  if (query.data !== undefined) return <Text color="muted">{empty}</Text>;
  if (query.fetchStatus === 'paused') return <Notice accent="amber" message={t('noConnection')} />;
  if (!query.error || query.fetchStatus === 'fetching') return <Spinner />;
  const retry = { label: t('retry'), onPress: () => void query.refetch() };
  return <Notice accent="red" message={errorText(query.error)} action={retry} />;
}
