import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCommonText } from '@/locales/common';

export default function NotFoundScreen(): ReactElement {
  const t = useCommonText();
  return (
    <Screen>
      <EmptyState
        icon={mdiMapMarkerQuestionOutline}
        title={t('notFound')}
        message={t('notFoundHint')}
        action={{ label: t('toStart'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
