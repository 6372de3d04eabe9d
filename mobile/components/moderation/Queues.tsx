import { mdiShieldCheckOutline } from '@mdi/js';
import { listFeedback } from '@petri/contract/feedback';
import { liftBan, listBans, listCases } from '@petri/contract/moderation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { usePagedQuery } from '@/hooks/paging';
import { useModerationText } from '@/locales/moderation';
import { api } from '@/services/api';
import { CasePanel } from './CasePanel';
import { DecisionButton } from './DecisionButton';
import { Evidence } from './Evidence';

const alwaysFresh = { staleTime: 0, meta: { persist: false } };

function EmptyQueue({ queue }: { queue: 'open' | 'actioned' | 'bans' | 'feedback' }): ReactElement {
  const t = useModerationText();
  return (
    <EmptyState icon={mdiShieldCheckOutline} title={t(`${queue}Empty`)} message={t(`${queue}EmptyHint`)} />
  );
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
      empty={<EmptyQueue queue={state} />}
      renderItem={({ item }) => <CasePanel key={item.targetId} item={item} isOpen={state === 'open'} />}
    />
  );
}

export function BanList(): ReactElement {
  const t = useModerationText();
  const format = useFormat();
  const query = usePagedQuery(
    ['moderation', 'bans'],
    (cursor, signal) => api(listBans, { query: { cursor } }, { signal }),
    alwaysFresh,
  );
  return (
    <PagedList
      query={query}
      empty={<EmptyQueue queue="bans" />}
      renderItem={({ item }) => (
        <View key={item.id} role="group" aria-label={item.displayName}>
          <Panel>
            <Row>
              <AnglerLink angler={item} caption={t('bannedUntil', { until: format.dateTime(item.until) })} />
            </Row>
            <Text>{item.reason}</Text>
            <DecisionButton label={t('liftBan')} send={() => api(liftBan, { params: { id: item.id } })} />
          </Panel>
        </View>
      )}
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
      empty={<EmptyQueue queue="feedback" />}
      renderItem={({ item }) => (
        <Panel>
          <Row>
            <AnglerLink angler={item.author} caption={format.ago(item.createdAt)} />
          </Row>
          <Text selectable>{item.text}</Text>
          {item.screenshotKey && <Evidence photoKey={item.screenshotKey} />}
          <Text variant="caption" color="muted">
            {item.device}
          </Text>
        </Panel>
      )}
    />
  );
}
