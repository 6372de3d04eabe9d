import { catchesToUnlock } from '@petri/contract/statistics';
import {
  mdiClockOutline,
  mdiCloudUploadOutline,
  mdiFish,
  mdiHook,
  mdiPlus,
  mdiTrophyOutline,
  mdiWaves,
} from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useAnglerCatches } from '@/hooks/catches';
import { itemsOf } from '@/hooks/paging';
import { useStatisticsText } from '@/locales/statistics';
import { useWaitingCount } from '@/store/drafts';

/** Three slots that fill with the angler's own photos. */
export function CatchSlots({ accountId, filled }: { accountId: string; filled: number }): ReactElement {
  const published = itemsOf(useAnglerCatches(accountId).data).filter(({ status }) => status === 'published');
  const shown = published.slice(0, Math.min(filled, catchesToUnlock)).reverse();
  return (
    <Row gap="between" style={styles.slots}>
      {Array.from({ length: catchesToUnlock }, (_, slot) => {
        const photoKey = shown[slot]?.photoKeys[0];
        return photoKey ? (
          <Photo key={slot} photoKey={photoKey} size="thumb" style={[styles.slot, styles.filled]} />
        ) : (
          <View key={slot} style={[styles.slot, slot < filled ? styles.filled : styles.open]}>
            <Icon path={mdiFish} size={28} color={slot < filled ? 'primary' : 'muted'} />
          </View>
        );
      })}
    </Row>
  );
}

export function UnlockProgress({
  accountId,
  catchCount,
}: {
  accountId: string;
  catchCount: number;
}): ReactElement {
  const t = useStatisticsText();
  const waiting = useWaitingCount();
  return (
    <>
      <Panel>
        <CatchSlots accountId={accountId} filled={catchCount} />
        <Text role="heading" aria-level={2} variant="title" centered>
          {t('progress', { have: catchCount, needed: catchesToUnlock })}
        </Text>
        <Text color="muted" centered>
          {t('remaining', { count: catchesToUnlock - catchCount })}
        </Text>
        {waiting > 0 && (
          <Notice accent="amber" icon={mdiCloudUploadOutline} message={t('waiting', { count: waiting })} />
        )}
        <Button icon={mdiPlus} label={t('logCatch')} onPress={() => router.push('/catch/new')} />
      </Panel>
      <Panel label={t('whatOpens')} rows>
        <ListRow icon={mdiHook} title={t('opensBaits')} />
        <ListRow icon={mdiClockOutline} title={t('opensHours')} />
        <ListRow icon={mdiWaves} title={t('opensWaters')} />
        <ListRow icon={mdiTrophyOutline} title={t('opensBests')} />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  slots: { justifyContent: 'center', paddingVertical: space.sm },
  slot: {
    width: 76,
    height: 76,
    borderRadius: radius.field,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { borderColor: colors.primary },
  open: { borderColor: colors.muted, borderStyle: 'dashed' },
});
