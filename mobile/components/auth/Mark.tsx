import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export function Mark(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro finds assets by `require`.
  return <Image aria-hidden source={require('@/assets/mark.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 72, height: 72 } });
