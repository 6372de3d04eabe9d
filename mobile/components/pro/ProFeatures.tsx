import { mdiCheck, mdiFish, mdiMinus, mdiWaves, mdiWeatherPartlyCloudy, mdiWeatherSunset } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useProText } from '@/locales/pro';

const proFeatures = [
  { key: 'weather', icon: mdiWeatherPartlyCloudy },
  { key: 'forecast', icon: mdiFish },
  { key: 'sun', icon: mdiWeatherSunset },
  { key: 'levels', icon: mdiWaves },
] as const;

const compared = [
  ...(['logbook', 'waters', 'community'] as const).map((key) => ({ key, free: true })),
  ...proFeatures.map(({ key }) => ({ key, free: false })),
];

export function ProFeatures(): ReactElement {
  const t = useProText();
  return (
    <Panel rows>
      {proFeatures.map(({ key, icon }) => (
        <ListRow key={key} icon={icon} title={t(key)} subtitle={t(`${key}Detail`)} />
      ))}
    </Panel>
  );
}

export function ProComparison(): ReactElement {
  const t = useProText();
  const headings = (
    <Row gap="xs" aria-hidden>
      <Text variant="label" color="muted" centered style={styles.cell}>
        {t('free')}
      </Text>
      <Text variant="label" color="primary" centered style={styles.cell}>
        {t('pro')}
      </Text>
    </Row>
  );
  return (
    <Panel rows label={t('comparison')} right={headings}>
      {compared.map(({ key, free }) => (
        <Row
          key={key}
          gap="xs"
          accessible
          role="img"
          aria-label={t(free ? 'inBoth' : 'onlyPro', { feature: t(key) })}
          style={styles.row}
        >
          <Text variant="small" style={styles.feature}>
            {t(key)}
          </Text>
          <View style={styles.cell}>
            <Icon path={free ? mdiCheck : mdiMinus} size={18} />
          </View>
          <View style={styles.cell}>
            <Icon path={mdiCheck} size={18} color="primary" />
          </View>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.between },
  feature: { flex: 1 },
  cell: { minWidth: 52, alignItems: 'center' },
});
