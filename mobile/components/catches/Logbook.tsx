import { berlinClock } from '@petri/contract/berlinTime';
import type { Catch } from '@petri/contract/catches';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiFish, mdiTrashCanOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogbookSummary } from '@/components/statistics/LogbookSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { colors, panelSurface, radius, space } from '@/constants/theme';
import { keepUndeletedCatch } from '@/hooks/catchActions';
import { useAnglerCatches, useQueueState } from '@/hooks/catches';
import { useFormat } from '@/hooks/format';
import { itemsOf } from '@/hooks/paging';
import { useCatchText } from '@/locales/catches';
import { useCommonText } from '@/locales/common';
import type { QueuedDraft } from '@/services/drafts/uploadQueue';
import { useLanguage } from '@/store/preferences';
import { CatchLine, PublishedLine } from './CatchRow';
import { DraftState, DraftTag } from './DraftState';

type LogRow =
  | { id: string; draft: QueuedDraft; opens: boolean }
  | { id: string; item: Catch; opens: boolean; closes: boolean };

function logRows(drafts: QueuedDraft[], published: Catch[]): LogRow[] {
  const waiting = drafts.filter((draft) => draft.action === 'publish').reverse();
  const queued = new Set(
    drafts.filter((draft) => draft.action === 'publish' || !draft.refusal).map(({ id }) => id),
  );
  const items = published
    .filter(({ id }) => !queued.has(id))
    .sort((a, b) => b.caughtAt.localeCompare(a.caughtAt));
  const days = items.map((item) => berlinClock(new Date(item.caughtAt)).day);
  return [
    ...waiting.map((draft, index) => ({ id: `draft:${draft.id}`, draft, opens: index === 0 })),
    ...items.map((item, index) => ({
      id: item.id,
      item,
      opens: days[index] !== days[index - 1],
      closes: days[index] !== days[index + 1],
    })),
  ];
}

function LogLine({ row }: { row: LogRow }): ReactElement {
  const t = useCatchText();
  const format = useFormat();
  return (
    <View>
      {row.opens && (
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.heading}>
          {'draft' in row ? t('waitingHeading') : format.day(row.item.caughtAt)}
        </Text>
      )}
      {'draft' in row ? (
        <View style={styles.draft}>
          <CatchLine id={row.draft.id} content={row.draft.content} tag={<DraftTag draft={row.draft} />} />
          <View style={styles.draftState}>
            <DraftState draft={row.draft} />
          </View>
        </View>
      ) : (
        <View style={[styles.catch, row.opens && styles.first, row.closes && styles.last]}>
          <PublishedLine item={row.item} timeOnly />
        </View>
      )}
    </View>
  );
}

function DeletionNotice({ draft: { id, content, refusal } }: { draft: QueuedDraft }): ReactElement {
  const t = useCatchText();
  const common = useCommonText();
  const species = termLabel('species', content.species, useLanguage());
  return refusal ? (
    <Notice
      accent="red"
      message={t('deletionRefused', { species, reason: refusal.message })}
      action={{ label: common('close'), onPress: () => keepUndeletedCatch(id) }}
    />
  ) : (
    <Notice accent="amber" icon={mdiTrashCanOutline} message={t('deletionWaiting', { species })} />
  );
}

/** The angler's own catches by day, below those that still wait. */
export function Logbook({ accountId }: { accountId: string }): ReactElement {
  const t = useCatchText();
  const query = useAnglerCatches(accountId);
  const { drafts, unreadable } = useQueueState();
  const rows = useMemo(() => logRows(drafts, itemsOf(query.data)), [drafts, query.data]);
  const deletions = drafts.filter((draft) => draft.action === 'delete' && draft.status !== 'uploading');
  return (
    <PagedList
      query={query}
      rows={rows}
      joined
      getItemType={(row) => ('draft' in row ? 'draft' : 'catch')}
      renderItem={({ item }) => <LogLine row={item} />}
      header={
        <>
          <LogbookSummary />
          {unreadable > 0 && <Notice accent="amber" message={t('unreadable', { count: unreadable })} />}
          {deletions.map((draft) => (
            <DeletionNotice key={draft.id} draft={draft} />
          ))}
        </>
      }
      empty={
        <EmptyState
          icon={mdiFish}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('firstCatch'), onPress: () => router.push('/catch/new') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.between, paddingBottom: space.sm },
  draft: { ...panelSurface, marginBottom: space.sm },
  draftState: { padding: space.between, paddingTop: 0 },
  catch: { ...panelSurface, borderRadius: 0, borderBottomWidth: 0, borderTopColor: colors.hairline },
  first: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderTopColor: colors.edge,
  },
  last: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel, borderBottomWidth: 1 },
});
