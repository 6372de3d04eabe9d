import { mdiAlertCircleOutline, mdiClockOutline, mdiCloudUploadOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { discardDraft, editCatch, retryDraft } from '@/hooks/catchActions';
import { useCatchText } from '@/locales/catches';
import { useCommonText } from '@/locales/common';
import { useIsOnline } from '@/services/connectivity';
import { lostFileCode } from '@/services/drafts/catchServer';
import { isSame } from '@/services/drafts/draftFormat';
import type { QueuedDraft } from '@/services/drafts/uploadQueue';

const looks = {
  draft: { accent: 'amber', icon: mdiClockOutline },
  uploading: { accent: 'blue', icon: mdiCloudUploadOutline },
  failed: { accent: 'red', icon: mdiAlertCircleOutline },
} as const;

export function DraftTag({ draft }: { draft: QueuedDraft }): ReactElement {
  return <Tag label={useCatchText()(draft.status)} {...looks[draft.status]} />;
}

/** Where a draft stands and what can be done about it. */
export function DraftState({ draft, onGone }: { draft: QueuedDraft; onGone?: () => void }): ReactElement {
  const t = useCatchText();
  const common = useCommonText();
  const online = useIsOnline();
  const { status, refusal, content, published } = draft;
  const total = content.photos.length;
  const sent = content.photos.filter((photo) => photo.key).length;

  function sentence(): string {
    if (refusal)
      return refusal.code === lostFileCode ? t('photoLost') : t('refused', { reason: refusal.message });
    if (status === 'failed') return t('unreachable');
    if (status === 'draft') return t(online ? 'waitingOnline' : 'waitingOffline');
    return sent < total ? t('uploadingPhoto', { number: sent + 1, total }) : t('publishing');
  }
  async function discard(): Promise<void> {
    if ((await discardDraft(draft)) && !published) onGone?.();
  }

  return (
    <View style={styles.state}>
      <Text role="status" variant="small" color={status === 'failed' ? 'red' : 'muted'}>
        {sentence()}
      </Text>
      {status === 'uploading' && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * (sent + 0.5)) / (total + 1)}%` }]} />
        </View>
      )}
      <Row wrap>
        {online && status !== 'uploading' && (
          <Button compact label={t('retry')} onPress={() => retryDraft(draft.id)} style={styles.action} />
        )}
        <Button
          compact
          variant="secondary"
          label={common('edit')}
          onPress={() => editCatch(draft.id)}
          style={styles.action}
        />
        {!(published && isSame(published, content) && draft.mayHaveArrived) && (
          <Button
            compact
            variant="danger"
            label={t('discard')}
            onPress={() => void discard()}
            style={styles.action}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: space.sm },
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.raised, overflow: 'hidden' },
  bar: { height: 4, backgroundColor: colors.blue },
  action: { flexGrow: 1 },
});
