import { catchesToUnlock } from '@petri/contract/statistics';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStatisticsText } from '@/locales/statistics';
import { reportError } from '@/services/crashReports';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/store/overlays';
import { useSession } from '@/store/session';
import { useUnlock } from '@/store/unlock';
import { lockStatistics, personalKey } from './statistics';

function markUnlock(): void {
  useUnlock.setState({ unseen: true });
  void queryClient.invalidateQueries({ queryKey: personalKey });
  showToast(useStatisticsText.now('unlocked'));
  if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success).catch(reportError);
}

/** Follows the server's count of catches on every screen: the third may go up from the background queue. */
export function useUnlockWatch(): void {
  useEffect(
    () =>
      useSession.subscribe(({ profile }, { profile: before }) => {
        if (!profile || profile.id !== before?.id) return useUnlock.setState({ unseen: false });
        if (profile.catchCount === before.catchCount) return;
        if (profile.catchCount < catchesToUnlock) lockStatistics(profile.catchCount);
        else if (before.catchCount < catchesToUnlock) markUnlock();
      }),
    [],
  );
}
