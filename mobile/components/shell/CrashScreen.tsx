import { mdiAlertCircleOutline } from '@mdi/js';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCommonText } from '@/locales/common';
import { reportError } from '@/services/crashReports';
import { errorText } from '@/services/errorText';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useCommonText();
  useEffect(() => reportError(error), [error]);
  // In a browser the usual cause is a part of the app that could not be fetched, which only a reload mends.
  const onPress = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <Screen>
      <EmptyState
        icon={mdiAlertCircleOutline}
        accent="red"
        title={t('failed')}
        message={errorText(error)}
        action={{ label: t('retry'), onPress }}
      />
    </Screen>
  );
}
