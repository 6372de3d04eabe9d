import { useEffect, type ReactElement } from 'react';
import { PushBanner } from '@/components/notifications/PushBanner';
import { useFreshProfile } from '@/hooks/account';
import { useSocket } from '@/hooks/socket';
import { useUnlockWatch } from '@/hooks/unlock';
import { useUploadQueue } from '@/hooks/uploadQueue';
import { followCrashConsent, reportError } from '@/services/crashReports';
import { forgetPosition } from '@/services/location';
import { prepareOfflineStart } from '@/services/offlineStart';
import { forgetPhotos } from '@/services/photoSource';
import { useAccountId, useSession } from '@/store/session';

function forgetLastAccount(): void {
  Promise.all([forgetPhotos(), forgetPosition()]).catch(reportError);
}

/** Everything that runs beside the screens. It loads after the first one shows. */
export default function Background(): ReactElement | null {
  useFreshProfile();
  useUploadQueue();
  useUnlockWatch();
  useSocket();
  useEffect(followCrashConsent, []);
  // By the count, this also sees an account that left before this part had loaded.
  const departures = useSession((session) => session.departures);
  useEffect(() => {
    if (departures > 0) forgetLastAccount();
  }, [departures]);
  useEffect(() => void prepareOfflineStart().catch(reportError), []);
  const accountId = useAccountId();
  return accountId ? <PushBanner key={accountId} /> : null;
}
