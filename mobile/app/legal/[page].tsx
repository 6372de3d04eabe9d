import { mdiFileQuestionOutline } from '@mdi/js';
import { legalPages } from '@petri/contract/legal';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LegalText } from '@/components/legal/LegalText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCommonText } from '@/locales/common';
import { useLegalText } from '@/locales/legal';

export default function LegalScreen(): ReactElement {
  const t = useLegalText();
  const common = useCommonText();
  const params = useLocalSearchParams<{ page: string }>();
  const page = legalPages.find((name) => name === params.page);
  return (
    <Screen header={<StackHeader title={page && t(page)} />}>
      {page ? (
        <LegalText page={page} />
      ) : (
        <EmptyState
          icon={mdiFileQuestionOutline}
          accent="muted"
          title={common('notFound')}
          message={common('notFoundHint')}
        />
      )}
    </Screen>
  );
}
