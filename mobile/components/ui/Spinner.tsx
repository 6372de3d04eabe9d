import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useCommonText } from '@/locales/common';

export function Spinner(): ReactElement {
  const t = useCommonText();
  return <ActivityIndicator aria-label={t('loading')} color={colors.primary} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.lg } });
