import { mdiShieldOutline } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BanList, CaseList, FeedbackList } from '@/components/moderation/Queues';
import { EmptyState } from '@/components/ui/EmptyState';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { StackHeader } from '@/components/ui/StackHeader';
import { useModerationText } from '@/locales/moderation';
import { useProfile } from '@/store/session';

const segments = ['open', 'actioned', 'bans', 'feedback'] as const;

function Queues(): ReactElement {
  const t = useModerationText();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = segments.find((name) => name === params.segment) ?? 'open';
  if (useProfile()?.role !== 'moderator') {
    return (
      <EmptyState
        icon={mdiShieldOutline}
        accent="muted"
        title={t('onlyModerators')}
        message={t('onlyModeratorsHint')}
      />
    );
  }
  return (
    <>
      <Segments
        gutter
        options={segments.map((value) => ({ value, label: t(value) }))}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
      {segment === 'feedback' ? (
        <FeedbackList />
      ) : segment === 'bans' ? (
        <BanList />
      ) : (
        <CaseList key={segment} state={segment} />
      )}
    </>
  );
}

export default function ModerationScreen(): ReactElement {
  const t = useModerationText();
  return (
    <Screen scroll={false} header={<StackHeader title={t('title')} />}>
      <RequireAccount>
        <Queues />
      </RequireAccount>
    </Screen>
  );
}
