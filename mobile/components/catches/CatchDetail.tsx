import type { Catch } from '@petri/contract/catches';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiEyeOffOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { deleteOwnCatch, editCatch } from '@/hooks/catchActions';
import { useCatchEntry, type CatchEntry } from '@/hooks/catches';
import { useCatchText } from '@/locales/catches';
import { useCommonText } from '@/locales/common';
import { useLanguage } from '@/store/preferences';
import { CatchFacts } from './CatchFacts';
import { DraftState, DraftTag } from './DraftState';
import { PhotoPager } from './PhotoPager';

function leave(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/logbook');
}

function Actions({ entry: { basis, draft, isOwn } }: { entry: CatchEntry }): ReactElement | null {
  const t = useCommonText();
  if (!isOwn) return null;
  return (
    <>
      {!draft && <IconButton icon={mdiPencilOutline} label={t('edit')} onPress={() => editCatch(basis.id)} />}
      {basis.published && (
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('delete')}
          onPress={() => void deleteOwnCatch(basis).then((deleted) => deleted && leave())}
        />
      )}
    </>
  );
}

function Owner({ item: { owner } }: { item: Catch }): ReactElement {
  return (
    <Touchable role="link" onPress={() => router.push(`/angler/${owner.id}`)} style={styles.owner}>
      <Avatar angler={owner} size={36} />
      <Text variant="strong" numberOfLines={1} style={styles.fill}>
        {owner.displayName}
      </Text>
    </Touchable>
  );
}

function Body({ entry: { basis, draft, item, isOwn } }: { entry: CatchEntry }): ReactElement {
  const t = useCatchText();
  const language = useLanguage();
  const { content } = basis;
  return (
    <>
      {item?.status === 'hidden' && (
        <Notice
          accent="red"
          icon={mdiEyeOffOutline}
          message={
            item.hiddenReason ? t('hiddenBecause', { reason: item.hiddenReason }) : t('hiddenForReview')
          }
        />
      )}
      <PhotoPager photos={content.photos} />
      <Text role="heading" aria-level={2} variant="title">
        {termLabel('species', content.species, language)}
      </Text>
      {draft && (
        <Panel label={t('waitingHeading')} right={<DraftTag draft={draft} />}>
          <DraftState draft={draft} onGone={leave} />
        </Panel>
      )}
      {item && (
        <Row>
          <Owner item={item} />
        </Row>
      )}
      <CatchFacts content={content} isOwn={isOwn} />
    </>
  );
}

export function CatchDetail({ id }: { id: string }): ReactElement {
  const t = useCatchText();
  const query = useCatchEntry(id);
  return (
    <Screen
      header={<StackHeader title={t('catch')} right={query.data && <Actions entry={query.data} />} />}
      onRefresh={query.data?.item && query.refetch}
    >
      <QueryView query={query}>{(entry) => <Body entry={entry} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  owner: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.between },
  fill: { flex: 1 },
});
