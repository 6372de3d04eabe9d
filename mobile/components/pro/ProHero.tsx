import { mdiCheckCircle, mdiCrownOutline } from '@mdi/js';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, tint } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useIsPro } from '@/hooks/pro';
import { useProText } from '@/locales/pro';
import { useProfile } from '@/store/session';

export function ProHero(): ReactElement {
  const t = useProText();
  const format = useFormat();
  const isPro = useIsPro();
  const end = useProfile()?.proUntil;

  function status(): string {
    if (!end) return t('notActive');
    return isPro
      ? t('activeUntil', { time: format.dateTime(end) })
      : t('endedOn', { date: format.date(end) });
  }

  return (
    <LinearGradient colors={[tint('primary'), colors.page]} style={styles.hero}>
      <Icon path={mdiCrownOutline} size={32} color="primary" />
      <Text variant="title" centered>
        {t('headline')}
      </Text>
      <Row gap="xs">
        {isPro && <Icon path={mdiCheckCircle} size={16} color="primary" />}
        <Text variant="smallStrong" color={isPro ? 'primary' : 'muted'} style={styles.status}>
          {status()}
        </Text>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
  status: { flexShrink: 1 },
});
