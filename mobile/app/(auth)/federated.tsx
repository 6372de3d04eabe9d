import { mdiAccountAlertOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCommonText } from '@/locales/common';
import { useFederatedText } from '@/locales/federated';
import { useSignInText } from '@/locales/signIn';
import { ApiError } from '@/services/apiError';
import { errorText } from '@/services/errorText';
import { attempt, finishAttempt, type ProviderAnswer } from '@/services/federated/attempt';
import { leaveSignIn } from '@/services/navigation';
import { currentAccountId } from '@/store/session';

async function finishAndLeave(answer: ProviderAnswer): Promise<void> {
  const next = (await attempt.read())?.next;
  // A browser's Back button can lead here again.
  if (!currentAccountId()) await finishAttempt(answer);
  leaveSignIn(next);
}

async function backToSignIn(): Promise<void> {
  const next = (await attempt.read())?.next;
  router.dismissTo({ pathname: '/sign-in', params: next ? { next } : {} });
}

/** Where a provider's answer arrives. */
export default function FederatedScreen(): ReactElement {
  const t = useFederatedText();
  const signInText = useSignInText();
  const common = useCommonText();
  const { provider, state, code } = useLocalSearchParams<ProviderAnswer>();
  const { mutate: finish, error } = useMutation({ mutationFn: finishAndLeave, meta: { ownErrors: true } });
  useEffect(() => finish({ provider, state, code }), [finish, provider, state, code]);

  const action =
    error instanceof ApiError && error.offline
      ? { label: common('retry'), onPress: () => finish({ provider, state, code }) }
      : { label: signInText('backToSignIn'), onPress: backToSignIn };
  return (
    <Screen header={<StackHeader title={common('signIn')} onBack={backToSignIn} />}>
      {error ? (
        <EmptyState
          icon={mdiAccountAlertOutline}
          accent="amber"
          title={t('failed')}
          message={errorText(error)}
          action={action}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
