import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { leaveSignIn } from '@/services/navigation';
import { useAccountId } from '@/store/session';

/** Moves on as soon as there is a session, however it was started. */
export function useLeaveOnceSignedIn(): void {
  const { next } = useLocalSearchParams();
  const signedIn = useAccountId() !== null;
  useFocusEffect(
    useCallback(() => {
      if (signedIn) leaveSignIn(next);
    }, [signedIn, next]),
  );
}
