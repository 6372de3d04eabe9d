import { mdiRefresh } from '@mdi/js';
import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useCommonText } from '@/locales/common';
import { showToast } from '@/store/overlays';
import { Button } from './Button';

interface Refresh {
  /** For a scroll view's `refreshControl`, on phones. */
  control?: ReactElement<RefreshControlProps>;
  /** For browsers, which cannot be pulled. */
  button?: ReactElement;
}

/** Pull to refresh. The spinner shows only for a refresh that the user asked for. */
export function useRefresh(reload: (() => unknown) | undefined): Refresh {
  const t = useCommonText();
  const [refreshing, setRefreshing] = useState(false);
  if (!reload) return {};

  const refresh = (): void => {
    if (!onlineManager.isOnline()) return showToast(t('noConnection'), 'error');
    setRefreshing(true);
    void Promise.resolve(reload()).finally(() => setRefreshing(false));
  };

  return Platform.OS === 'web'
    ? {
        button: (
          <Button
            variant="ghost"
            compact
            icon={mdiRefresh}
            label={t('refresh')}
            loading={refreshing}
            onPress={refresh}
          />
        ),
      }
    : {
        control: (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.raised}
          />
        ),
      };
}
