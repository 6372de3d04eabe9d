import { mdiArrowLeft } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useCommonText } from '@/locales/common';
import { goBack } from '@/services/navigation';
import { IconButton } from './IconButton';
import { RefreshButton } from './Refresh';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title?: string;
  right?: ReactNode;
  onBack?: () => void;
}

export function StackHeader({ title, right, onBack = goBack }: Props): ReactElement {
  const t = useCommonText();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={mdiArrowLeft} label={t('back')} onPress={onBack} />
      <Text role={title ? 'heading' : undefined} variant="strong" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <RefreshButton />
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: space.between },
  title: { flex: 1 },
});
