import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LatePart } from '@/components/shell/LatePart';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSignInText } from '@/locales/signIn';

// Import it nowhere else without `import()`: Metro would then give it no chunk of its own to fetch.
const loadExtras = () => import('./AuthExtras');

/** Switches between Sign-in and registration, and offers the providers. Each keeps where to go afterwards. */
export function OtherWayIn({ to }: { to: 'sign-in' | 'register' }): ReactElement {
  const t = useSignInText();
  const { next } = useLocalSearchParams<{ next?: string }>();
  return (
    <>
      <Row wrap style={styles.row}>
        <Text variant="small" color="muted">
          {t(to === 'register' ? 'newHere' : 'haveAccount')}
        </Text>
        <Button
          variant="ghost"
          compact
          label={t(to === 'register' ? 'register' : 'signIn')}
          onPress={() => router.replace({ pathname: `/${to}`, params: next ? { next } : {} })}
        />
      </Row>
      <LatePart load={loadExtras} />
    </>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', gap: 0 } });
