import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { Coverable, stackPresentation } from '@/components/shell/Coverable';
import { ScreenScope } from '@/components/shell/ScreenScope';
import { colors } from '@/constants/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.page } };

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={theme}>
      <AppFrame>
        <Stack
          screenOptions={{ headerShown: false, presentation: stackPresentation }}
          screenLayout={({ route, children }) => (
            <Coverable>
              {route.name === '(tabs)' ? children : <ScreenScope>{children}</ScreenScope>}
            </Coverable>
          )}
        />
      </AppFrame>
    </ThemeProvider>
  );
}
