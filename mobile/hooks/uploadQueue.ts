import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { reportError } from '@/services/crashReports';
import { accountDrafts } from '@/services/drafts/accountDrafts';
import { abandonedForms } from '@/services/drafts/keptForms';
import { locks } from '@/services/drafts/sharing';
import { useAccountId } from '@/store/session';
import { useSurroundingWaters } from './waterChoices';
import { useSavedWaters } from './waters';

/** Android may end the app while the camera is open, and then starts it on its first screen. */
async function reopenInterruptedForm(): Promise<void> {
  const forms = await abandonedForms(accountDrafts().shelf, locks);
  const interrupted = forms.find((form) => form.picking);
  if (interrupted) router.push(interrupted.original ? `/catch/${interrupted.id}/edit` : '/catch/new');
}

/** Sends the signed-in account's drafts, whichever screen shows, and stocks up on waters for the next one. */
export function useUploadQueue(): void {
  const accountId = useAccountId();
  useSurroundingWaters();
  useSavedWaters();
  useEffect(() => {
    if (!accountId) return;
    accountDrafts();
    if (Platform.OS === 'android') reopenInterruptedForm().catch(reportError);
  }, [accountId]);
}
