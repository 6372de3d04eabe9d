import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/store/session';
import { Coverable } from './Coverable';

/** Mounts a screen anew when an account leaves, so that nothing it showed or typed reaches the next. */
export function ScreenScope({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useSession((session) => session.departures)}>{children}</Fragment>;
}

/** The tab bar takes the bottom inset, so a tab's screen has none. */
export function TabScope({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={aboveBar}>
      <Coverable>
        <ScreenScope>{children}</ScreenScope>
      </Coverable>
    </SafeAreaInsetsContext>
  );
}
