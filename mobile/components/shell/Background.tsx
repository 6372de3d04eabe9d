import { useEffect } from 'react';
import { useFreshProfile } from '@/hooks/account';
import { useUploadQueue } from '@/hooks/uploadQueue';
import { followCrashConsent, reportError } from '@/services/crashReports';
import { forgetPosition } from '@/services/location';
import { prepareOfflineStart } from '@/services/offlineStart';
import { forgetPhotos } from '@/services/photoSource';
import { useSession } from '@/store/session';

function forgetLastAccount(): void {
  Promise.all([forgetPhotos(), forgetPosition()]).catch(reportError);
}

/** Everything that runs beside the screens. It loads after the first one shows. */
export default function Background(): null {
  useFreshProfile();
  useUploadQueue();
  useEffect(followCrashConsent, []);
  // By the count, this also sees an account that left before this part had loaded.
  const departures = useSession((session) => session.departures);
  useEffect(() => {
    if (departures > 0) forgetLastAccount();
  }, [departures]);
  useEffect(() => void prepareOfflineStart().catch(reportError), []);
  return null;
}
