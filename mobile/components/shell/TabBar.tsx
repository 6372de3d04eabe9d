import {
  mdiAccountGroup,
  mdiAccountGroupOutline,
  mdiMapMarker,
  mdiMapMarkerOutline,
  mdiNotebook,
  mdiNotebookOutline,
  mdiPlus,
  mdiCloud,
  mdiCloudOutline,
} from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useCommonText } from '@/locales/common';
import { openSignIn } from '@/services/navigation';
import { currentAccountId } from '@/store/session';

const icons = {
  feed: { idle: mdiAccountGroupOutline, active: mdiAccountGroup },
  waters: { idle: mdiMapMarkerOutline, active: mdiMapMarker },
  weather: { idle: mdiCloudOutline, active: mdiCloud },
  logbook: { idle: mdiNotebookOutline, active: mdiNotebook },
};
type TabName = keyof typeof icons;

function addCatch(): void {
  if (currentAccountId()) router.push('/catch/new');
  else openSignIn('/catch/new');
}

export function TabBar({
  current,
  onSelect,
}: {
  current?: string;
  onSelect: (name: TabName) => void;
}): ReactElement {
  const t = useCommonText();
  const { bottom } = useSafeAreaInsets();

  function tab(name: TabName): ReactElement {
    const active = name === current;
    const color = active ? 'primary' : 'muted';
    return (
      <Touchable
        role="link"
        aria-current={active && 'page'}
        accessibilityState={{ selected: active }}
        onPress={() => onSelect(name)}
        style={styles.slot}
      >
        <Icon path={icons[name][active ? 'active' : 'idle']} size={24} color={color} />
        <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(name)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="navigation" style={[styles.bar, { height: sizes.tabBar + bottom, paddingBottom: bottom }]}>
      {tab('feed')}
      {tab('waters')}
      <Touchable aria-label={t('addCatch')} onPress={addCatch} style={styles.slot}>
        <View style={styles.add}>
          <Icon path={mdiPlus} size={28} color="onPrimary" />
        </View>
      </Touchable>
      {tab('weather')}
      {tab('logbook')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  add: {
    width: sizes.touch,
    height: sizes.touch,
    marginTop: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 12px ${colors.primary}55`,
  },
});
