import { mdiStar, mdiStarOutline } from '@mdi/js';
import { mostStars } from '@petri/contract/waterPage';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useWaterText } from '@/locales/waters';

const steps = Array.from({ length: mostStars }, (_, index) => index + 1);

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return <Icon path={lit ? mdiStar : mdiStarOutline} size={size} color={lit ? 'amber' : 'muted'} />;
}

export function Stars({ value, label }: { value: number; label?: string }): ReactElement {
  const t = useWaterText();
  return (
    <View accessible role="img" aria-label={label ?? t('stars', { stars: value })} style={styles.row}>
      {steps.map((step) => (
        <Star key={step} lit={step <= value} size={16} />
      ))}
    </View>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const t = useWaterText();
  return (
    <View role="radiogroup" aria-label={t('rating')} style={styles.row}>
      {steps.map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-checked={step === value}
          aria-label={t('stars', { stars: step })}
          onPress={() => onChange(step)}
          style={styles.target}
        >
          <Star lit={step <= value} size={32} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { width: sizes.control, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
