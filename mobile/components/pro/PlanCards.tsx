import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import type { ProProduct } from '@petri/contract/billing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, panelSurface, space, tint } from '@/constants/theme';
import { useProText } from '@/locales/pro';
import type { Offer } from '@/services/billing/billing';

interface Props {
  offers: Offer[];
  chosen: ProProduct;
  onChoose: (product: ProProduct) => void;
}

export function PlanCards({ offers, chosen, onChoose }: Props): ReactElement {
  const t = useProText();
  return (
    <Row role="radiogroup" aria-label={t('plans')} gap="between" style={styles.cards}>
      {offers.map(({ product, price }) => {
        const checked = product === chosen;
        const ink = checked ? 'primary' : 'muted';
        return (
          <Touchable
            key={product}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(product)}
            style={[styles.card, checked && styles.checked]}
          >
            <Row style={styles.head}>
              <Text variant="label" color={ink}>
                {t(product)}
              </Text>
              <Icon path={checked ? mdiCheckCircle : mdiCircleOutline} size={18} color={ink} />
            </Row>
            <Text variant="title">{price}</Text>
            <Text variant="caption" color="muted">
              {t(`${product}Period`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { ...panelSurface, flex: 1, padding: space.between },
  checked: { borderColor: colors.primary, backgroundColor: tint('primary') },
  head: { justifyContent: 'space-between', marginBottom: space.xs },
});
