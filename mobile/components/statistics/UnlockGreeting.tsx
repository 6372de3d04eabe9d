import { catchesToUnlock } from '@petri/contract/statistics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useStatisticsText } from '@/locales/statistics';
import { useUnlock } from '@/store/unlock';
import { CatchSlots } from './UnlockProgress';

/** Springs in above the charts on the first look after the third catch, and is gone on the next. */
export function UnlockGreeting({ accountId }: { accountId: string }): ReactElement | null {
  const t = useStatisticsText();
  const unseen = useUnlock((unlock) => unlock.unseen);
  const [arrival] = useState(() => new Animated.Value(0));

  useFocusEffect(
    useCallback(() => {
      if (!unseen) return;
      const spring = Animated.spring(arrival, {
        toValue: 1,
        bounciness: 12,
        speed: 4,
        useNativeDriver: Platform.OS !== 'web',
      });
      void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
        still ? arrival.setValue(1) : spring.start(),
      );
      return () => {
        arrival.setValue(0);
        useUnlock.setState({ unseen: false });
      };
    }, [unseen, arrival]),
  );

  if (!unseen) return null;
  const scale = arrival.interpolate({ inputRange: [0, 1], outputRange: [0.8, 1] });
  return (
    <Animated.View style={{ opacity: arrival, transform: [{ scale }] }}>
      <Panel>
        <CatchSlots accountId={accountId} filled={catchesToUnlock} />
        <Text role="heading" aria-level={2} variant="heading" color="primary" centered>
          {t('unlocked')}
        </Text>
        <Text variant="small" color="muted" centered>
          {t('unlockedHint')}
        </Text>
      </Panel>
    </Animated.View>
  );
}
