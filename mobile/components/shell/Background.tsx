import { useEffect } from 'react';
import { useFreshProfile } from '@/hooks/account';
import { followCrashConsent, reportError } from '@/services/crashReports';
import { forgetPosition } from '@/services/location';
import { prepareOfflineStart } from '@/services/offlineStart';
import { forgetPhotos } from '@/services/photoSource';
import { onAccountChange } from '@/store/session';

function forgetLeavingAccount(_accountId: string | null, previous: string | null): void {
  if (previous) Promise.all([forgetPhotos(), forgetPosition()]).catch(reportError);
}

/** Everything that runs beside the screens. It loads after the first one shows. */
export default function Background(): null {
  useFreshProfile();
  useEffect(followCrashConsent, []);
  useEffect(() => onAccountChange(forgetLeavingAccount), []);
  useEffect(() => void prepareOfflineStart().catch(reportError), []);
  return null;
}
