import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useSignInText } from '@/locales/signIn';
import { Mark } from './Mark';

/** What the screens around signing in share: the mark, a title and a way on without an account. */
export function AuthFrame({
  title,
  lead,
  children,
}: {
  title: string;
  lead?: string;
  children: ReactNode;
}): ReactElement {
  const t = useSignInText();
  const asGuest = (
    <Button variant="ghost" compact label={t('asGuest')} onPress={() => router.dismissTo('/waters')} />
  );
  return (
    <Screen header={<StackHeader right={asGuest} />}>
      <View style={styles.hero}>
        <Mark />
        <Text variant="masthead" color="primary">
          Petri
        </Text>
        <Text role="heading" variant="title" centered style={styles.title}>
          {title}
        </Text>
        {lead ? (
          <Text color="muted" centered>
            {lead}
          </Text>
        ) : null}
      </View>
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs, paddingBottom: space.between },
  title: { marginTop: space.md },
  form: { gap: space.md },
});
