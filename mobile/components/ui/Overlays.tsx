import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiInformationOutline } from '@mdi/js';
import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, panelSurface, radius, sizes, space, type Accent } from '@/constants/theme';
import { useCommonText } from '@/locales/common';
import { useOverlays, type ToastKind } from '@/store/overlays';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const toastLooks: Record<ToastKind, { icon: string; accent: Accent; shownMs: number }> = {
  success: { icon: mdiCheckCircleOutline, accent: 'primary', shownMs: 3500 },
  info: { icon: mdiInformationOutline, accent: 'blue', shownMs: 5000 },
  error: { icon: mdiAlertCircleOutline, accent: 'red', shownMs: 8000 },
};

function Toast(): ReactElement | null {
  const toast = useOverlays((overlays) => overlays.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), toastLooks[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { icon, accent } = toastLooks[toast.kind];
  return (
    <View style={[styles.toastPlace, { top: top + space.sm }]}>
      <Row role="alert" style={[styles.toast, { borderColor: colors[accent] }]}>
        <Icon path={icon} size={20} color={accent} />
        <Text variant="smallStrong" style={styles.toastText}>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
}

function Dialog(): ReactElement | null {
  const t = useCommonText();
  const question = useOverlays((overlays) => overlays.question);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={decline}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.dialogPlace}>
        <View style={styles.dialog}>
          <Text role="heading" variant="heading">
            {question.title}
          </Text>
          {question.message ? <Text color="muted">{question.message}</Text> : null}
          <View style={styles.answers}>
            <Button
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
            <Button variant="ghost" label={question.cancelLabel ?? t('cancel')} onPress={decline} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

/** Shows toasts and dialogs. Each sheet has its own, since nothing outside a modal can appear above it. */
export function Overlays(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  const onTop = useOverlays(({ hosts }) => hosts.at(-1) === id);
  return onTop ? (
    <>
      <Toast />
      <Dialog />
    </>
  ) : null;
}

const styles = StyleSheet.create({
  toastPlace: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...panelSurface,
    width: '100%',
    maxWidth: sizes.column,
    padding: space.between,
    backgroundColor: colors.raised,
  },
  toastText: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  dialogPlace: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxl,
  },
  dialog: {
    ...panelSurface,
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.between,
    borderRadius: radius.sheet,
  },
  answers: { gap: space.xs, marginTop: space.md },
});
