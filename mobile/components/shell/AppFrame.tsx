import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StatusBar, StyleSheet, View } from 'react-native';
import { Overlays } from '@/components/ui/Overlays';
import { colors, column } from '@/constants/theme';
import { rememberLocation } from '@/services/navigation';
import { keepOfflineCache } from '@/services/offlineCache';
import { queryClient } from '@/services/queryClient';
import { startUp } from '@/services/startUp';
import { useLanguage } from '@/store/preferences';
import { LatePart } from './LatePart';

const loadBackground = () => import('./Background');

void SplashScreen.preventAutoHideAsync();

function PageFacts(): null {
  const href = useUnstableGlobalHref();
  const language = useLanguage();
  useEffect(() => rememberLocation(href), [href]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return null;
}

/** Holds the splash until what is stored has been read, then frames the screens. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const [ready, setReady] = useState(false);
  useEffect(() => void startUp().then(() => setReady(true)), []);
  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    return keepOfflineCache();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar barStyle="light-content" />
      <PageFacts />
      <View role="main" style={styles.window}>
        <View style={column}>{children}</View>
        <Overlays />
      </View>
      <LatePart load={loadBackground} />
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, backgroundColor: colors.page } });
