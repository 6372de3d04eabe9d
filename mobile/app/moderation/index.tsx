import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CaseList, FeedbackList } from '@/components/moderation/Queues';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { StackHeader } from '@/components/ui/StackHeader';
import { useModerationText } from '@/locales/moderation';

const segments = ['open', 'actioned', 'feedback'] as const;

export default function ModerationScreen(): ReactElement {
  const t = useModerationText();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = segments.find((name) => name === params.segment) ?? 'open';
  return (
    <Screen scroll={false} header={<StackHeader title={t('title')} />}>
      <RequireAccount>
        <Segments
          gutter
          options={segments.map((value) => ({ value, label: t(value) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
        {segment === 'feedback' ? <FeedbackList /> : <CaseList state={segment} />}
      </RequireAccount>
    </Screen>
  );
}
