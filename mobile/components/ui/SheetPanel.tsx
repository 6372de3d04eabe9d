import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, space } from '@/constants/theme';
import { useBackCloses } from '@/hooks/backButton';
import { useCommonText } from '@/locales/common';
import { IconButton } from './IconButton';
import { Overlays } from './Overlays';
import { Row } from './Row';
import type { SheetProps } from './Sheet';
import { Text } from './Text';

const tallSnapPoints = ['94%'];
const slide = { duration: 200 };

const Ground = (): ReactElement => <View style={styles.ground} />;
const Grip = (): ReactElement => <View style={styles.grip} />;

function Sliding({ onClose, title, tall, inline, children }: SheetProps): ReactElement {
  const t = useCommonText();
  const insets = useSafeAreaInsets();
  const bottom = { paddingBottom: insets.bottom + space.md };

  const head = !inline && (
    <Row style={styles.head}>
      <Text role="heading" variant="heading" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon={mdiClose} label={t('close')} color="muted" onPress={onClose} />
    </Row>
  );
  return (
    <BottomSheet
      // As one accessible element, it would hide its controls from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={slide}
      snapPoints={tall ? tallSnapPoints : undefined}
      enableDynamicSizing={!tall}
      // Dragging by the grip alone lets any plain list or field work inside.
      enableContentPanningGesture={Boolean(inline)}
      enablePanDownToClose
      onClose={onClose}
      backgroundComponent={Ground}
      handleComponent={Grip}
    >
      {tall ? (
        <View style={[styles.fill, styles.content, bottom]}>
          {head}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, bottom]}
        >
          {head}
          {children}
        </BottomSheetScrollView>
      )}
    </BottomSheet>
  );
}

function InlineSheet(props: SheetProps): ReactElement {
  useBackCloses(props.onClose);
  return (
    <GestureHandlerRootView role="region" aria-label={props.title} style={styles.inline}>
      <Sliding {...props} />
    </GestureHandlerRootView>
  );
}

function ModalContent(props: SheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={[styles.scrim, { paddingTop: top }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={props.onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={styles.column}>
          <Sliding {...props} />
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </GestureHandlerRootView>
  );
}

export default function SheetPanel(props: SheetProps): ReactElement {
  if (props.inline) return <InlineSheet {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* It covers the tab bar, so it measures its own insets: a tab's screen has none at the bottom. */}
      <SafeAreaProvider>
        <ModalContent {...props} />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { ...column, pointerEvents: 'box-none' },
  inline: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: 'box-none' },
  ground: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.panel,
    borderColor: colors.edge,
    borderWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.between,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  head: { marginRight: -space.between },
  content: { gap: space.between, paddingHorizontal: space.gutter },
});
