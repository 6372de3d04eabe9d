import { mdiBellOutline, mdiClose } from '@mdi/js';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { colors, panelSurface, sizes, space } from '@/constants/theme';
import { openAnnouncement, usePush } from '@/hooks/push';
import { useCommonText } from '@/locales/common';
import type { Announcement } from '@/services/push/announcement';

const shownMs = 6000;

/** Receives an angler's pushes, and shows those that the system does not. */
export function PushBanner(): ReactElement | null {
  const common = useCommonText();
  const { top } = useSafeAreaInsets();
  const [shown, setShown] = useState<Announcement | null>(null);
  usePush(setShown);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(null), shownMs);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const open = (): void => {
    setShown(null);
    openAnnouncement(shown);
  };
  return (
    <View style={[styles.place, { top: top + space.sm }]}>
      <Row role="status" gap="xs" style={styles.banner}>
        <View style={styles.message}>
          <ListRow
            icon={mdiBellOutline}
            title={shown.title}
            subtitle={shown.body}
            right={<></>}
            onPress={open}
          />
        </View>
        <IconButton icon={mdiClose} label={common('close')} color="muted" onPress={() => setShown(null)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    zIndex: 1,
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    ...panelSurface,
    width: '100%',
    maxWidth: sizes.column,
    borderColor: colors.primary,
    backgroundColor: colors.raised,
  },
  message: { flex: 1 },
});
