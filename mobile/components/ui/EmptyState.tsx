import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tint, type Accent } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: string;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  accent?: Accent;
}

export function EmptyState({ icon, title, message, action, accent = 'primary' }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor: tint(accent) }]}>
        <Icon path={icon} size={44} color={accent} />
      </View>
      <Text role="heading" aria-level={2} variant="masthead" centered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.between,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    marginBottom: space.xs,
  },
  title: { letterSpacing: 1.5 },
  message: { maxWidth: 300 },
  action: { marginTop: space.sm, paddingHorizontal: space.lg },
});
