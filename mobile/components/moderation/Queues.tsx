import { mdiShieldCheckOutline } from '@mdi/js';
import { listFeedback } from '@petri/contract/feedback';
import { listCases } from '@petri/contract/moderation';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { usePagedQuery } from '@/hooks/paging';
import { useModerationText } from '@/locales/moderation';
import { api } from '@/services/api';
import { CasePanel } from './CasePanel';
import { Evidence } from './Evidence';

const alwaysFresh = { staleTime: 0, meta: { persist: false } };

function EmptyQueue(): ReactElement {
  const t = useModerationText();
  return <EmptyState icon={mdiShieldCheckOutline} title={t('empty')} message={t('emptyHint')} />;
}

export function CaseList({ state }: { state: 'open' | 'actioned' }): ReactElement {
  const query = usePagedQuery(
    ['moderation', state],
    (cursor, signal) => api(listCases, { query: { cursor, state } }, { signal }),
    alwaysFresh,
  );
  return (
    <PagedList
      query={query}
      empty={<EmptyQueue />}
      renderItem={({ item }) => <CasePanel key={item.targetId} item={item} />}
    />
  );
}

export function FeedbackList(): ReactElement {
  const format = useFormat();
  const query = usePagedQuery(
    ['moderation', 'feedback'],
    (cursor, signal) => api(listFeedback, { query: { cursor } }, { signal }),
    alwaysFresh,
  );
  return (
    <PagedList
      query={query}
      empty={<EmptyQueue />}
      renderItem={({ item }) => (
        <Panel label={item.author.displayName} right={<Tag label={format.ago(item.createdAt)} />}>
          <Text>{item.text}</Text>
          {item.screenshotKey && <Evidence photoKey={item.screenshotKey} />}
          <Text variant="caption" color="muted">
            {item.device}
          </Text>
        </Panel>
      )}
    />
  );
}
