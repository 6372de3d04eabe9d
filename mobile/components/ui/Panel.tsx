import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { panelSurface, sizes, space } from '@/constants/theme';
import { Button } from './Button';
import { Divider } from './Divider';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label?: string;
  link?: { label: string; onPress: () => void };
  /** In place of a link: a tag, a sample size. */
  right?: ReactNode;
  /** The children are rows: no padding, and a hairline between them. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ label, link, right, rows, style, children }: Props): ReactElement {
  return (
    <View style={[styles.panel, style]}>
      {label !== undefined && (
        <>
          <Row style={[styles.head, !link && styles.headEnd]}>
            <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.label}>
              {label}
            </Text>
            {link ? <Button variant="ghost" compact {...link} /> : right}
          </Row>
          <Divider />
        </>
      )}
      {rows ? (
        Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...panelSurface, overflow: 'hidden' },
  head: { minHeight: sizes.touch, paddingLeft: space.md, paddingRight: space.xs },
  headEnd: { paddingRight: space.md },
  label: { flex: 1 },
  body: { padding: space.md, gap: space.between },
});
