import { mdiCancel } from '@mdi/js';
import { listBlocked, unblockAngler } from '@petri/contract/moderation';
import type { ReactElement } from 'react';
import { DecisionButton } from '@/components/moderation/DecisionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePagedQuery } from '@/hooks/paging';
import { useReportText } from '@/locales/reports';
import { api } from '@/services/api';

function BlockedList(): ReactElement {
  const t = useReportText();
  const query = usePagedQuery(['moderation', 'blocked'], (cursor, signal) =>
    api(listBlocked, { query: { cursor } }, { signal }),
  );
  return (
    <PagedList
      query={query}
      empty={<EmptyState icon={mdiCancel} title={t('noneBlocked')} message={t('noneBlockedHint')} />}
      renderItem={({ item }) => (
        <Panel rows>
          <ListRow
            title={item.displayName}
            right={
              <DecisionButton
                key={item.id}
                label={t('unblock')}
                send={() => api(unblockAngler, { params: { id: item.id } })}
              />
            }
          />
        </Panel>
      )}
    />
  );
}

export default function BlockedScreen(): ReactElement {
  const t = useReportText();
  return (
    <Screen scroll={false} header={<StackHeader title={t('blockedTitle')} />}>
      <RequireAccount>
        <BlockedList />
      </RequireAccount>
    </Screen>
  );
}
