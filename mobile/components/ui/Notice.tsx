import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint, type Accent } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  /** Without one, nothing shows. */
  message: string | null | undefined;
  accent?: Accent;
  icon?: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted banner within a screen. A red one is announced as an alert. */
export function Notice({ message, accent = 'blue', icon, action }: Props): ReactElement | null {
  if (!message) return null;
  const alarming = accent === 'red';
  return (
    <Row role={alarming ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tint(accent) }]}>
      <Icon
        path={icon ?? (alarming ? mdiAlertCircleOutline : mdiInformationOutline)}
        size={18}
        color={accent}
      />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="ghost" compact {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.between, borderRadius: radius.panel },
  message: { flex: 1, paddingVertical: space.between },
  action: { paddingHorizontal: 0, maxWidth: '40%' },
});
