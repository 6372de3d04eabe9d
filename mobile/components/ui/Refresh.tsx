import { mdiRefresh } from '@mdi/js';
import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useCommonText } from '@/locales/common';
import { showToast } from '@/store/overlays';
import { IconButton } from './IconButton';

type Reload = () => unknown;

const canPull = Platform.OS !== 'web';
const ScreenReload = createContext<Reload | undefined>(undefined);
const OfferReload = createContext<((offer: { reload?: Reload }) => void) | undefined>(undefined);

/** `refreshing` is true only for a refresh that the user asked for. */
function useRefreshing(reload: Reload | undefined): { refreshing: boolean; refresh: () => void } {
  const t = useCommonText();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    if (!onlineManager.isOnline()) return showToast(t('noConnection'), 'error');
    setRefreshing(true);
    void Promise.resolve(reload?.()).finally(() => setRefreshing(false));
  }
  return { refreshing, refresh };
}

/** Pull to refresh, for a scroll view's `refreshControl`. */
export function usePullToRefresh(reload: Reload | undefined): ReactElement<RefreshControlProps> | undefined {
  const { refreshing, refresh } = useRefreshing(reload);
  if (!reload || !canPull) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.raised}
    />
  );
}

/** Browsers cannot be pulled, so a screen's header has a button. It reloads the screen, or else its list. */
export function RefreshScope({ reload, children }: { reload?: Reload; children: ReactNode }): ReactElement {
  const [list, offer] = useState<{ reload?: Reload }>({});
  return (
    <OfferReload value={offer}>
      <ScreenReload value={canPull ? undefined : (reload ?? list.reload)}>{children}</ScreenReload>
    </OfferReload>
  );
}

/** Hands a list's reload to the header's button. */
export function useHeaderRefresh(reload: Reload): void {
  const offer = use(OfferReload);
  useEffect(() => {
    if (canPull) return;
    offer?.({ reload });
    return () => offer?.({});
  }, [offer, reload]);
}

export function RefreshButton(): ReactElement | null {
  const t = useCommonText();
  const reload = use(ScreenReload);
  const { refreshing, refresh } = useRefreshing(reload);
  return reload ? (
    <IconButton
      icon={mdiRefresh}
      label={t('refresh')}
      color="muted"
      disabled={refreshing}
      onPress={refresh}
    />
  ) : null;
}
