import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useSignInOptions } from '@/hooks/signInOptions';
import { useFederatedText } from '@/locales/federated';
import { errorText } from '@/services/errorText';

export function ProviderButtons(): ReactElement | null {
  const t = useFederatedText();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const providers = useSignInOptions().data?.providers ?? [];
  const visit = useMutation({
    mutationFn: async (provider: string) =>
      (await import('@/services/federated/visitProvider')).visitProvider(provider, next),
    meta: { ownErrors: true },
  });
  if (providers.length === 0) return null;
  return (
    <View style={styles.list}>
      <Divider />
      <Notice accent="red" message={visit.error && errorText(visit.error)} />
      {providers.map(({ id, label }) => (
        <Button
          key={id}
          variant="secondary"
          label={t('continueWith', { provider: label })}
          loading={visit.isPending && visit.variables === id}
          disabled={visit.isPending}
          onPress={() => visit.mutate(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.between } });
