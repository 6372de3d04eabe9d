import { listLegalPages } from '@petri/contract/legal';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useLegalText } from '@/locales/legal';
import { api } from '@/services/api';

/** Links the legal pages that the operator has. It needs the HTTP client, so Sign-in must load it late. */
export function LegalLinks(): ReactElement | null {
  const t = useLegalText();
  const { data } = useQuery({
    queryKey: ['legal'],
    queryFn: ({ signal }) => api(listLegalPages, {}, { signal }),
  });
  if (!data?.pages.length) return null;
  return (
    <Row wrap style={styles.row}>
      {data.pages.map((page) => (
        <Touchable key={page} role="link" onPress={() => router.push(`/legal/${page}`)} style={styles.link}>
          <Text variant="caption" color="muted" style={styles.label}>
            {t(page)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 0 },
  link: { justifyContent: 'center', paddingHorizontal: space.sm },
  label: { textDecorationLine: 'underline' },
});
