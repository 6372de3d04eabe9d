import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While this is mounted on the screen in front, Android's back button closes it instead of leaving. */
export function useBackCloses(onClose: () => void): void {
  const navigation = use(NavigationContext);
  const close = useEffectEvent((): boolean => {
    if (navigation?.isFocused() === false) return false;
    onClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => close());
    return () => subscription.remove();
  }, []);
}
