import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { RefreshButton } from './Refresh';
import { Row } from './Row';
import { Tag } from './Tag';
import { Text } from './Text';

export function TabHeader({
  title,
  count,
  right,
}: {
  title: string;
  count?: number;
  right?: ReactNode;
}): ReactElement {
  const format = useFormat();
  return (
    <Row style={styles.header}>
      <Row style={styles.titles}>
        <Text role="heading" variant="masthead" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {count !== undefined && <Tag accent="primary" label={format.number(count)} />}
      </Row>
      <RefreshButton />
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: space.gutter, paddingTop: space.sm },
  titles: { flex: 1 },
  title: { flexShrink: 1 },
});
