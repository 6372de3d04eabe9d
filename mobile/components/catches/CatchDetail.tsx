import { termLabel } from '@petri/contract/vocabulary';
import { mdiEyeOffOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { ReportButton } from '@/components/moderation/ReportButton';
import { CommentSection } from '@/components/social/CommentSection';
import { LikeButton } from '@/components/social/LikeButton';
import { NewBestNote } from '@/components/statistics/NewBestNote';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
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

function Actions({ entry: { basis, draft, isOwn } }: { entry: CatchEntry }): ReactElement {
  const t = useCommonText();
  if (!isOwn) return <ReportButton targetType="catch" targetId={basis.id} />;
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
      {item && <NewBestNote item={item} />}
      {draft && (
        <Panel label={t('waitingHeading')} right={<DraftTag draft={draft} />}>
          <DraftState draft={draft} onGone={leave} />
        </Panel>
      )}
      {item && (
        <Row>
          <AnglerLink angler={item.owner} />
          <LikeButton item={item} />
        </Row>
      )}
      <BelowTheFold>
        <CatchFacts content={content} isOwn={isOwn} />
        {item && <CommentSection item={item} />}
      </BelowTheFold>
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
