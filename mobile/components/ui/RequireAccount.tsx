import { mdiAccountOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useCommonText } from '@/locales/common';
import { openSignIn } from '@/services/navigation';
import { useAccountId } from '@/store/session';
import { EmptyState } from './EmptyState';

/** Its children for an angler; for a guest, the way to Sign-in and back. `message` says what an account brings. */
export function RequireAccount({ message, children }: { message?: string; children: ReactNode }): ReactNode {
  const t = useCommonText();
  if (useAccountId()) return children;
  return (
    <EmptyState
      icon={mdiAccountOutline}
      title={t('accountNeeded')}
      message={message ?? t('signInHint')}
      action={{ label: t('signIn'), onPress: () => openSignIn() }}
    />
  );
}
